import { describe, expect, it, vi } from "vitest";

import { createShift } from "../../test/factories";
import { createErrorReply } from "../../test/fakeServer";
import { startPairedPhone } from "../../test/pairedPhone";
import { shiftEntity } from "../entities/shift";

const listShifts = (phone) => phone.session.records.listRecords(shiftEntity);

async function saveAndSync(phone, ...shifts) {
  for (const shift of shifts) {
    await phone.session.records.saveRecord(shiftEntity, shift);
  }
  await phone.runSync();
}

/** Answers the next pull with `restored`. Returns the mock of that route. */
function reportRestoreOnce(server) {
  return vi
    .spyOn(server.routes, "GET /sync/pull")
    .mockReturnValueOnce(createErrorReply(409, "restored"));
}

describe("pushing the outbox", () => {
  it("sends one item per record, in the order of first saves", async () => {
    const { phone, server } = await startPairedPhone();
    const firstShift = createShift({ note: "First" });
    server.setFault("unreachable");
    await saveAndSync(phone, firstShift, createShift({ note: "Second" }), {
      ...firstShift,
      note: "Edited",
    });

    server.setFault(null);
    await phone.runSync();

    expect(server.receivedItems.map((item) => item.payload.note)).toEqual(["Edited", "Second"]);
  });

  it("repeats the same item after a lost response", async () => {
    const { phone, server } = await startPairedPhone();
    server.setFault("lostResponse");
    await saveAndSync(phone, createShift());

    server.setFault(null);
    await phone.runSync();

    expect(server.receivedItems).toEqual([server.receivedItems[0], server.receivedItems[0]]);
  });

  it("keeps an edit that is saved while the previous one is in flight", async () => {
    const { phone, server } = await startPairedPhone();
    const shift = createShift({ note: "First" });
    const applyItems = server.routes["POST /sync"];
    server.routes["POST /sync"] = async (request) => {
      server.routes["POST /sync"] = applyItems;
      await phone.session.records.saveRecord(shiftEntity, { ...shift, note: "Second" });
      return applyItems(request);
    };

    await saveAndSync(phone, shift);

    expect(listShifts(phone)).toMatchObject([{ note: "Second", syncState: "synced" }]);
  });

  it("stores the changes that come with the results, and pulls only those after them", async () => {
    const { phone, server } = await startPairedPhone();
    server.publishRecord("shift", createShift({ note: "Office" }));
    const { "POST /sync": applyItems, "GET /sync/pull": listChanges } = server.routes;
    server.routes["POST /sync"] = (request) => {
      const query = new URLSearchParams({ cursor: JSON.parse(request.body).cursor });
      return { body: { ...applyItems(request).body, page: listChanges({ query }).body } };
    };
    const handlePull = vi.spyOn(server.routes, "GET /sync/pull");

    await saveAndSync(phone, createShift({ note: "Worker" }));

    expect(listShifts(phone).map((shift) => shift.note)).toEqual(["Worker", "Office"]);
    expect(handlePull.mock.results.flatMap(({ value }) => value.body.changes)).toEqual([]);
  });

  it("keeps a rejected item without blocking later ones", async () => {
    const { phone, server } = await startPairedPhone();
    server.rejectItems({ reason: "invalid", message: "Refused." });
    await saveAndSync(phone, createShift());
    server.rejectItems(null);

    await saveAndSync(phone, createShift());

    expect(listShifts(phone).map((shift) => shift.syncState)).toEqual(["rejected", "synced"]);
  });

  it("shows the office's copy after a lock", async () => {
    const { phone, server } = await startPairedPhone();
    const shift = createShift({ note: "Office" });
    server.publishRecord("shift", { ...shift, locked: true });
    server.rejectItems({ reason: "locked", message: "Locked." });

    await saveAndSync(phone, { ...shift, note: "Worker" });

    expect(listShifts(phone)).toMatchObject([
      { note: "Office", locked: true, rejection: { message: "Locked." } },
    ]);
  });

  it("includes the office's last change id when a conflict is resent", async () => {
    const { phone, server } = await startPairedPhone();
    const shift = createShift();
    server.publishRecord("shift", shift, ["office-edit"]);
    server.rejectItems({ reason: "conflict", message: "Conflict." });
    await saveAndSync(phone, shift);

    await phone.session.records.resendItem({ entity: "shift", entityId: shift.id });
    await phone.runSync();

    expect(server.receivedItems.map((item) => item.changeIds.includes("office-edit"))).toEqual([
      false,
      true,
    ]);
  });

  it("bases an edit after a rejected delete on the office's copy, which the row shows", async () => {
    const { phone, server } = await startPairedPhone();
    const shift = createShift();
    await saveAndSync(phone, shift);
    server.publishRecord("shift", shift, ["office-edit"]);
    server.rejectItems({ reason: "conflict", message: "Conflict." });
    await phone.session.records.deleteRecord(shiftEntity, shift.id);
    await phone.runSync();

    await saveAndSync(phone, { ...shift, note: "Kept" });

    expect(server.receivedItems.at(-1).changeIds).toContain("office-edit");
  });
});

