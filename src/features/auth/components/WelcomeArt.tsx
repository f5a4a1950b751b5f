import { useState } from 'react';
import { View } from 'react-native';
import type { LayoutChangeEvent } from 'react-native';
import { makeStyles } from '@app/theme';
import { FoodArt } from '@components/ui';

const CANVAS_WIDTH = 340;
const OUTER_CIRCLE_SIZE = 420;

/** Dishes on two concentric circles, scaled to the parent's free space. */
export function WelcomeArt() {
  const styles = useStyles();
  const [scale, setScale] = useState(0);

  function updateScale({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setScale(
      Math.min(
        layout.width / CANVAS_WIDTH,
        layout.height / (OUTER_CIRCLE_SIZE - 40),
      ),
    );
  }

  return (
    <View style={styles.container} onLayout={updateScale}>
      <View style={[styles.canvas, { transform: [{ scale }] }]}>
        <View style={[styles.circle, styles.outerCircle]} />
        <View style={[styles.circle, styles.innerCircle]} />
        <FoodArt name="main" size={164} />
        <FoodArt name="pastry" size={84} style={styles.topLeft} />
        <FoodArt name="sushi" size={84} style={styles.topRight} />
        <FoodArt name="salad" size={72} style={styles.bottomLeft} />
        <FoodArt name="sandwich" size={72} style={styles.bottomRight} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  container: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: spacing.xxxl,
  },
  canvas: {
    position: 'absolute',
    width: CANVAS_WIDTH,
    height: 300,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    position: 'absolute',
    borderRadius: radii.pill,
    backgroundColor: colors.onBrandOverlay,
    opacity: 0.4,
  },
  outerCircle: { width: OUTER_CIRCLE_SIZE, height: OUTER_CIRCLE_SIZE },
  innerCircle: { width: 280, height: 280 },
  topLeft: {
    position: 'absolute',
    top: 4,
    left: 8,
    transform: [{ rotate: '-10deg' }],
  },
  topRight: {
    position: 'absolute',
    top: 0,
    right: 0,
    transform: [{ rotate: '10deg' }],
  },
  bottomLeft: { position: 'absolute', bottom: 40, left: 2 },
  bottomRight: { position: 'absolute', bottom: 44, right: 0 },
}));
