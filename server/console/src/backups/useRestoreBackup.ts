import { useQueryClient } from "@tanstack/react-query";

import { api } from "../api/client";

const REOPEN_RETRY_OPTIONS = { retry: 120, retryDelay: 500 };

/** Returns a function that resolves once the server has reopened on the restored data. */
export function useRestoreBackup(): (directory: string, password: string) => Promise<void> {
  const queryClient = useQueryClient();
  const restoreBackup = api.useMutation("post", "/api/restore");
  return async (directory, password) => {
    await restoreBackup.mutateAsync({ body: { directory, password } });
    await queryClient.fetchQuery({
      ...api.queryOptions("get", "/api/restore"),
      ...REOPEN_RETRY_OPTIONS,
    });
    await queryClient.resetQueries();
  };
}
