import { memo } from 'react';
import type { StatementLine } from '@api/endpoints/statements';
import { Badge, DishImage, Row, Text } from '@components/ui';
import { formatOrderItems } from '@features/orders/orderText';
import { EarningsRow } from '@features/sales/components/EarningsRow';
import { formatDateTime } from '@utils/time';
import { getLineLabels } from '../statementText';

export const StatementLineRow = memo(({ line }: { line: StatementLine }) => {
  const labels = getLineLabels(line);

  return (
    <EarningsRow
      title={formatOrderItems(line)}
      netPence={line.netPence}
      leading={<DishImage category={line.dishCategory} size={44} />}
    >
      <Text variant="label" weight="medium" tone="secondary">
        {formatDateTime(line.payableAt)}
      </Text>
      {labels.length > 0 && (
        <Row wrap gap="xs">
          {labels.map(label => (
            <Badge key={label} label={label} tone="warning" />
          ))}
        </Row>
      )}
    </EarningsRow>
  );
});
