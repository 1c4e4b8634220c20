import assert from "node:assert/strict";

import { DELETED } from "./entityDrivers";

function createOfficeState() {
  return { value: null, appliedValues: [], locks: new Set() };
}

/**
 * The oracle for one record. It knows only what people saved and what they had on screen when they
 * did, and shares nothing with the sync code: no change ids, cursors or positions.
 */
export class RecordModel {
  /** By value. Saving a value again, as a second delete or "Keep mine" does, raises `saveCount`. */
  changes = new Map();
  /** The part that a backup holds. */
  office = createOfficeState();
  backups = new Map();

  constructor(readonly key) {}

  /** Call it before the save, which can take effect and then crash before it is acknowledged. */
  addChange(value, replacedValue) {
    const change = this.changes.get(value) ?? {
      saveCount: 0,
      replacedValues: new Set(),
      /** The phones that told their worker that the change was saved. */
      responsiblePhones: new Set(),
      wasApplied: false,
      isDiscarded: false,
    };
    change.saveCount += 1;
    change.replacedValues.add(replacedValue);
    this.changes.set(value, change);
    return change;
  }

  discardChange(value) {
    if (this.changes.has(value)) {
      this.changes.get(value).isDiscarded = true;
    }
  }

  /** Returns `values` and everything that their authors replaced, directly or not. */
  listSupersededValues(values) {
    const supersededValues = new Set(values);
    for (const value of supersededValues) {
      this.changes.get(value)?.replacedValues.forEach((other) => supersededValues.add(other));
    }
    return supersededValues;
  }

  applyOfficeEdit(value) {
    this.addChange(value, this.office.value);
    this.setOfficeValue(value);
  }

  applyPhoneWrite(value) {
    const { key, office } = this;
    const change = this.changes.get(value);
    if (!change) {
      // After a restore, phones also return the records that the office had generated.
      const isGenerated = office.value === null && (value === null || value === DELETED);
      assert(isGenerated, `${key}: the office stored "${value}", which nobody saved`);
      return;
    }
    const applyCount = office.appliedValues.filter((other) => other === value).length;
    assert(applyCount < change.saveCount, `${key}: "${value}" was applied more than once`);
    assert(office.locks.size === 0, `${key}: "${value}" was applied to a locked record`);
    assert(
      this.isBasedOnOfficeValue(value),
      `${key}: "${value}" overwrote "${office.value}", which its author never saw`,
    );
    this.setOfficeValue(value);
  }

  /** Without this check, an office that refused everything would pass. */
  checkRejection(value, reason, otherReasons = []) {
    // Once a value has been saved twice, content no longer shows which save an author saw.
    const isAmbiguous = [...this.changes.values()].some((change) => change.saveCount > 1);
    const isJustified = {
      locked: this.office.locks.size > 0,
      // The owner confirmed a placeholder job before the job's author sent it again.
      forbidden: this.office.locks.has("confirmation"),
      conflict: isAmbiguous || !this.isBasedOnOfficeValue(value),
    };
    assert(
      isJustified[reason] || otherReasons.includes(reason),
      `${this.key}: "${value}" was rejected as ${reason} without cause`,
    );
  }

  /** A phone that lost AsyncStorage has no copy of delivered changes to give a restored office. */
  releaseAppliedChanges(phone) {
    const appliedValues = this.listValues((change) => change.wasApplied);
    for (const value of this.listSupersededValues(appliedValues)) {
      this.changes.get(value)?.responsiblePhones.delete(phone);
    }
  }

  saveBackup(name) {
    this.backups.set(name, structuredClone(this.office));
  }

  restoreBackup(name) {
    this.office = structuredClone(this.backups.get(name) ?? createOfficeState());
  }

  /** Each saved change must be at the office, shown as rejected, discarded or knowingly replaced. */
  checkFinalState(storedValue, rejectedValues) {
    const { key, office } = this;
    assert(
      (storedValue ?? DELETED) === (office.value ?? DELETED),
      `${key}: the office has "${storedValue}", expected "${office.value}"`,
    );
    const accountedValues = this.listSupersededValues([
      office.value,
      ...rejectedValues,
      ...this.listValues((change) => change.isDiscarded),
    ]);
    for (const value of this.listValues((change) => change.responsiblePhones.size > 0)) {
      assert(accountedValues.has(value), `${key}: "${value}" was lost`);
    }
  }

  private isBasedOnOfficeValue(value) {
    return this.office.value === null || this.listSupersededValues([value]).has(this.office.value);
  }

  private listValues(isSelected) {
    return [...this.changes].filter(([, change]) => isSelected(change)).map(([value]) => value);
  }

  private setOfficeValue(value) {
    this.office.value = value;
    this.office.appliedValues.push(value);
    this.changes.get(value).wasApplied = true;
  }
}
