import { callApi } from '../client';
import type { Schemas } from '../types';

export type Balance = Schemas['Balance'];
export type Statement = Schemas['Statement'];
export type StatementDetail = Schemas['StatementDetail'];
export type StatementLine = Schemas['StatementLine'];

export function fetchBalance(): Promise<Balance> {
  return callApi('get', '/balance');
}

export function fetchStatements(
  cursor?: string,
): Promise<Schemas['StatementPage']> {
  return callApi('get', '/statements', { query: { cursor } });
}

export function fetchStatement(statementId: string): Promise<StatementDetail> {
  return callApi('get', '/statements/{statement_id}', {
    path: { statement_id: statementId },
    isConditional: true,
  });
}
