import { createShiftItem } from "./syncItems";
import { listTimesheets } from "./testOffice";
import { createPairedOffice } from "./testPhone";

/** Returns a paired office with one synced shift, and the owner's actions on that shift. */
export async function createOfficeWithShift(overrides = {}) {
  const paired = await createPairedOffice();
  const { office, job, worker, phone } = paired;
  const item = createShiftItem({ jobId: job.id, ...overrides });
  await phone.pushItems(item);
  const shiftUrl = `/api/shifts/${item.entityId}`;
  const formValues = {
    workerId: worker.id,
    jobId: job.id,
    workDate: "2027-01-11",
    startTime: "08:00",
    endTime: "16:30",
    breakMinutes: 30,
    note: "",
    reason: "Confirmed by phone",
    receivedAt: "2027-01-15T06:00:00.000Z",
  };

  return {
    ...paired,
    item,
    addShift: (changes) =>
      office.requestConsole("POST", "/api/shifts", { ...formValues, ...changes }),
    correctShift: (changes) =>
      office.requestConsole("PUT", shiftUrl, { ...formValues, ...changes }),
    voidShift: (changes?) =>
      office.requestConsole("POST", `${shiftUrl}/void`, { ...formValues, ...changes }),
    unlockShift: () =>
      office.requestConsole("POST", "/api/shifts/unlock", { shiftIds: [item.entityId] }),
    markOvertime: (timeAndAHalfCentihours, doubleTimeCentihours = 0) =>
      office.requestConsole("POST", "/api/shifts/overtime", {
        shifts: [{ id: item.entityId, timeAndAHalfCentihours, doubleTimeCentihours }],
      }),
    listHistory: async () => (await office.requestConsole("GET", `${shiftUrl}/history`)).json(),
    getTimesheet: async () => (await listTimesheets(office))[0],
  };
}
