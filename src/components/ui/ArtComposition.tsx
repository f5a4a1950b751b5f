import { StyleSheet, View } from 'react-native';

import { radii, type Tone, useTheme } from '@app/theme';

import { FoodArt, type FoodArtName } from './FoodArt';

export interface ArtCompositionProps {
  art: FoodArtName;
  /** Smaller art at the circle's bottom left and top right. */
  sideArt?: readonly [FoodArtName, FoodArtName];
  tone?: Tone;
}

export function ArtComposition({
  art,
  sideArt,
  tone = 'brand',
}: ArtCompositionProps) {
  const { tones } = useTheme();

  return (
    <View style={[styles.circle, { backgroundColor: tones[tone].background }]}>
      <FoodArt name={art} size={100} />
      {sideArt && (
        <>
          <FoodArt name={sideArt[0]} size={54} style={styles.bottomLeft} />
          <FoodArt name={sideArt[1]} size={54} style={styles.topRight} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 148,
    height: 148,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  bottomLeft: {
    position: 'absolute',
    bottom: 0,
    left: -32,
    transform: [{ rotate: '-12deg' }],
  },
  topRight: {
    position: 'absolute',
    top: 0,
    right: -34,
    transform: [{ rotate: '10deg' }],
  },
});
