import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import {
  fetchBalance,
  fetchStatement,
  fetchStatements,
} from '@api/endpoints/statements';
import { createPagedListOptions } from '@api/pagination';
import { restartQueries } from '@api/queryClient';
import { useSocketEvent } from '@api/socket';
import { SALES_QUERY_KEY } from '@features/sales/hooks/useSales';
import { SECOND_MS } from '@utils/time';

const STATEMENTS_QUERY_KEY = ['statements'];
/** It has the sales prefix because it grows with every payable order. */
const BALANCE_QUERY_KEY = [...SALES_QUERY_KEY, 'balance'];
const UNPAID_POLL_INTERVAL_MS = 30 * SECOND_MS;

const statementListOptions = createPagedListOptions(
  [...STATEMENTS_QUERY_KEY, 'list'],
  fetchStatements,
);

export function useBalance() {
  return useQuery({ queryKey: BALANCE_QUERY_KEY, queryFn: fetchBalance });
}

export function useStatements() {
  return useInfiniteQuery(statementListOptions);
}

/** Polls until the statement is paid, because its event can be lost. */
export function useStatement(statementId: string) {
  return useQuery({
    queryKey: [...STATEMENTS_QUERY_KEY, 'detail', statementId],
    queryFn: () => fetchStatement(statementId),
    refetchInterval: query =>
      query.state.data?.status === 'paid' ? false : UNPAID_POLL_INTERVAL_MS,
  });
}

export async function refreshStatements(): Promise<void> {
  await Promise.all(
    [STATEMENTS_QUERY_KEY, BALANCE_QUERY_KEY].map(restartQueries),
  );
}

/** Call it once while signed in. */
export function useStatementSync(): void {
  useSocketEvent('statement:update', refreshStatements);
}
