import { createCapture } from "../../src/entities/captures";
import { createJob } from "../../src/entities/job";
import { createShift } from "../factories";
import { createBankAccount, createLeaveRequest, createTaxDetails } from "../profileFactories";
import { createReading, createTrip } from "../vehicleFactories";

export const DELETED = "deleted";

const HOUR_MS = 3_600_000;
const VALID_TFNS = ["876543210", "123456782"];

/**
 * How the simulation writes each entity that a phone can write.
 *
 * - `createRecord` returns a new record, and `getChanges` the fields that every save sets. Those
 *   hold the save's `serialNumber` or a new id, so the model can tell saves apart by content.
 * - `valueFields` are the fields that must reach the office unchanged.
 * - `isGenerated` is true for a record that the office derived, which is nobody's saved change.
 * - `rejectionReasons` are the refusals, besides a conflict or a lock, that the steps can cause.
 */
export const ENTITY_DRIVERS = {
  job: {
    valueFields: ["customerName"],
    isGenerated: (job) => !job.customerName.startsWith("#"),
    isEditable: (job, workerId) => job.isProvisional && job.createdByWorkerId === workerId,
    createRecord: ({ id, workerId }) =>
      createJob({ id, siteSuburb: "Altona", isProvisional: true, createdByWorkerId: workerId }),
    getChanges: ({ label }) => ({ customerName: label }),
  },
  shift: {
    valueFields: ["note", "startAt", "endAt"],
    isDeletable: () => true,
    isEditable: (shift) => !shift.locked,
    // Clocking off after the phone's clock has jumped causes these.
    rejectionReasons: ["endNotAfterStart", "shiftTooLong"],
    createRecord: ({ id, workerId, jobId, now }) =>
      createShift({ id, workerId, jobId, startAt: now, breaks: [] }),
    getChanges: ({ label, serialNumber, now }) =>
      serialNumber % 4 === 0
        ? { note: label, state: "running", endAt: null }
        : {
            note: label,
            state: "completed",
            endAt: new Date(Date.parse(now) + HOUR_MS).toISOString(),
          },
  },
  photo: {
    valueFields: ["takenAt"],
    isDeletable: () => true,
    createRecord: ({ id, now }) => ({ id, takenAt: now, uploadedAt: null }),
  },
  materialLine: {
    valueFields: ["qty"],
    isDeletable: () => true,
    isEditable: (line, workerId) => line.status === "draft" && line.addedByWorkerId === workerId,
    createRecord: ({ id, workerId, jobId, now }) => ({
      id,
      jobId,
      barcode: null,
      photoId: null,
      description: "Ball valve 15 mm",
      unit: "each",
      unitPriceCents: 1450,
      unitsPerPrice: 1,
      supplierName: "",
      sku: "",
      addedAt: now,
      isPricedByOffice: false,
      addedByWorkerId: workerId,
      addedByName: "",
      status: "draft",
    }),
    getChanges: ({ serialNumber }) => ({ qty: serialNumber }),
  },
  capture: {
    valueFields: ["jobChangeCount"],
    isDeletable: () => true,
    createRecord: ({ id, now }) => createCapture({ id, kind: "docket", capturedAt: now }),
    getChanges: ({ serialNumber, jobId }) => ({ jobId, jobChangeCount: serialNumber }),
  },
  cardContact: {
    valueFields: ["name"],
    createRecord: ({ id }) => ({ id, company: "", role: "", phones: ["0491570006"], email: "" }),
    getChanges: ({ label }) => ({ name: label }),
  },
  odometerReading: {
    valueFields: ["km", "note"],
    isDeletable: () => true,
    isEditable: (reading, workerId) => reading.workerId === workerId,
    createRecord: ({ id, workerId, vehicleId, now }) =>
      createReading({ id, workerId, vehicleId, at: now }),
    getChanges: ({ serialNumber, label }) => ({ km: serialNumber, note: label }),
  },
  trip: {
    valueFields: ["purpose", "decision"],
    isGenerated: (trip) => trip.decision === "pending",
    isDeletable: (trip) => trip.legIndex === null,
    createRecord: ({ id, workerId, vehicleId }) =>
      createTrip({
        id,
        workerId,
        vehicleId,
        legIndex: null,
        fromLocationId: null,
        toLocationId: null,
      }),
    getChanges: ({ label }) => ({ purpose: label, decision: "business", km: 12 }),
  },
  contactDetails: {
    valueFields: ["addressLine1"],
    createRecord: ({ workerId, now }) => ({
      id: workerId,
      updatedAt: now,
      phone: "",
      addressLine2: "",
      suburb: "",
      state: "",
      postcode: "",
    }),
    getChanges: ({ label }) => ({ addressLine1: label }),
  },
  // The office derives `lastDigits` from the whole number, so a match shows that the secret arrived.
  bankAccount: {
    valueFields: ["accountName", "lastDigits"],
    rejectionReasons: ["numberRequired"],
    createRecord: ({ workerId }) => createBankAccount({ id: workerId }),
    getChanges({ id, label, serialNumber }) {
      const accountNumber = String(serialNumber).padStart(9, "7");
      return {
        accountName: label,
        numberId: id,
        accountNumber,
        lastDigits: accountNumber.slice(-4),
      };
    },
  },
  taxDetails: {
    valueFields: ["numberId", "lastDigits"],
    rejectionReasons: ["numberRequired"],
    createRecord: ({ workerId }) => createTaxDetails({ id: workerId }),
    getChanges({ id, serialNumber }) {
      const tfn = VALID_TFNS[serialNumber % VALID_TFNS.length];
      return { numberId: id, tfn, lastDigits: tfn.slice(-3) };
    },
  },
  superFund: {
    valueFields: ["superMemberNo"],
    createRecord: ({ workerId, now }) => ({ id: workerId, updatedAt: now, superUsi: "STA0100AU" }),
    getChanges: ({ serialNumber }) => ({ superMemberNo: String(serialNumber) }),
  },
  leaveRequest: {
    valueFields: ["note", "isWithdrawn"],
    isEditable: (request) => request.status === "sent",
    // A withdrawal locks the request against the worker's other phone.
    rejectionReasons: ["locked"],
    createRecord: ({ id, workerId, label }) => createLeaveRequest({ id, workerId, note: label }),
    getChanges: ({ isNew }) => ({ status: isNew ? "sent" : "withdrawn" }),
  },
};

/** Returns the text by which the model knows a record's content, or null if it is not modelled. */
export function getValue(entityName, record) {
  if (!record) {
    return DELETED;
  }
  const driver = ENTITY_DRIVERS[entityName];
  if (!driver || driver.isGenerated?.(record)) {
    return null;
  }
  // Every other status of a leave request is the office's decision.
  const fields = { ...record, isWithdrawn: record.status === "withdrawn" };
  return driver.valueFields.map((fieldName) => fields[fieldName]).join(" ");
}

export function getItemValue({ entity, op, payload }) {
  return op === "delete" ? DELETED : getValue(entity, payload);
}
