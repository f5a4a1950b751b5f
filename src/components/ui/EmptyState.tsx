import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '@app/theme';

import { ArtComposition, type ArtCompositionProps } from './ArtComposition';
import { Button, type ButtonProps } from './Button';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface EmptyStateProps extends Partial<ArtCompositionProps> {
  /** An alternative to `art`. */
  icon?: LucideIcon;
  title: string;
  message: string;
  action?: Omit<ButtonProps, 'style'>;
  style?: StyleProp<ViewStyle>;
  /** Rendered at full width under the message and action. */
  children?: ReactNode;
}

/** Centres itself in the free space of its parent. */
export function EmptyState({
  art,
  sideArt,
  icon,
  tone,
  title,
  message,
  action,
  style,
  children,
}: EmptyStateProps) {
  return (
    <View style={[styles.container, style]}>
      <View style={styles.summary}>
        {art && <ArtComposition art={art} sideArt={sideArt} tone={tone} />}
        {icon && <IconCircle icon={icon} tone={tone} size={88} />}
        <Text variant={icon ? 'h2' : 'h1'} align="center" style={styles.title}>
          {title}
        </Text>
        <Text
          variant="bodyLarge"
          tone="secondary"
          align="center"
          style={styles.message}
        >
          {message}
        </Text>
        {action && <Button {...action} style={styles.action} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xxxl,
  },
  summary: {
    width: '100%',
    maxWidth: 350,
    alignSelf: 'center',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
  },
  title: { alignSelf: 'stretch', marginTop: spacing.md },
  message: { alignSelf: 'stretch' },
  action: { minWidth: 210, maxWidth: '100%', marginTop: spacing.lg },
});
