import { useMutation } from '@tanstack/react-query';
import type { StatementDetail } from '@api/endpoints/statements';
import { showErrorToast } from '@components/ui';
import { useVendor } from '@features/auth/hooks/useVendor';
import { useServices } from '@services/ServicesContext';
import { createStatementCsv } from '../export/statementCsv';
import { createStatementHtml } from '../export/statementHtml';

export function useShareStatement(statement: StatementDetail) {
  const { sharing } = useServices();
  const vendor = useVendor();
  const fileName = `Nowtleft statement ${statement.periodStart} to ${statement.periodEnd}`;

  return useMutation({
    mutationFn: (format: 'pdf' | 'csv') =>
      format === 'pdf'
        ? sharing.sharePdf({
            fileName,
            html: createStatementHtml(statement, vendor),
          })
        : sharing.shareCsv({
            fileName,
            content: createStatementCsv(statement),
          }),
    onError: () =>
      showErrorToast("We couldn't share that statement", 'Please try again.'),
  });
}
