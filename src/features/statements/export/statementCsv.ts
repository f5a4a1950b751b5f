import type { StatementDetail, StatementLine } from '@api/endpoints/statements';
import { formatFulfilment } from '@features/orders/orderText';
import { formatPriceInput } from '@utils/money';
import { formatIsoDate, formatTime } from '@utils/time';
import { getLineLabels } from '../statementText';

const BYTE_ORDER_MARK = '\uFEFF';
/** A spreadsheet evaluates a cell that starts with one of these, even if it is quoted. */
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]/;

type CellFormatter = (
  line: StatementLine,
  statement: StatementDetail,
) => string;

function quoteText(text: string): string {
  const inertText = FORMULA_PATTERN.test(text) ? `'${text}` : text;
  return `"${inertText.replace(/"/g, '""')}"`;
}

const COLUMNS: Record<string, CellFormatter> = {
  Date: line => formatIsoDate(line.payableAt),
  Time: line => formatTime(line.payableAt),
  Dish: line => quoteText(line.dishName),
  Quantity: line => String(line.quantity),
  'Unit price (GBP)': line => formatPriceInput(line.unitPricePence),
  'Gross (GBP)': line => formatPriceInput(line.grossPence),
  'Fee (GBP)': line => formatPriceInput(line.feePence),
  'Net (GBP)': line => formatPriceInput(line.netPence),
  Type: formatFulfilment,
  Note: line => quoteText(getLineLabels(line).join(', ')),
  'Order ID': line => line.orderId,
  'Payment reference': (_, statement) => statement.reference,
};

/** One row for each order and no total row, so that a column sums to the statement's figure. */
export function createStatementCsv(statement: StatementDetail): string {
  const rows = [
    Object.keys(COLUMNS),
    ...statement.lines.map(line =>
      Object.values(COLUMNS).map(formatCell => formatCell(line, statement)),
    ),
  ];
  return BYTE_ORDER_MARK + rows.map(row => `${row.join(',')}\r\n`).join('');
}
