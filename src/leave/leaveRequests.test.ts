import { expect, it } from "vitest";

import { toInstant } from "../../test/factories";
import { createLeaveRequest } from "../../test/profileFactories";
import { findOverlappingRequest, projectBalance, sortRequests } from "./leaveRequests";

function createLocalRequest(overrides = {}) {
  return createLeaveRequest({ syncState: "synced", rejection: null, ...overrides });
}

it("deducts only undecided requests of the balance's type", () => {
  const requests = [
    createLocalRequest(),
    createLocalRequest({ type: "personal" }),
    createLocalRequest({ status: "approved" }),
    createLocalRequest({ syncState: "rejected" }),
  ];

  expect(projectBalance({ type: "annual", centihours: 10_000 }, requests, 1000)).toEqual({
    balanceCentihours: 10_000,
    undecidedCentihours: 3800,
    remainingCentihours: 5200,
  });
});

it("orders an undecided request before a newer decided one", () => {
  const requests = [
    createLocalRequest({ status: "approved", requestedAt: toInstant("09:00") }),
    createLocalRequest(),
  ];

  expect(sortRequests(requests).map((request) => request.status)).toEqual(["sent", "approved"]);
});

it.each([
  ["approved", "2027-03-26", true],
  ["approved", "2027-03-27", false],
  ["declined", "2027-03-26", false],
])("reports overlap of %s leave with a period from %s as %s", (status, fromDate, expected) => {
  const request = findOverlappingRequest([createLocalRequest({ status })], {
    fromDate,
    toDate: "2027-03-30",
  });

  expect(request !== undefined).toBe(expected);
});
