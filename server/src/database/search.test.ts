import { expect, it } from "vitest";

import { addJob, createTestOffice } from "../../test/testOffice";
import { searchJobs } from "../jobs/searchJobs";

it.each([
  ["O’Brien", "o'brien"],
  ["O'Brien", "O’Brien"],
  ["“The Grange”", '"the grange"'],
])("finds %s when the search text is %s", async (customerName, text) => {
  const office = await createTestOffice();
  await addJob(office, { customerName });

  const { jobs } = searchJobs(office.context.database, { text, page: 1 });

  expect(jobs).toMatchObject([{ customerName }]);
});
