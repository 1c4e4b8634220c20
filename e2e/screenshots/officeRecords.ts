import { requestPairingCode, requireData } from "../../dev/consoleClient";
import { scanPairingCode } from "../fixtures";

// A Monday that is always earlier than the seeded shifts.
const WORK_DATE = "2026-06-01";
const NEXT_MORNING = "2026-06-02T07:00:00+10:00";

export function addWorker(consoleClient) {
  const body = { displayName: "Riley Moss", payRateCents: 4250, weekStartsOn: 1 };
  return requireData(consoleClient.POST("/api/workers", { body }));
}

export function addJob(consoleClient, body) {
  return requireData(consoleClient.POST("/api/jobs", { body }));
}

/** Adds a new job, and a shift on it from 07:00 to 15:30 on Monday 1 June. */
export async function addOfficeShift(consoleClient, worker, jobValues, note = "") {
  const job = await addJob(consoleClient, jobValues);
  const values = {
    jobId: job.id,
    workDate: WORK_DATE,
    startTime: "07:00",
    endTime: "15:30",
    breakMinutes: 30,
    note,
    reason: "From the site diary",
  };
  const { id } = await requireData(
    consoleClient.POST("/api/shifts", { body: { ...values, workerId: worker.id } }),
  );

  async function correctShift(changes) {
    const timesheets = await requireData(
      consoleClient.GET("/api/timesheets", { params: { query: { date: WORK_DATE } } }),
    );
    const [{ receivedAt }] = timesheets.flatMap(({ shifts }) => shifts);
    const body = { ...values, receivedAt, ...changes };
    await consoleClient.PUT("/api/shifts/{id}", { params: { path: { id } }, body });
  }

  return { correctShift };
}

/** Pairs the phone as `worker` on the morning of Tuesday 2 June. */
export async function pairWorker(phonePage, consoleClient, worker) {
  await phonePage.clock.setSystemTime(NEXT_MORNING);
  await scanPairingCode(phonePage, await requestPairingCode(consoleClient, worker.displayName));
  await phonePage.getByRole("heading", { name: "Time" }).waitFor();
}
