import { Image, StyleSheet, View } from 'react-native';

import { categoryTints, useTheme } from '@app/theme';

import { FoodArt } from './FoodArt';

const ART_TO_TILE_RATIO = 0.7;
const RADIUS_TO_TILE_RATIO = 0.28;

interface DishImageProps {
  category: keyof typeof categoryTints;
  photoUrl?: string | null;
  size?: number;
}

/** A dish's photo, drawn over its category art so that the art shows while the photo is loading or unreachable. */
export function DishImage({ category, photoUrl, size = 56 }: DishImageProps) {
  const { colors, isDark } = useTheme();
  const backgroundColor = isDark
    ? colors.surfaceInset
    : categoryTints[category];

  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * RADIUS_TO_TILE_RATIO,
          backgroundColor,
        },
      ]}
    >
      <FoodArt name={category} size={size * ART_TO_TILE_RATIO} />
      {photoUrl ? (
        <Image
          key={photoUrl}
          source={{ uri: photoUrl }}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
