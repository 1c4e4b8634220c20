import { describe, expect, it } from "vitest";

import { createEditItem, createItem } from "../../test/syncItems";
import { createPairedOffice } from "../../test/testPhone";

const CASH_OUT = { kind: "cashOut", fromDate: null, toDate: null };

function createLeaveItem(overrides = {}) {
  return createItem("leaveRequest", {
    kind: "timeOff",
    type: "annual",
    fromDate: "2027-03-22",
    toDate: "2027-03-26",
    centihours: 3800,
    note: "",
    status: "sent",
    requestedAt: "2027-01-11T00:00:00.000Z",
    ...overrides,
  });
}

/** Returns an office whose worker has 100 hours of annual leave. */
async function createLeaveOffice() {
  const { office, worker, phone } = await createPairedOffice();
  await office.requestConsole("PATCH", "/api/leave/balances", {
    asOf: "2027-01-10",
    balances: [{ workerId: worker.id, type: "annual", centihours: 10_000 }],
  });
  return {
    office,
    phone,
    decideRequest: (item, status, reply = "") =>
      office.requestConsole("PUT", `/api/leave/requests/${item.entityId}/decision`, {
        status,
        reply,
      }),
    pullBalances: async () => (await phone.pullRecords("leaveBalances"))[0].balances,
  };
}

async function createOfficeWithRequest(overrides = {}) {
  const leaveOffice = await createLeaveOffice();
  const item = createLeaveItem(overrides);
  await leaveOffice.phone.pushItems(item);
  return { ...leaveOffice, item };
}

describe("a request from a phone", () => {
  it.each([
    ["a cash-out above the balance", { ...CASH_OUT, centihours: 10_001 }, /balance of 100 hours/],
    ["zero hours", { centihours: 0 }, /above zero/],
    ["a reversed period", { toDate: "2027-03-21" }, /can’t be before/],
    ["a period over a year", { toDate: "9999-12-31" }, /a year at most/],
    ["time off without dates", { fromDate: null }, /first and last days/],
    ["more hours than the period holds", { centihours: 12_001 }, /24 hours a day/],
  ])("is refused for %s", async (_name, overrides, expectedMessage) => {
    const { phone } = await createLeaveOffice();

    const [result] = await phone.pushItems(createLeaveItem(overrides));

    expect(result.rejection.message).toMatch(expectedMessage);
  });

  it("is undecided even when it claims to be approved", async () => {
    const { phone } = await createOfficeWithRequest({ status: "approved" });

    expect(await phone.pullRecords("leaveRequest")).toMatchObject([{ status: "sent" }]);
  });

  it("keeps its hours once the office has it", async () => {
    const { phone, item } = await createOfficeWithRequest();

    const [result] = await phone.pushItems(createEditItem(item, { centihours: 100 }));

    expect(result.change.record.centihours).toBe(3800);
  });
});

describe("a decision", () => {
  it("reduces the balance once when approval is repeated", async () => {
    const { item, decideRequest, pullBalances } = await createOfficeWithRequest();

    await decideRequest(item, "approved");
    await decideRequest(item, "approved");

    expect(await pullBalances()).toEqual([
      { type: "annual", centihours: 6200, asOf: "2027-01-15" },
    ]);
  });

  it("sends the reply and keeps the balance when declined", async () => {
    const { phone, item, decideRequest, pullBalances } = await createOfficeWithRequest();

    await decideRequest(item, "declined", "Jo is away.");

    expect(await phone.pullRecords("leaveRequest")).toMatchObject([
      { status: "declined", reply: "Jo is away." },
    ]);
    expect(await pullBalances()).toMatchObject([{ centihours: 10_000 }]);
  });

  it("restores the balance once when cancellation is repeated", async () => {
    const { item, decideRequest, pullBalances } = await createOfficeWithRequest();
    await decideRequest(item, "approved");

    await decideRequest(item, "cancelled");
    await decideRequest(item, "cancelled");

    expect(await pullBalances()).toMatchObject([{ centihours: 10_000 }]);
  });

  it("leaves an unset balance unset", async () => {
    const { item, decideRequest, pullBalances } = await createOfficeWithRequest({
      type: "personal",
    });

    await decideRequest(item, "approved");

    expect(await pullBalances()).toMatchObject([{ type: "annual" }]);
  });

  it("cannot approve a cash-out that the balance no longer covers", async () => {
    const { phone, item, decideRequest } = await createOfficeWithRequest();
    const cashOutItem = createLeaveItem({ ...CASH_OUT, centihours: 10_000 });
    await phone.pushItems(cashOutItem);
    await decideRequest(item, "approved");

    const response = await decideRequest(cashOutItem, "approved");

    expect(response.json().code).toBe("aboveBalance");
  });
});

describe("a request for a day that has approved leave", () => {
  const WEDNESDAY = { type: "personal", fromDate: "2027-03-24", toDate: "2027-03-24" };

  async function createOverlappingRequests(approvedFields, centihours) {
    const fixture = await createOfficeWithRequest(approvedFields);
    await fixture.decideRequest(fixture.item, "approved");
    const secondItem = createLeaveItem({ ...WEDNESDAY, centihours });
    await fixture.phone.pushItems(secondItem);
    return { ...fixture, secondItem };
  }

  it("is listed with that leave and the day's combined hours", async () => {
    const { office, item } = await createOverlappingRequests({}, 760);

    const response = await office.requestConsole("GET", "/api/leave/requests/undecided");

    expect(response.json()).toMatchObject([
      {
        overlappingRequests: [{ id: item.entityId }],
        overLimitDay: { date: "2027-03-24", centihours: 1520 },
      },
    ]);
  });

  it("cannot be approved when the day would be paid twice", async () => {
    const { secondItem, decideRequest } = await createOverlappingRequests({}, 760);

    const response = await decideRequest(secondItem, "approved");

    expect(response.json().message).toContain("this would pay 15.2 h for Wed 24 Mar");
  });

  it("can be approved when both are part days", async () => {
    const { secondItem, decideRequest } = await createOverlappingRequests(
      { ...WEDNESDAY, centihours: 400 },
      400,
    );

    const response = await decideRequest(secondItem, "approved");

    expect(response.json().status).toBe("approved");
  });

  it("can be approved once that leave is cancelled", async () => {
    const { item, secondItem, decideRequest } = await createOverlappingRequests({}, 760);
    await decideRequest(item, "cancelled");

    const response = await decideRequest(secondItem, "approved");

    expect(response.json().status).toBe("approved");
  });
});

describe("a withdrawal that races a decision", () => {
  it("takes effect when it arrives first", async () => {
    const { phone, item, decideRequest, pullBalances } = await createOfficeWithRequest();
    await phone.pushItems(createEditItem(item, { status: "withdrawn" }));

    const response = await decideRequest(item, "approved");

    expect(response.json().message).toBe("The worker has withdrawn this request.");
    expect(await pullBalances()).toMatchObject([{ centihours: 10_000 }]);
  });

  it("is answered with the decision when it arrives second", async () => {
    const { phone, item, decideRequest } = await createOfficeWithRequest();
    await decideRequest(item, "approved");

    const [result] = await phone.pushItems(createEditItem(item, { status: "withdrawn" }));

    expect(result).toMatchObject({ status: "locked", change: { record: { status: "approved" } } });
  });
});
