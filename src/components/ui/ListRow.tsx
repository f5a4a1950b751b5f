import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing, useIsCompactLayout, useTheme } from '@app/theme';

import { IconCircle, type IconCircleProps } from './IconCircle';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

export interface ListRowProps extends ViewProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** The icon's tone. `danger` also colours the title. */
  tone?: IconCircleProps['tone'];
  /** Custom content before the title, such as a `DishImage`. */
  leading?: ReactNode;
  /** Secondary text after the title. */
  value?: string;
  /** Custom content after the title. In a pressable row it must not be a control. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row with no explicit `role`. */
  hasChevron?: boolean;
  disabled?: boolean;
  /** Custom content under the title. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  onPress,
  hasChevron,
  disabled,
  style,
  children,
  ...viewProps
}: ListRowProps) {
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  const rowStyle = [styles.row, disabled && styles.disabled, style];
  const isChevronVisible =
    hasChevron ?? (onPress !== undefined && viewProps.role === undefined);

  const content = (
    <>
      {icon && !isCompact && <IconCircle icon={icon} tone={tone} />}
      {leading}
      <View style={styles.titles}>
        <Text
          variant="h4"
          maxFontSizeMultiplier={1.75}
          tone={tone === 'danger' ? 'danger' : 'primary'}
        >
          {title}
        </Text>
        {Boolean(subtitle) && <Text tone="secondary">{subtitle}</Text>}
        {children}
        {value !== undefined && isCompact && (
          <Text tone="secondary" tabular>
            {value}
          </Text>
        )}
      </View>
      {value !== undefined && !isCompact && (
        <Text tone="secondary" align="right" tabular style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {isChevronVisible && (
        <ChevronRight size={20} color={colors.textSecondary} />
      )}
    </>
  );

  return onPress ? (
    <PressableScale
      {...viewProps}
      disabled={disabled}
      onPress={onPress}
      style={rowStyle}
    >
      {content}
    </PressableScale>
  ) : (
    <View {...viewProps} style={rowStyle}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 58,
    paddingVertical: 11,
  },
  disabled: { opacity: 0.45 },
  titles: { flex: 1 },
  value: { maxWidth: '45%' },
});
