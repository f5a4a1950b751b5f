import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { makeStyles, useTheme } from '@app/theme';

/** The circle of a checkbox or radio. The parent control supplies the role and the press handler. */
export function CheckIndicator({ isChecked }: { isChecked: boolean }) {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View style={[styles.circle, isChecked && styles.checked]}>
      {isChecked && <Check size={16} strokeWidth={3} color={colors.onBrand} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii }) => ({
  circle: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.borderStrong,
  },
  checked: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
