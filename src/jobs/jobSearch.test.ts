import { expect, it } from "vitest";

import { CAFE_JOB, DENTAL_JOB } from "../../test/factories";
import { searchOpenJobs } from "./jobSearch";

it.each(["1042", "j1042", "CAFÉ", "william harbour"])("finds the job for %j", (query) => {
  expect(searchOpenJobs([CAFE_JOB, DENTAL_JOB], query)).toEqual([CAFE_JOB]);
});

it("leaves closed jobs out", () => {
  expect(searchOpenJobs([{ ...CAFE_JOB, status: "closed" }, DENTAL_JOB], "")).toEqual([DENTAL_JOB]);
});
