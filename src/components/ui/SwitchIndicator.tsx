import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { makeStyles } from '@app/theme';

const THUMB_TRAVEL = 20;
const SLIDE_DURATION_MS = 160;

/** The track and thumb of a switch. The parent control supplies the role and the press handler. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const styles = useStyles();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: SLIDE_DURATION_MS,
        }),
      },
    ],
  }));

  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, slideStyle]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, shadows }) => ({
  track: {
    width: 52,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  trackOn: { backgroundColor: colors.brand },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radii.pill,
    backgroundColor: colors.onBrand,
    boxShadow: shadows.control,
  },
}));
