import { randomUUID } from "node:crypto";

import { FEATURES } from "../../src/features";
import { createCaptureItem } from "../captures";
import { createItem, createShiftItem } from "../syncItems";
import { createMaterialItem } from "../testInvoices";
import { createReadingItem } from "../vehicles";

export const WRITABLE_ENTITY_NAMES = FEATURES.flatMap((feature) => feature.entities ?? [])
  .filter((entity) => entity.writer)
  .map((entity) => entity.name);

function listItems({ worker, job, vehicle }) {
  const createDetailItem = (entity, payload) => ({
    ...createItem(entity, payload),
    entityId: worker.id,
  });
  return [
    createItem("job", { customerName: "Mrs Patel", siteSuburb: "Altona" }),
    createShiftItem({ jobId: job.id }),
    createItem("photo", { takenAt: "2027-01-11T01:00:00.000Z" }),
    createMaterialItem({ jobId: job.id }),
    createCaptureItem(),
    createItem("cardContact", { name: "Dana Wu", company: "", role: "", phones: [], email: "" }),
    createReadingItem({ vehicleId: vehicle.id }),
    createItem("trip", {
      vehicleId: vehicle.id,
      date: "2027-01-11",
      legIndex: 0,
      fromLocationId: "depot",
      toLocationId: job.id,
      fromLabel: "Depot",
      toLabel: "Williamstown",
      km: 11.4,
      decision: "business",
      purpose: "Quote",
    }),
    createDetailItem("contactDetails", {
      phone: "0491570006",
      addressLine1: "4 Railway Street",
      addressLine2: "",
      suburb: "Altona",
      state: "VIC",
      postcode: "3018",
    }),
    createDetailItem("bankAccount", {
      accountName: "S Carter",
      bsb: "063000",
      accountNumber: "48213977",
      numberId: randomUUID(),
    }),
    createDetailItem("taxDetails", { tfn: "123456782", numberId: randomUUID() }),
    createDetailItem("superFund", { superUsi: "STA0100AU", superMemberNo: "700123" }),
    createItem("leaveRequest", {
      kind: "timeOff",
      type: "annual",
      fromDate: "2027-03-22",
      toDate: "2027-03-22",
      centihours: 760,
      note: "",
      status: "sent",
      requestedAt: "2027-01-11T01:00:00.000Z",
    }),
  ];
}

/** Returns a valid new item for the fixture's worker. A new entity fails until it is listed above. */
export function createWritableItem(fixture, entityName, overrides = {}) {
  const item = listItems(fixture).find(({ entity }) => entity === entityName);
  if (!item) {
    throw new Error(`listItems must include every writable entity, missing ${entityName}`);
  }
  return { ...item, payload: { ...item.payload, ...overrides } };
}
