import { requireData } from "../../dev/consoleClient";
import { openTab, pressButton, pressRow, test } from "../fixtures";
import { capturePhone } from "./capture";
import { addJob, addOfficeShift, addWorker, pairWorker } from "./officeRecords";

const JOB_COUNT = 300;
const LONG_JOB = {
  customerName: "Owners Corporation 448812 Williamstown Esplanade Retirement Village and Aged Care",
  siteSuburb: "Mamungkukumpurangkuntjunya Hill",
};
const LONG_NOTE = "Cut out the split copper under the slab, then pressure tested it. ".repeat(8);

test("no shifts and no jobs", async ({ phonePage, consoleClient, previewUrl }) => {
  const { jobs } = await requireData(consoleClient.GET("/api/jobs/search"));
  for (const { id } of jobs) {
    await consoleClient.PUT("/api/jobs/{id}/status", {
      params: { path: { id } },
      body: { status: "closed" },
    });
  }
  await pairWorker(phonePage, consoleClient, await addWorker(consoleClient));
  await capturePhone(phonePage, "time-empty");
  await openTab(phonePage, "Jobs");
  await capturePhone(phonePage, "jobs-empty");
  await phonePage.goto(`${previewUrl}/shift/deleted`);
  await phonePage.getByText("Go back").waitFor();
  await capturePhone(phonePage, "shift-missing");
});

test("long text and hundreds of jobs", async ({ phonePage, consoleClient }) => {
  const worker = await addWorker(consoleClient);
  await addOfficeShift(consoleClient, worker, LONG_JOB, LONG_NOTE);
  for (let unitNumber = 1; unitNumber <= JOB_COUNT; unitNumber += 1) {
    await addJob(consoleClient, {
      customerName: `Bayside Unit ${unitNumber}`,
      siteSuburb: "Altona",
    });
  }
  await pairWorker(phonePage, consoleClient, worker);
  await pressButton(phonePage, "Clock on");
  await capturePhone(phonePage, "time-long-text");
  await pressRow(phonePage, "Mon 1,");
  await capturePhone(phonePage, "day-long-text");
  await pressRow(phonePage, "07:00 – 15:30");
  await capturePhone(phonePage, "shift-long-text");
  await pressButton(phonePage, "Back");
  await pressButton(phonePage, "Back");
  await openTab(phonePage, "Jobs");
  await capturePhone(phonePage, "jobs-hundreds");
});
