import { expect, it } from "vitest";

import { CAFE_JOB, DENTAL_JOB } from "../../test/factories";
import { searchOpenJobs } from "./jobSearch";

it.each(["1042", "j1042", "CAFÉ", "william harbour"])("finds the job for %j", (query) => {
  expect(searchOpenJobs([CAFE_JOB, DENTAL_JOB], query)).toEqual([CAFE_JOB]);
});

it("leaves closed jobs out", () => {
  expect(searchOpenJobs([{ ...CAFE_JOB, status: "closed" }, DENTAL_JOB], "")).toEqual([DENTAL_JOB]);
});

it("sorts the numbers in customer names by value", () => {
  const jobs = ["Unit 10", "Unit 2"].map((customerName) => ({ ...CAFE_JOB, customerName }));

  expect(searchOpenJobs(jobs, "").map((job) => job.customerName)).toEqual(["Unit 2", "Unit 10"]);
});
