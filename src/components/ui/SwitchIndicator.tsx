import { View } from 'react-native';

import { makeStyles } from '@app/theme';

/** The track and thumb of a switch. The parent control supplies the role and the press handler. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const styles = useStyles();

  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={styles.thumb} />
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
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.brand },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radii.pill,
    backgroundColor: colors.onBrand,
    boxShadow: shadows.control,
  },
}));
