import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radii, sizes, spacing } from '@app/theme';

import { Card } from './Card';
import { Row } from './Row';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';

interface SkeletonListProps {
  count?: number;
  /** Adds a button placeholder to each card. */
  hasAction?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Placeholder cards, each with a thumbnail and two lines of text. */
export function SkeletonList({
  count = 3,
  hasAction = false,
  style,
}: SkeletonListProps) {
  return (
    <SkeletonGroup style={style}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row>
            <Skeleton width={56} height={56} radius={radii.input} />
            <View style={styles.lines}>
              <Skeleton width="70%" height={16} />
              <Skeleton width="45%" height={12} />
            </View>
          </Row>
          {hasAction && <Skeleton height={sizes.cardButton} />}
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1, gap: spacing.sm },
});
