import { useId } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { type GradientName, gradients } from '@app/theme';

interface GradientProps extends ViewProps {
  name: GradientName;
  direction?: 'diagonal' | 'horizontal';
}

/** A view with a gradient background, clipped to its border radius. */
export function Gradient({
  name,
  direction = 'diagonal',
  style,
  children,
  ...viewProps
}: GradientProps) {
  const gradientId = useId();
  const stopColors = gradients[name];

  return (
    <View
      {...viewProps}
      style={[styles.container, { backgroundColor: stopColors[1] }, style]}
    >
      <View aria-hidden style={styles.background}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 100 100"
          preserveAspectRatio="none"
        >
          <Defs>
            <LinearGradient
              id={gradientId}
              x1="0"
              y1="0"
              x2="1"
              y2={direction === 'diagonal' ? '1' : '0'}
            >
              {stopColors.map((color, index) => (
                <Stop
                  key={color}
                  offset={index / (stopColors.length - 1)}
                  stopColor={color}
                />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width={100} height={100} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  background: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    zIndex: -1,
    pointerEvents: 'none',
  },
});
