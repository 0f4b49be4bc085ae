import { QueryClient } from '@tanstack/react-query';

/** Every query reads SQLite, so it needs no network and stays true until something is written. */
export const queryCache = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      staleTime: Infinity,
      retry: false,
      structuralSharing: false,
      throwOnError: true,
    },
    mutations: { networkMode: 'always' },
  },
});
