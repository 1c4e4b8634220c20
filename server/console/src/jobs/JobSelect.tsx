import { type ComboboxItem, Select, type SelectProps } from "@mantine/core";
import { joinDetails } from "@utebook/domain/textFormats";
import { type ReactNode, useState } from "react";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { useJobSearch } from "./queries";

function createOption(job: Schemas["Job"]): ComboboxItem {
  const label = joinDetails(job.number, job.customerName, job.siteSuburb);
  return { value: job.id, label: job.status === "closed" ? `${label} (closed)` : label };
}

/** Chooses a confirmed job by searching on the server. `value` is the job's id. */
export function JobSelect({ value, ...selectProps }: Omit<SelectProps, "data">): ReactNode {
  const [searchText, setSearchText] = useState("");
  const { data: selectedJob } = api.useQuery(
    "get",
    "/api/jobs/{id}",
    { params: { path: { id: value ?? "" } } },
    { enabled: Boolean(value) },
  );
  // Select copies the chosen label into its input, and that label is not a search.
  const isSearching = !selectedJob || searchText !== createOption(selectedJob).label;
  const { data, error } = useJobSearch({
    text: isSearching ? searchText : "",
    isProvisional: "false",
  });
  const matchingJobs = data?.jobs ?? [];
  const jobs =
    selectedJob && !matchingJobs.some((job) => job.id === selectedJob.id)
      ? [...matchingJobs, selectedJob]
      : matchingJobs;

  return (
    <Select
      placeholder="Search by number, customer or suburb"
      {...selectProps}
      searchable
      allowDeselect={false}
      value={value}
      data={jobs.map(createOption)}
      filter={({ options, limit }) => options.slice(0, limit)}
      nothingFoundMessage={error?.message ?? "No jobs match."}
      searchValue={searchText}
      onSearchChange={setSearchText}
    />
  );
}
