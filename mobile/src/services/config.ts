import { queryOptions } from '@tanstack/react-query';
import { api } from './api';
import { SAVED_OFFLINE } from './query-client';

export const configQuery = queryOptions({
  queryKey: ['config'],
  queryFn: () => api.getConfig(),
  staleTime: 5 * 60_000,
  ...SAVED_OFFLINE,
});
