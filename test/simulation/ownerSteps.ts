import assert from "node:assert/strict";

import { DELETED, ENTITY_DRIVERS, getValue } from "./entityDrivers";
import { selectItem } from "./simulation";

const WORK_DATE = "2027-01-11";

/** The console route that takes each entity's record with its driver's changes. */
const EDIT_ROUTES = {
  materialLine: (id) => ["PUT", `/material-lines/${id}/price`],
  cardContact: (id) => ["PUT", `/contacts/${id}`],
  odometerReading: (id) => ["PATCH", `/odometer-readings/${id}`],
  contactDetails: (id) => ["PUT", `/workers/${id}/contact-details`],
  bankAccount: (id) => ["PUT", `/workers/${id}/bank-account`],
  taxDetails: (id) => ["PUT", `/workers/${id}/tax-details`],
  superFund: (id) => ["PUT", `/workers/${id}/super-fund`],
};

/** Returns the response body, or null when the office refuses with one of `allowedCodes`. */
async function requestConsole({ office }, method, path, payload?, allowedCodes = []) {
  const request = { method, url: `/api${path}`, payload };
  const { status, body } = await office.callServer("requestConsole", request);
  if (allowedCodes.includes(body.code)) {
    return null;
  }
  assert(status < 300, `${method} ${path} returned status ${status}: ${JSON.stringify(body)}`);
  return body || {};
}

async function selectRecord({ office }, index, isCandidate) {
  const rows = await office.callServer("listRecords");
  return selectItem(
    rows.filter((row) => row.record && isCandidate(row)),
    index,
  );
}

async function selectShift(simulation, index, isCandidate) {
  const timesheets = await requestConsole(simulation, "GET", `/timesheets?date=${WORK_DATE}`);
  return selectItem(timesheets.flatMap(({ shifts }) => shifts).filter(isCandidate), index);
}

function getLocks(simulation, entity, entityId) {
  return simulation.getRecordModel({ entity, entityId }).office.locks;
}

function getLineLocks(simulation, { kind, sourceId }) {
  return getLocks(simulation, kind === "labour" ? "shift" : "materialLine", sourceId);
}

/** The office derives some fields of an edit, so the model takes the value that it stored. */
async function recordOfficeEdit(simulation, { entity, entityId }) {
  const isEdited = (row) => row.entity === entity && row.entityId === entityId;
  const row = await selectRecord(simulation, 0, isEdited);
  simulation.getRecordModel(row).applyOfficeEdit(getValue(entity, row.record));
}

/** What the owner does in the console. */
export const OWNER_STEPS = {
  async correctRecord(simulation, { index }) {
    const isEditable = ({ entity, record }) =>
      entity in EDIT_ROUTES && record.status !== "invoiced";
    const row = await selectRecord(simulation, index, isEditable);
    if (row) {
      const changes = ENTITY_DRIVERS[row.entity].getChanges(simulation.createUniqueValues());
      const payload = { ...row.record, ...changes, shouldAddToCatalogue: false };
      await requestConsole(simulation, ...EDIT_ROUTES[row.entity](row.entityId), payload);
      await recordOfficeEdit(simulation, row);
    }
  },

  async correctShift(simulation, { index }) {
    const shift = await selectShift(simulation, index, ({ isInvoiced }) => !isInvoiced);
    const hour = String(index % 24).padStart(2, "0");
    const correction = {
      ...shift,
      startTime: `${hour}:00`,
      endTime: `${hour}:30`,
      note: simulation.createUniqueValues().label,
      reason: "Wrong times",
    };
    const path = `/shifts/${shift?.id}`;
    // An unchanged time keeps its instant, which a wrong phone clock can put on another day.
    const refusalCodes = ["shiftOverlapping", "invalidInput"];
    if (shift && (await requestConsole(simulation, "PUT", path, correction, refusalCodes))) {
      await recordOfficeEdit(simulation, { entity: "shift", entityId: shift.id });
    }
  },

  async voidShift(simulation, { index }) {
    const shift = await selectShift(simulation, index, ({ isInvoiced }) => !isInvoiced);
    if (shift) {
      const payload = { receivedAt: shift.receivedAt, reason: "Not worked" };
      await requestConsole(simulation, "POST", `/shifts/${shift.id}/void`, payload);
      simulation.getRecordModel({ entity: "shift", entityId: shift.id }).applyOfficeEdit(DELETED);
      getLocks(simulation, "shift", shift.id).clear();
    }
  },

  async toggleShiftApproval(simulation, { index }) {
    const shift = await selectShift(simulation, index, ({ endAt }) => endAt !== null);
    if (shift?.isApproved) {
      await requestConsole(simulation, "POST", "/shifts/unlock", { shiftIds: [shift.id] });
      getLocks(simulation, "shift", shift.id).delete("approval");
    } else if (shift) {
      await requestConsole(simulation, "POST", "/shifts/approve", { shifts: [shift] });
      getLocks(simulation, "shift", shift.id).add("approval");
    }
  },

  async createInvoice(simulation) {
    const { jobId } = simulation.office.fixtures;
    const { labour, materials } = await requestConsole(simulation, "GET", `/jobs/${jobId}/billing`);
    const readyItems = [...labour, ...materials].filter(({ status }) => status === "ready");
    const lines = readyItems.map(({ line }) => line);
    if (lines.length > 0) {
      const buyer = { buyerName: "Harbour View Cafe", buyerAddress: "", reference: "" };
      const invoice = { ...buyer, jobId, issueDate: WORK_DATE, lines };
      await requestConsole(simulation, "POST", "/invoices", invoice);
    }
    for (const line of lines) {
      const locks = getLineLocks(simulation, line);
      assert(!locks.has("invoice"), `${line.kind} ${line.sourceId} was invoiced twice`);
      locks.add("invoice");
    }
  },

  async voidInvoice(simulation, { index }) {
    const { invoices } = await requestConsole(simulation, "GET", "/invoices");
    const invoice = selectItem(invoices, index);
    if (invoice?.voidedAt === null) {
      const { lines } = await requestConsole(simulation, "POST", `/invoices/${invoice.id}/void`);
      lines.forEach((line) => getLineLocks(simulation, line).delete("invoice"));
    }
  },

  async confirmOrMergeJob(simulation, { index, isAlternative }) {
    const row = await selectRecord(simulation, index, ({ record }) => record.isProvisional);
    if (row) {
      const path = `/jobs/${row.entityId}`;
      const targetJobId = simulation.office.fixtures.jobId;
      await (isAlternative
        ? requestConsole(simulation, "POST", `${path}/merge`, { targetJobId })
        : requestConsole(simulation, "PATCH", path, {}));
      getLocks(simulation, "job", row.entityId).add("confirmation");
    }
  },

  async decideLeave(simulation, { index, isAlternative }) {
    const isUndecided = ({ entity, record }) =>
      entity === "leaveRequest" && record.status === "sent";
    const row = await selectRecord(simulation, index, isUndecided);
    if (row) {
      const decision = { status: isAlternative ? "declined" : "approved", reply: "" };
      const path = `/leave/requests/${row.entityId}/decision`;
      if (await requestConsole(simulation, "PUT", path, decision, ["leaveOverlapping"])) {
        getLocks(simulation, "leaveRequest", row.entityId).add("decision");
      }
    }
  },

  suggestTrips: ({ office }) => office.callServer("suggestTrips"),

  revokePhone(simulation, { phoneIndex }) {
    const path = `/phones/${simulation.phones[phoneIndex].pairingId}`;
    return requestConsole(simulation, "DELETE", path, undefined, ["notFound"]);
  },
};
