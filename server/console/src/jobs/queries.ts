import { keepPreviousData, type UseQueryResult } from "@tanstack/react-query";
import { DEFAULT_JOBS } from "@utebook/domain/defaultJobs";

import { api } from "../api/client";
import type { paths } from "../api/schema.generated";
import type { Schemas } from "../api/types";

type JobSearch = paths["/api/jobs/search"]["get"]["parameters"]["query"];

export function useJobSearch(
  query: JobSearch,
): UseQueryResult<Schemas["JobSearchResult"], Schemas["ErrorResponse"]> {
  return api.useQuery(
    "get",
    "/api/jobs/search",
    { params: { query } },
    { placeholderData: keepPreviousData },
  );
}

/** Returns true while the business has only the jobs that it started with. */
export function useHasOnlyDefaultJobs(): boolean {
  return useJobSearch({}).data?.totalCount === DEFAULT_JOBS.length;
}
