import { expect, it } from "vitest";

import { createShiftItem } from "../../test/syncItems";
import { createPairedOffice } from "../../test/testPhone";

/** Pushes more shifts than fit in a database that cannot grow. */
async function pushToFullDisk() {
  const { office, job, phone } = await createPairedOffice();
  const connection = office.context.database.$client;
  office.context.logger.level = "silent";
  connection.pragma(`max_page_count = ${connection.pragma("page_count", { simple: true })}`);
  const items = Array.from({ length: 50 }, () => createShiftItem({ jobId: job.id }));
  const response = await phone.request("POST", "/sync", { items });
  return { connection, phone, items, response };
}

it("answers a push with a clear, temporary error when the disk is full", async () => {
  const { response } = await pushToFullDisk();

  expect(response.statusCode).toBe(507);
  expect(response.json().message).toBe(
    "The office computer’s disk is full. Free some space and try again.",
  );
});

it("stores each item once when the push is repeated with space available", async () => {
  const { connection, phone, items } = await pushToFullDisk();
  connection.pragma("max_page_count = 1000000");

  await phone.pushItems(...items);

  expect(await phone.pullRecords("shift")).toHaveLength(50);
  expect(connection.pragma("integrity_check", { simple: true })).toBe("ok");
});
