import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { makeStyles } from '@app/theme';

import { IconCircle } from './IconCircle';
import { Row } from './Row';
import { Text } from './Text';
import type { ToastType } from './toast';

interface ToastCardProps {
  type: ToastType;
  title?: string;
  message?: string;
  isVisible: boolean;
}

export function ToastCard({ type, title, message, isVisible }: ToastCardProps) {
  const styles = useStyles();
  const textTone = type === 'error' ? 'onBrand' : 'inverse';
  if (!isVisible) {
    return null;
  }

  return (
    <Row
      role="alert"
      style={[styles.card, type === 'error' && styles.errorCard]}
    >
      {type === 'success' ? (
        <IconCircle icon={Check} tone="solid" size={32} />
      ) : (
        <IconCircle icon={TriangleAlert} tone="danger" size={32} />
      )}
      <View style={styles.texts}>
        <Text variant="h4" tone={textTone} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        {Boolean(message) && (
          <Text tone={textTone} maxFontSizeMultiplier={1.4}>
            {message}
          </Text>
        )}
      </View>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radii, shadows, spacing }) => ({
  card: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
    // Touches pass through to the header's controls.
    pointerEvents: 'none',
  },
  errorCard: { backgroundColor: colors.dangerFill },
  texts: { flex: 1 },
}));
