import { NavigationContext } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@app/theme';

import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

interface AppBarProps {
  title?: string;
  subtitle?: string;
  leading?: 'back' | 'close' | 'none';
  /** Defaults to the navigator's `goBack`. */
  onLeadingPress?: () => void;
  trailing?: ReactNode;
}

const LEADING_BUTTONS = {
  back: { icon: ChevronLeft, label: 'Back' },
  close: { icon: X, label: 'Close' },
};

export function AppBar({
  title,
  subtitle,
  leading = 'back',
  onLeadingPress,
  trailing,
}: AppBarProps) {
  const navigation = useContext(NavigationContext);

  return (
    <Row style={styles.bar}>
      {leading !== 'none' && (
        <IconButton
          {...LEADING_BUTTONS[leading]}
          onPress={onLeadingPress ?? (() => navigation?.goBack())}
        />
      )}
      <View style={styles.titles}>
        {Boolean(title) && (
          <Text variant="h2" numberOfLines={2}>
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text tone="secondary" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 64,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
});
