import type { SalesTotals } from '@api/endpoints/sales';
import { AmountSummary } from '@components/ui';
import { formatPence } from '@utils/money';

interface AmountBreakdownProps {
  amounts: Pick<SalesTotals, 'grossPence' | 'feePence' | 'netPence'>;
}

export function AmountBreakdown({ amounts }: AmountBreakdownProps) {
  return (
    <AmountSummary
      gross={formatPence(amounts.grossPence)}
      fee={formatPence(amounts.feePence)}
      net={formatPence(amounts.netPence)}
    />
  );
}
