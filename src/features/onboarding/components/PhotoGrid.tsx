import Camera from 'lucide-react-native/icons/camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { Image, StyleSheet, View } from 'react-native';

import { makeStyles, useTheme } from '@app/theme';
import { IconCircle, PressableScale, Text } from '@components/ui';

import { MAX_PHOTO_COUNT, MIN_PHOTO_COUNT } from '../steps';

interface GridPhoto {
  uri: string;
  isInvalid: boolean;
  onRemove(): void;
}

interface PhotoGridProps {
  photos: GridPhoto[];
  disabled: boolean;
  onAdd(): void;
}

export function PhotoGrid({ photos, disabled, onAdd }: PhotoGridProps) {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const placeholderCount = Math.max(MIN_PHOTO_COUNT - photos.length - 1, 0);

  return (
    <View style={styles.grid}>
      {photos.map(({ uri, isInvalid, onRemove }, index) => (
        <View key={index} style={styles.cell}>
          <View
            accessible
            role="img"
            aria-label={`Photo ${index + 1}${isInvalid ? ", can't use" : ''}`}
            style={styles.tile}
          >
            <Image source={{ uri }} style={StyleSheet.absoluteFill} />
            {isInvalid && (
              <View
                style={[StyleSheet.absoluteFill, styles.tile, styles.invalid]}
              >
                <CircleAlert size={22} color={tones.danger.foreground} />
                <Text variant="label" tone="danger" maxFontSizeMultiplier={1.2}>
                  Can't use
                </Text>
              </View>
            )}
          </View>
          {!disabled && (
            <PressableScale
              aria-label={`Remove photo ${index + 1}`}
              onPress={onRemove}
              style={styles.removeButton}
            >
              <View style={styles.removeCircle}>
                <X size={16} color={colors.text} />
              </View>
            </PressableScale>
          )}
        </View>
      ))}
      {photos.length < MAX_PHOTO_COUNT && (
        <View style={styles.cell}>
          <PressableScale
            disabled={disabled}
            onPress={onAdd}
            style={[styles.tile, styles.addButton]}
          >
            <IconCircle icon={Camera} tone="solid" />
            <Text
              variant="label"
              tone="brand"
              align="center"
              maxFontSizeMultiplier={1.1}
            >
              Add photos
            </Text>
          </PressableScale>
        </View>
      )}
      {Array.from({ length: placeholderCount }, (_, index) => (
        <View key={index} style={styles.cell}>
          <View style={styles.tile} />
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(
  ({ colors, radii, shadows, sizes, spacing, tones }) => ({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
    cell: { width: '33.33%', aspectRatio: 1, padding: spacing.xs },
    tile: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      overflow: 'hidden',
      borderRadius: radii.input,
      backgroundColor: colors.surfaceInset,
    },
    invalid: {
      borderWidth: 2,
      borderColor: tones.danger.foreground,
      backgroundColor: tones.danger.background,
      opacity: 0.92,
    },
    addButton: { backgroundColor: tones.brand.background },
    removeButton: {
      position: 'absolute',
      top: 2,
      right: 2,
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
    },
    removeCircle: {
      padding: 6,
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
      boxShadow: shadows.control,
    },
  }),
);
