import type { DeviceServices } from "../device/services";
import { type Shift, shiftEntity } from "../entities/shift";
import { Observable } from "../storage/observable";
import { ValueStore } from "../storage/valueStore";
import type { Replica } from "../sync/replica";

/**
 * Calls `listener` with each shift that leaves the view, unless the worker deleted it or discarded
 * it after a rejection. A voided shift with an unsent edit stays in the view, as a conflict.
 */
function subscribeToVoids(replica: Replica, listener: (shift: Shift) => void): void {
  replica.lastRemoval.subscribe(() => {
    const removal = replica.lastRemoval.getValue();
    if (removal?.entity !== shiftEntity.name) {
      return;
    }
    const { entity, record } = removal;
    const isDeletedByWorker =
      replica.outbox.findItem({ entity, entityId: record.id })?.op === "delete";
    if (record.syncState !== "rejected" && !isDeletedByWorker) {
      listener(shiftEntity.schema.parse(record));
    }
  });
}

/** Keeps the last state of each shift that the office voids, until the worker acknowledges it. */
export class VoidedShiftStore {
  private constructor(
    private readonly store: ValueStore<Shift>,
    readonly shifts: Observable<Shift[]>,
  ) {}

  static async open(
    { storage, logError }: Pick<DeviceServices, "storage" | "logError">,
    replica: Replica,
  ): Promise<VoidedShiftStore> {
    const store = new ValueStore({ storage, name: "voidedShifts", schema: shiftEntity.schema });
    const storedShifts = await store.readAllValues();
    const voidedShifts = new VoidedShiftStore(store, new Observable([...storedShifts.values()]));
    subscribeToVoids(replica, (shift) => void voidedShifts.addShift(shift).catch(logError));
    // A restored backup, or Keep mine on another phone, can bring a voided shift back.
    const view = replica.getView(shiftEntity.name);
    view.subscribe(() => {
      for (const { id } of voidedShifts.shifts.getValue()) {
        if (view.getValue().has(id)) {
          voidedShifts.removeShift(id).catch(logError);
        }
      }
    });
    return voidedShifts;
  }

  async removeShift(shiftId: string): Promise<void> {
    await this.store.removeValues([shiftId]);
    this.shifts.setValue(this.listOtherShifts(shiftId));
  }

  private addShift(shift: Shift): Promise<void> {
    // Memory is updated first, so that the worker is told even if the write fails.
    this.shifts.setValue([...this.listOtherShifts(shift.id), shift]);
    return this.store.writeValues([[shift.id, shift]]);
  }

  private listOtherShifts(shiftId: string): Shift[] {
    return this.shifts.getValue().filter(({ id }) => id !== shiftId);
  }
}
