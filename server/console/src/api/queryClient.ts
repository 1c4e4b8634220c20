import { MutationCache, QueryCache, QueryClient } from "@tanstack/react-query";

import { ApiError } from "./ApiError";
import { api } from "./client";

const REFETCH_INTERVAL_MS = 3_000;

/** Every query polls and every mutation refetches the active queries, so pages invalidate nothing. */
export function createQueryClient(): QueryClient {
  function refetchSessionIfUnauthorized(error: Error): void {
    if (error instanceof ApiError && error.statusCode === 401) {
      const { queryKey } = api.queryOptions("get", "/api/session");
      void queryClient.invalidateQueries({ queryKey });
    }
  }

  const queryClient: QueryClient = new QueryClient({
    queryCache: new QueryCache({ onError: refetchSessionIfUnauthorized }),
    mutationCache: new MutationCache({ onSettled: () => queryClient.invalidateQueries() }),
    // The server is on loopback, so it is reachable while the browser reports being offline.
    defaultOptions: {
      queries: { networkMode: "always", refetchInterval: REFETCH_INTERVAL_MS, retry: false },
      mutations: { networkMode: "always" },
    },
  });
  return queryClient;
}
