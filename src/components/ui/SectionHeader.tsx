import { type StyleProp, View, type ViewStyle } from 'react-native';

import { makeStyles } from '@app/theme';

import { Row } from './Row';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  count?: number;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({ title, count, style }: SectionHeaderProps) {
  const styles = useStyles();

  return (
    <Row gap="sm" style={[styles.header, style]}>
      <Text variant="h3" style={styles.title}>
        {title}
      </Text>
      {count !== undefined && (
        <View style={styles.count}>
          <Text variant="caption" weight="bold" tone="secondary" tabular>
            {count}
          </Text>
        </View>
      )}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  header: { paddingTop: spacing.xs },
  title: { flexShrink: 1 },
  count: {
    minWidth: 24,
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceInset,
  },
}));
