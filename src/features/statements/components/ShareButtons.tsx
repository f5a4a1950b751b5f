import Share from 'lucide-react-native/icons/share';
import { StyleSheet } from 'react-native';
import type { StatementDetail } from '@api/endpoints/statements';
import { useIsCompactLayout } from '@app/theme';
import { Button, Row } from '@components/ui';
import { useShareStatement } from '../hooks/useShareStatement';

export function ShareButtons({ statement }: { statement: StatementDetail }) {
  const isCompact = useIsCompactLayout();
  const { mutate, isPending, variables } = useShareStatement(statement);
  const activeFormat = isPending ? variables : null;

  return (
    <Row gap="sm">
      <Button
        label={isCompact ? 'PDF' : 'Share as PDF'}
        aria-label="Share as PDF"
        icon={Share}
        variant="secondary"
        loading={activeFormat === 'pdf'}
        disabled={activeFormat === 'csv'}
        onPress={() => mutate('pdf')}
        style={styles.mainButton}
      />
      <Button
        label="CSV"
        aria-label="Share as CSV"
        variant="outline"
        loading={activeFormat === 'csv'}
        disabled={activeFormat === 'pdf'}
        onPress={() => mutate('csv')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ mainButton: { flex: 1 } });
