import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';

import { fetchCities } from '@api/endpoints/verification';
import type { City } from '@api/endpoints/verification';

export function useCities(): UseQueryResult<City[]> {
  return useQuery({ queryKey: ['cities'], queryFn: fetchCities });
}
