import path from "node:path";

import { describe, expect, it } from "vitest";

import { createShiftItem } from "../../test/syncItems";
import { buildTestServer, createTemporaryDirectory } from "../../test/testOffice";
import { createPairedOffice, createPhoneClient } from "../../test/testPhone";

describe("the office's position", () => {
  it("stays valid across a restart", async () => {
    const { office, phone } = await createPairedOffice();
    const { position } = await phone.pullChanges();
    await office.close();
    const restartedOffice = await buildTestServer(office.context.config.dataDirectory);

    const client = createPhoneClient(restartedOffice, phone.secret);
    const response = await client.request("GET", `/sync/pull?position=${position}`);

    expect(response.statusCode).toBe(200);
  });

  it("applies nothing from a phone that is ahead of a restored backup", async () => {
    const { office, phone, job } = await createPairedOffice();
    const backupDirectory = createTemporaryDirectory();
    await office.context.database.$client.backup(path.join(backupDirectory, "utebook.sqlite"));
    await phone.pushItems(createShiftItem({ jobId: job.id }));
    const { position } = await phone.pullChanges();
    const client = createPhoneClient(await buildTestServer(backupDirectory), phone.secret);

    const items = [createShiftItem({ jobId: job.id })];
    const response = await client.request("POST", "/sync", { position, items });

    expect(response.json().code).toBe("restored");
    expect(await client.pullRecords("shift")).toEqual([]);
  });
});
