import { expect, it } from "vitest";

import { exportRows } from "../../test/payrollExports";
import { createItem } from "../../test/syncItems";
import { createPairedOffice } from "../../test/testPhone";

const THURSDAY = { fromDate: "2027-01-14", toDate: "2027-01-14", centihours: 760 };

/** Sends a request, by default for annual leave from Friday 15 to Monday 18 January 2027. */
async function requestLeave({ phone }, overrides = {}) {
  const item = createItem("leaveRequest", {
    kind: "timeOff",
    type: "annual",
    fromDate: "2027-01-15",
    toDate: "2027-01-18",
    centihours: 1520,
    note: "",
    status: "sent",
    requestedAt: "2027-01-10T21:00:00.000Z",
    ...overrides,
  });
  await phone.pushItems(item);
  return item.entityId;
}

function decideLeave({ office }, requestId, status) {
  const url = `/api/leave/requests/${requestId}/decision`;
  return office.requestConsole("PUT", url, { status, reply: "" });
}

async function createOfficeWithApprovedLeave(overrides = {}) {
  const fixture = await createPairedOffice();
  await fixture.office.requestConsole("PATCH", "/api/leave/balances", {
    asOf: "2027-01-10",
    balances: [{ workerId: fixture.worker.id, type: "annual", centihours: 20_000 }],
  });
  const requestId = await requestLeave(fixture, overrides);
  await decideLeave(fixture, requestId, "approved");
  return { ...fixture, requestId };
}

it("puts each day in the export of its own period", async () => {
  const { office } = await createOfficeWithApprovedLeave();

  expect(await exportRows(office, "2027-01-17")).toEqual([
    ["15/01/2027", "Annual Leave Pay", "7.60"],
  ]);
  expect(await exportRows(office, "2027-01-24")).toEqual([
    ["18/01/2027", "Annual Leave Pay", "7.60"],
  ]);
});

it("omits an undecided request", async () => {
  const fixture = await createPairedOffice();

  await requestLeave(fixture);

  expect(await exportRows(fixture.office)).toEqual([]);
});

it.each([
  ["counts", "2027-01-15", 1],
  ["does not count", "2027-01-14", 0],
])("%s undecided leave from 15 January in a preview up to %s", async (_, toDate, expectedCount) => {
  const fixture = await createPairedOffice();
  await requestLeave(fixture);

  const response = await fixture.office.requestConsole(
    "GET",
    `/api/payroll/next-export?toDate=${toDate}`,
  );

  expect(response.json().undecidedLeaveCount).toBe(expectedCount);
});

it("puts a cash-out in its own category", async () => {
  const { office } = await createOfficeWithApprovedLeave({
    kind: "cashOut",
    fromDate: null,
    toDate: null,
  });

  expect(await exportRows(office)).toEqual([["11/01/2027", "Annual Leave Cash Out", "15.20"]]);
});

it("exports leave that is approved after its period was exported", async () => {
  const fixture = await createOfficeWithApprovedLeave();
  const requestId = await requestLeave(fixture, THURSDAY);
  await exportRows(fixture.office);

  await decideLeave(fixture, requestId, "approved");

  expect(await exportRows(fixture.office)).toEqual([["14/01/2027", "Annual Leave Pay", "7.60"]]);
});

it("reverses only the exported days of cancelled leave", async () => {
  const fixture = await createOfficeWithApprovedLeave();
  await exportRows(fixture.office, "2027-01-17");

  await decideLeave(fixture, fixture.requestId, "cancelled");

  expect(await exportRows(fixture.office, "2027-01-24")).toEqual([
    ["15/01/2027", "Annual Leave Pay", "-7.60"],
  ]);
});

it("reverses cancelled leave that ended within an exported period", async () => {
  const fixture = await createOfficeWithApprovedLeave(THURSDAY);
  await exportRows(fixture.office, "2027-01-17");

  await decideLeave(fixture, fixture.requestId, "cancelled");

  expect(await exportRows(fixture.office, "2027-01-24")).toEqual([
    ["14/01/2027", "Annual Leave Pay", "-7.60"],
  ]);
});
