import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { makeStyles, useTheme } from '@app/theme';

import { PressableScale, type PressableScaleProps } from './PressableScale';
import { Text } from './Text';

interface ChipProps extends Omit<PressableScaleProps, 'children' | 'role'> {
  label: string;
  icon?: LucideIcon;
  /** Omit for an action chip, which is a plain button. */
  selected?: boolean;
  role?: 'checkbox' | 'radio';
}

export function Chip({
  label,
  icon: Icon,
  selected,
  role = 'checkbox',
  disabled,
  style,
  ...pressableProps
}: ChipProps) {
  const { colors, tones } = useTheme();
  const styles = useStyles();
  const foreground = selected ? tones.brand.foreground : colors.text;

  return (
    <PressableScale
      role={selected === undefined ? 'button' : role}
      aria-checked={selected}
      disabled={disabled}
      {...pressableProps}
      style={[styles.target, disabled && styles.disabled, style]}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {Icon && <Icon size={16} color={foreground} />}
        <Text weight="semiBold" color={foreground} style={styles.label}>
          {label}
        </Text>
      </View>
    </PressableScale>
  );
}

const useStyles = makeStyles(({ colors, radii, sizes, spacing, tones }) => ({
  target: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingVertical: 3,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.touchTarget,
    minHeight: 38,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // The thicker border is a signal besides colour; the padding offsets it so that chips do not reflow.
  selected: {
    paddingHorizontal: 13,
    borderWidth: 2,
    borderColor: colors.brandBorder,
    backgroundColor: tones.brand.background,
  },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}));
