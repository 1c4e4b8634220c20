import { randomUUID } from "node:crypto";

export function createItem(entity, payload) {
  return { entity, entityId: randomUUID(), op: "upsert", changeIds: [randomUUID()], payload };
}

/** Returns the item that a phone sends after editing the record of `item`. */
export function createEditItem(item, changes) {
  const changeIds = [...item.changeIds, randomUUID()];
  return { ...item, op: "upsert", changeIds, payload: { ...item.payload, ...changes } };
}

export function createDeleteItem(item) {
  return { ...item, op: "delete", changeIds: [...item.changeIds, randomUUID()], payload: null };
}

/** Monday 11 January 2027, 08:00 to 16:30 in Sydney, with a 30 minute break. */
export function createShiftItem(overrides) {
  return createItem("shift", {
    workDate: "2027-01-11",
    startAt: "2027-01-10T21:00:00.000Z",
    endAt: "2027-01-11T05:30:00.000Z",
    breaks: [{ startAt: "2027-01-11T01:00:00.000Z", endAt: "2027-01-11T01:30:00.000Z" }],
    note: "",
    ...overrides,
  });
}
