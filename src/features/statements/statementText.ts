import type { Statement, StatementLine } from '@api/endpoints/statements';
import { formatDayMonth } from '@utils/time';

/** `empty` is a statement with nothing due, which the server reports as paid. */
type DisplayStatus = Statement['status'] | 'empty';

const NO_SHOW_EXPLANATION =
  "No-show: you marked the order ready, so you're paid even though nobody came.";
const LATE_EXPLANATION =
  "Earlier week: the order wasn't on that week's statement, so it's paid on this one.";

export function getDisplayStatus(statement: Statement): DisplayStatus {
  return statement.netPence === 0 ? 'empty' : statement.status;
}

export function formatStatus(statement: Statement): string {
  return {
    empty: 'Nothing to pay',
    pending: 'On its way',
    failed: 'Payout failed',
    paid: statement.paidAt
      ? `Paid ${formatDayMonth(statement.paidAt)}`
      : 'Paid',
  }[getDisplayStatus(statement)];
}

export function getLineLabels(line: StatementLine): string[] {
  return [
    ...(line.isNoShow ? ['No-show'] : []),
    ...(line.isLate ? ['Earlier week'] : []),
  ];
}

/** Explains each label that occurs in `lines`. */
export function getLabelExplanations(lines: StatementLine[]): string[] {
  return [
    ...(lines.some(line => line.isNoShow) ? [NO_SHOW_EXPLANATION] : []),
    ...(lines.some(line => line.isLate) ? [LATE_EXPLANATION] : []),
  ];
}
