import { describe, expect, it } from "vitest";

import { suggestQueuedTrips } from "../../src/vehicles/suggestTrips";
import { createDeleteItem, createEditItem } from "../syncItems";
import { updateSettings } from "../testInvoices";
import { addJob } from "../testOffice";
import { createOfficeWithVehicle } from "../vehicles";
import { CONSOLE_ROUTES, createUrl, findUnexpectedStatuses } from "./routeTable";
import { createWritableItem, WRITABLE_ENTITY_NAMES } from "./writableItems";

// What remains of an emoji when a text input's maximum length cuts it in two.
const LONE_SURROGATE = "\ud83d";

const BOUNDARY_VALUES = [
  ...[undefined, null, true, {}, [], [null], [""]],
  ...[-1, 0, 0.0004, 0.001, 99_999, 100_000_000, Number.MAX_SAFE_INTEGER, Number.MAX_VALUE],
  ...["", " ", "\0", "x".repeat(2_001), "00000000-0000-0000-0000-000000000000"],
  ...[32, 100, 200, 2_000].map((length) => LONE_SURROGATE.padStart(length, "x")),
  ...["0000-01-01", "1970-01-01", "2027-02-30", "9999-12-31"].flatMap((date) => [
    date,
    `${date}T23:59:59.999Z`,
  ]),
];

/** Returns one item for each field and boundary value. None conflicts with an earlier one. */
function listBoundaryItems(fixture, entityName) {
  let previousItem = createWritableItem(fixture, entityName);
  return Object.keys(previousItem.payload).flatMap((fieldName) =>
    BOUNDARY_VALUES.map((value) => {
      const item = createWritableItem(fixture, entityName, { [fieldName]: value });
      const isSameRecord = item.entityId === previousItem.entityId;
      previousItem = isSameRecord ? createEditItem(previousItem, item.payload) : item;
      return previousItem;
    }),
  );
}

/** Reads the pull and every console route, and returns the status of each that fails. */
async function findFailingReads({ office, phone, worker, job, vehicle }) {
  suggestQueuedTrips(office.context.database);
  const ids = { workers: worker.id, jobs: job.id, vehicles: vehicle.id };
  const values = { date: "2027-01-11", fromDate: "0000-01-01", toDate: "9999-12-31" };
  const routes = CONSOLE_ROUTES.filter(({ method }) => method === "GET");
  const statuses = await findUnexpectedStatuses(
    routes,
    (route) => {
      const id = ids[route.path.split("/")[2]];
      return office.requestConsole("GET", createUrl(route, { ...values, id }));
    },
    (statusCode) => statusCode < 500,
  );
  const { statusCode } = await phone.request("GET", "/sync/pull");
  return statusCode === 200 ? statuses : { ...statuses, "GET /sync/pull": statusCode };
}

describe.each(WRITABLE_ENTITY_NAMES)("boundary values in each field of a %s", (entityName) => {
  it("fail no push, pull or console route", async () => {
    const fixture = await createOfficeWithVehicle();
    await updateSettings(fixture.office, { chargeOutRateCents: 11_000 });
    const items = listBoundaryItems(fixture, entityName);

    expect(await fixture.phone.pushItems(...items)).toHaveLength(items.length);
    expect(await findFailingReads(fixture)).toEqual({});
    expect(await fixture.phone.pushItems(...items.map(createDeleteItem))).toHaveLength(
      items.length,
    );
  });
});

it("keeps every read working when the next job number would be too long", async () => {
  const fixture = await createOfficeWithVehicle();
  await addJob(fixture.office, { number: "J-999999999999999999" });

  await addJob(fixture.office);

  expect(await findFailingReads(fixture)).toEqual({});
});

it.each([
  ["an invalid item", (body) => body.replace("123456782", "123456782 0")],
  ["malformed JSON", (body) => body.replace('"123456782"', "x123456782")],
])("does not repeat a tax file number in the refusal of %s", async (_name, corruptBody) => {
  const fixture = await createOfficeWithVehicle();
  const body = corruptBody(JSON.stringify({ items: [createWritableItem(fixture, "taxDetails")] }));

  const response = await fixture.phone.request("POST", "/sync", body, {
    "content-type": "application/json",
  });

  expect(response.body).toContain('"message"');
  expect(response.body).not.toContain("1234567");
});
