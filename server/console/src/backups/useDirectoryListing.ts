import { keepPreviousData, type UseQueryResult } from "@tanstack/react-query";

import { api } from "../api/client";
import type { Schemas } from "../api/types";

/** An empty `directory` lists the drives. */
export function useDirectoryListing(
  directory: string,
): UseQueryResult<Schemas["DirectoryListing"], Schemas["ErrorResponse"]> {
  const body = { directory: directory === "" ? null : directory };
  return api.useQuery(
    "post",
    "/api/backups/browse",
    { body },
    { placeholderData: keepPreviousData },
  );
}
