import { StyleSheet } from 'react-native';
import { spacing } from '@app/theme';
import { Skeleton, SkeletonGroup } from '@components/ui';

export function ChatSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      <Skeleton width="70%" height={80} radius={20} />
      <Skeleton width="60%" height={58} radius={20} style={styles.outgoing} />
      <Skeleton width="45%" height={58} radius={20} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { flex: 1, justifyContent: 'flex-end', paddingBottom: spacing.lg },
  outgoing: { alignSelf: 'flex-end' },
});
