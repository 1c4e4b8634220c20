import { jobEntity } from "../../src/entities/job";
import { ENTITIES } from "../../src/entities/registry";
import { ENTITY_DRIVERS, getItemValue, getValue } from "./entityDrivers";
import { selectItem } from "./simulation";

function getEntity(entityName) {
  return ENTITIES.find(({ name }) => name === entityName);
}

function createInput(simulation, phone, { index }) {
  const { fixtures } = simulation.office;
  return {
    ...simulation.createUniqueValues(),
    workerId: phone.workerId,
    vehicleId: fixtures.vehicleId,
    jobId: selectItem(phone.session.records.listRecords(jobEntity), index)?.id ?? fixtures.jobId,
    now: phone.getCurrentTime(),
  };
}

/** Returns the records that the phone's screens offer to change. */
function listEditableRecords({ session, workerId }) {
  return Object.entries(ENTITY_DRIVERS).flatMap(([entityName, driver]) =>
    session.records
      .listRecords(getEntity(entityName))
      .filter((record) => driver.isEditable?.(record, workerId) ?? true)
      .map((record) => ({ entity: getEntity(entityName), driver, record })),
  );
}

function selectRejectedItem({ session }, { index }) {
  const items = session.records.outboxItems.getValue().filter((item) => item.rejection);
  return selectItem(items, index);
}

/** Saves `record`, or deletes the record `entityId` when it is null. */
async function writeRecord(simulation, phone, entity, entityId, record) {
  const { records } = phone.session;
  const model = simulation.getRecordModel({ entity: entity.name, entityId });
  const item = records.outboxItems
    .getValue()
    .find((other) => other.entity === entity.name && other.entityId === entityId);
  const shownRecord = records.findRecord(entity, entityId);
  const shownValue = shownRecord ? getValue(entity.name, shownRecord) : null;
  const change = model.addChange(getValue(entity.name, record), shownValue);
  // The row shows a lock or a refused delete beside the office's values, and a save dismisses it.
  if (item?.rejection && getItemValue(item) !== shownValue) {
    model.discardChange(getItemValue(item));
  }
  await (record ? records.saveRecord(entity, record) : records.deleteRecord(entity, entityId));
  change.responsiblePhones.add(phone);
}

/** What a worker does on a paired phone. A crash leaves the step's promise unsettled. */
export const WORKER_STEPS = {
  async createRecord(simulation, phone, step) {
    const entity = getEntity(step.entityName);
    const driver = ENTITY_DRIVERS[entity.name];
    const input = { ...createInput(simulation, phone, step), isNew: true };
    const record = { ...driver.createRecord(input), ...driver.getChanges?.(input) };
    for (const { fileName } of entity.attachments?.createRequest(record).files ?? []) {
      await phone.session.attachments.addFile(fileName, simulation.office.fixtures.jpegUri);
      simulation.fileOwners.set(record.id, phone);
    }
    await writeRecord(simulation, phone, entity, record.id, record);
  },

  async editRecord(simulation, phone, step) {
    const candidates = listEditableRecords(phone).filter(({ driver }) => driver.getChanges);
    const { entity, driver, record } = selectItem(candidates, step.index) ?? {};
    if (record) {
      const changes = driver.getChanges(createInput(simulation, phone, step));
      await writeRecord(simulation, phone, entity, record.id, { ...record, ...changes });
    }
  },

  async deleteRecord(simulation, phone, step) {
    const candidates = listEditableRecords(phone).filter(({ driver, record }) =>
      driver.isDeletable?.(record),
    );
    const { entity, record } = selectItem(candidates, step.index) ?? {};
    if (record) {
      await writeRecord(simulation, phone, entity, record.id, null);
    }
  },

  /** "Keep mine" or "Send again", on a card that also shows the office's values. */
  async resendItem(simulation, phone, step) {
    const { records } = phone.session;
    const item = selectRejectedItem(phone, step);
    if (item) {
      const officeValue = getValue(item.entity, records.findOfficeRecord(item));
      const change = simulation.getRecordModel(item).addChange(getItemValue(item), officeValue);
      await records.resendItem(item);
      change.responsiblePhones.add(phone);
    }
  },

  async discardItem(simulation, phone, step) {
    const item = selectRejectedItem(phone, step);
    if (item) {
      simulation.getRecordModel(item).discardChange(getItemValue(item));
      await phone.session.records.discardItem(item);
    }
  },

  retrySync: (_simulation, phone) => phone.session.sync.retrySync(),
};