describe("saving a form", () => {
  it("leaves out an office change that arrived while the form was open", async () => {
    const { phone, server } = await startPairedPhone();
    const shift = createShift();
    await saveAndSync(phone, shift);
    const saveRecord = phone.session.records.createFormSaver(shiftEntity, shift.id);
    server.publishRecord("shift", { ...shift, note: "Office" }, ["office-edit"]);
    await phone.runSync();

    await saveRecord({ ...shift, note: "Worker" });
    await phone.runSync();

    expect(server.receivedItems[1].changeIds).not.toContain("office-edit");
  });

  it("includes an office change that the worker overrode while the form was open", async () => {
    const { phone, server } = await startPairedPhone();
    const shift = createShift();
    server.publishRecord("shift", shift, ["office-edit"]);
    server.rejectItems({ reason: "conflict", message: "Conflict." });
    await saveAndSync(phone, shift);
    const saveRecord = phone.session.records.createFormSaver(shiftEntity, shift.id);
    await phone.session.records.resendItem({ entity: "shift", entityId: shift.id });

    await saveRecord({ ...shift, note: "Worker" });
    await phone.runSync();

    expect(server.receivedItems.at(-1).changeIds).toContain("office-edit");
  });

  it("bases a second save on the first", async () => {
    const { phone, server } = await startPairedPhone();
    const shift = createShift();
    const saveRecord = phone.session.records.createFormSaver(shiftEntity, shift.id);
    await saveRecord(shift);
    await phone.runSync();

    await saveRecord(shift);
    await phone.runSync();

    const [firstItem, secondItem] = server.receivedItems;
    expect(secondItem.changeIds).toEqual([...firstItem.changeIds, expect.any(String)]);
  });
});

describe("pulling changes", () => {
  it("makes one request when nothing has changed", async () => {
    const { phone, server } = await startPairedPhone();
    server.requestLog.length = 0;

    await phone.runSync();

    expect(server.requestLog).toEqual(["GET /sync/pull"]);
  });

  it("skips an entity that only a newer office knows", async () => {
    const { phone, server } = await startPairedPhone();
    server.publishRecord("futureEntity", { id: "1" });
    server.publishRecord("shift", createShift());

    await phone.runSync();

    expect(listShifts(phone)).toHaveLength(1);
  });

  it("sends confirmed records again to an office that restored a backup", async () => {
    const { phone, server } = await startPairedPhone();
    await saveAndSync(phone, createShift({ note: "Tuesday" }));
    reportRestoreOnce(server);
    server.receivedItems.length = 0;

    await phone.runSync();

    expect(server.receivedItems.filter((item) => item.entity === "shift")).toMatchObject([
      { payload: { note: "Tuesday" } },
    ]);
  });

  it("holds a position that no office knows after an interrupted recovery", async () => {
    const { phone, server } = await startPairedPhone();
    reportRestoreOnce(server).mockReturnValue(createErrorReply(500, "internalError"));

    await phone.runSync();

    expect(phone.session.checkpoint.getValue().position).toBe(
      "00000000-0000-0000-0000-000000000000:0",
    );
  });

  it("shows no rejection after a restore for a record that the worker never saved", async () => {
    const { phone, server } = await startPairedPhone();
    reportRestoreOnce(server);
    server.rejectItems({ reason: "forbidden", message: "Forbidden." });

    await phone.runSync();

    expect(phone.session.records.outboxItems.getValue()).toEqual([]);
  });
});

describe("a pairing failure", () => {
  it.each(["wrongCertificate", "unauthorized"])("stops automatic sync after %s", async (fault) => {
    const { phone, server } = await startPairedPhone();
    server.setFault(fault);
    await saveAndSync(phone, createShift());
    server.setFault(null);

    await phone.runSync();

    expect(listShifts(phone)).toMatchObject([{ syncState: "pending" }]);
  });
});
