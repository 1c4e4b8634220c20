import { randomUUID } from "node:crypto";

import { describe, expect, it } from "vitest";

import { createDeleteItem, createEditItem } from "../syncItems";
import { addWorker } from "../testOffice";
import { pairPhone } from "../testPhone";
import { createMultipartBody } from "../uploads";
import { createOfficeWithVehicle } from "../vehicles";
import { createUrl, PHONE_ROUTES } from "./routeTable";
import { createWritableItem, WRITABLE_ENTITY_NAMES } from "./writableItems";

// The entity whose id each route takes, in its path or in a multipart field.
const RECORD_ROUTES = {
  "PUT /photos/{id}": "photo",
  "POST /captures": "capture",
  "GET /captures/{id}": "capture",
};

async function createOfficeWithTwoPhones() {
  const fixture = await createOfficeWithVehicle();
  const otherWorker = await addWorker(fixture.office, { displayName: "Alex Nguyen" });
  const otherPhone = await pairPhone(fixture.office, otherWorker.id);
  const items = WRITABLE_ENTITY_NAMES.map((name) => createWritableItem(fixture, name));
  return { ...fixture, otherWorker, otherPhone, items };
}

/** The first worker has one record of every writable entity. */
async function createOfficeWithRecords() {
  const fixture = await createOfficeWithTwoPhones();
  const results = await fixture.phone.pushItems(...fixture.items);
  expect(results.filter(({ status }) => status !== "accepted")).toEqual([]);
  return fixture;
}

function listRejectionReasons(results) {
  return [...new Set(results.map(({ rejection }) => rejection?.reason))];
}

it("accounts for every phone route that can take a record's id", () => {
  const otherRoutes = PHONE_ROUTES.filter(({ name }) => !(name in RECORD_ROUTES));

  expect(otherRoutes.map(({ name }) => name)).toEqual([
    "GET /health",
    "POST /pairing",
    "DELETE /pairing",
    "POST /sync",
    "GET /sync/pull",
    "GET /catalogue",
  ]);
});

describe("another worker's records", () => {
  it.each(Object.entries(RECORD_ROUTES))("are not found by %s", async (routeName, entityName) => {
    const { phone, otherPhone, items } = await createOfficeWithRecords();
    const route = PHONE_ROUTES.find(({ name }) => name === routeName);
    const id = items.find(({ entity }) => entity === entityName).entityId;
    const body = route.method === "GET" ? undefined : createMultipartBody(["text"], { id });
    const sendRequest = (client) => client.request(route.method, createUrl(route, { id }), body);

    expect((await sendRequest(otherPhone)).statusCode).toBe(404);
    expect((await sendRequest(phone)).statusCode).not.toBe(404);
  });

  it.each([
    ["edited", (item) => createEditItem(item, {})],
    ["deleted", createDeleteItem],
  ])("cannot be %s", async (_action, createChange) => {
    const { otherPhone, items } = await createOfficeWithRecords();

    const results = await otherPhone.pushItems(...items.map(createChange));

    expect(listRejectionReasons(results)).toEqual(["forbidden"]);
  });

  it("are returned by a push only when they are shared", async () => {
    const { otherPhone, items } = await createOfficeWithRecords();

    const results = await otherPhone.pushItems(...items);

    const entityNames = results.flatMap(({ change }) => change?.entity ?? []);
    expect(entityNames).toEqual(["job", "materialLine", "odometerReading"]);
  });

  it("are pulled only when they are shared", async () => {
    const { otherPhone, items } = await createOfficeWithRecords();

    const { changes } = await otherPhone.pullChanges();

    const entityNames = changes
      .filter((change) => items.some(({ entityId }) => entityId === change.entityId))
      .map(({ entity }) => entity);
    expect(entityNames).toEqual(["job", "materialLine", "odometerReading"]);
  });
});

describe("a phone", () => {
  it("cannot create another worker's personal details", async () => {
    const { worker, otherPhone, items } = await createOfficeWithTwoPhones();
    const detailItems = items.filter(({ entityId }) => entityId === worker.id);

    const results = await otherPhone.pushItems(...detailItems);

    expect(listRejectionReasons(results)).toEqual(["forbidden"]);
  });

  // On macOS and Windows, file names that differ only in case are one file.
  it("cannot claim another worker's files through their ids in upper case", async () => {
    const { otherPhone, items } = await createOfficeWithRecords();
    const fileItems = items.filter(({ entity }) => Object.values(RECORD_ROUTES).includes(entity));

    const results = await otherPhone.pushItems(
      ...fileItems.map((item) => ({ ...item, entityId: item.entityId.toUpperCase() })),
    );

    expect(listRejectionReasons(results)).toEqual(["invalid"]);
  });

  it("cannot set the distance from another worker's home", async () => {
    const fixture = await createOfficeWithTwoPhones();
    const fromLocationId = `home:${fixture.otherWorker.id}`;

    const results = await fixture.phone.pushItems(
      createWritableItem(fixture, "trip", { fromLocationId }),
    );

    expect(listRejectionReasons(results)).toEqual(["forbidden"]);
  });

  it("cannot set a field that only the office sets", async () => {
    const { phone, otherWorker, job, items } = await createOfficeWithTwoPhones();
    const instant = "2020-02-02T02:02:02.000Z";
    const officeFields = {
      id: randomUUID(),
      workerId: otherWorker.id,
      addedByWorkerId: otherWorker.id,
      createdByWorkerId: otherWorker.id,
      number: "J-9",
      isProvisional: false,
      mergedIntoJobId: job.id,
      locked: true,
      approvedAt: instant,
      invoiceId: randomUUID(),
      isPricedByOffice: true,
      status: "approved",
      reply: "Approved",
      decidedAt: instant,
      uploadedAt: instant,
      updatedAt: instant,
      lastDigits: "000",
    };

    const results = await phone.pushItems(
      ...items.map((item) => createEditItem(item, officeFields)),
    );

    const adoptedFields = results.flatMap(({ change }) =>
      Object.entries(change.record).filter(([name, value]) => officeFields[name] === value),
    );
    expect(adoptedFields).toEqual([]);
  });
});
