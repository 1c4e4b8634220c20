import assert from "node:assert/strict";

import { ENTITIES } from "../../src/entities/registry";
import { DELETED, getItemValue, getValue } from "./entityDrivers";

function listOutboxItems(phone) {
  return phone.session.records.outboxItems.getValue();
}

function indexById(records) {
  return Object.fromEntries(records.map((record) => [record.id, record]));
}

/** Apart from rejected changes, the phone must show exactly the records that the office holds. */
function checkAgreement(phone, officeRows) {
  const { records, sync } = phone.session;
  const pendingItems = listOutboxItems(phone).filter((item) => !item.rejection);
  const { failure } = sync.recordLoop.status.getValue();
  assert.deepEqual(
    { name: phone.name, failure, pendingItems },
    { name: phone.name, failure: null, pendingItems: [] },
  );

  const rows = officeRows.filter((row) => row.isShared || row.ownerWorkerId === phone.workerId);
  for (const entity of ENTITIES) {
    const isOfEntity = (reference) => reference.entity === entity.name;
    const shownRecords = records
      .listRecords(entity)
      .flatMap(({ syncState, rejection, ...record }) => (rejection ? [] : record));
    const recordsBehindRejections = listOutboxItems(phone)
      .filter(isOfEntity)
      .flatMap((item) => records.findOfficeRecord(item) ?? []);
    const officeRecords = rows.filter(isOfEntity).flatMap((row) => row.record ?? []);
    const label = `${phone.name} ${entity.name}`;
    assert.deepEqual(
      { [label]: indexById([...shownRecords, ...recordsBehindRejections]) },
      { [label]: indexById(officeRecords) },
    );
  }
}

function checkVoidNotices(simulation, officeRows) {
  const officeIds = new Set(officeRows.map((row) => row.record?.id));
  for (const { name, session } of simulation.phones) {
    for (const { id } of session.voidedShifts.shifts.getValue()) {
      assert(!officeIds.has(id), `${name} reports shift ${id} as voided, but the office has it`);
    }
  }
}

function checkChanges(simulation, officeRows) {
  const storedValues = new Map(
    officeRows.map((row) => [simulation.getRecordModel(row), getValue(row.entity, row.record)]),
  );
  const rejectedItems = simulation.phones.flatMap(listOutboxItems);
  for (const model of simulation.recordModels.values()) {
    const items = rejectedItems.filter((item) => simulation.getRecordModel(item) === model);
    model.checkFinalState(storedValues.get(model), items.map(getItemValue));
  }
}

/** Deleting a record deletes its files, even if a second phone then keeps the record. */
function checkFiles(simulation, officeRows) {
  for (const row of officeRows) {
    const wasDeleted = simulation.getRecordModel(row).changes.has(DELETED);
    const phone = simulation.fileOwners.get(row.entityId);
    if (phone && !wasDeleted) {
      assert(row.record.uploadedAt, `${row.entity} ${row.entityId}: the office lacks its file`);
    }
  }
}

/** Call it once the faults have stopped and every phone has synced. */
export async function checkFinalState(simulation) {
  const officeRows = await simulation.office.callServer("listRecords");
  checkChanges(simulation, officeRows);
  simulation.phones.forEach((phone) => checkAgreement(phone, officeRows));
  checkFiles(simulation, officeRows);
  checkVoidNotices(simulation, officeRows);
}
