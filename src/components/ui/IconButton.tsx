import type { LucideIcon } from 'lucide-react-native';

import { makeStyles, useTheme } from '@app/theme';

import { type ButtonVariant, getButtonColors } from './Button';
import { CountBadge } from './CountBadge';
import { PressableScale, type PressableScaleProps } from './PressableScale';

interface IconButtonProps extends Omit<PressableScaleProps, 'children'> {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  variant?: ButtonVariant;
  size?: 44 | 48 | 56;
  badgeCount?: number;
}

export function IconButton({
  icon: Icon,
  label,
  variant = 'outline',
  size = 48,
  badgeCount = 0,
  disabled,
  style,
  ...pressableProps
}: IconButtonProps) {
  const theme = useTheme();
  const styles = useStyles();
  const { foreground, background } = getButtonColors(theme, variant);

  return (
    <PressableScale
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} new` : label}
      disabled={disabled}
      {...pressableProps}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: background },
        variant === 'outline' && styles.elevated,
        disabled && styles.disabled,
        style,
      ]}
    >
      <Icon size={22} color={foreground} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </PressableScale>
  );
}

const useStyles = makeStyles(({ radii, shadows }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  elevated: { boxShadow: shadows.control },
  disabled: { opacity: 0.45 },
  badge: { top: -4, right: -4 },
}));
