import { readFileSync } from "node:fs";
import path from "node:path";

import { parsePairingCode } from "@utebook/domain/pairingCode";

import { requestPairingCode, requireData } from "../dev/consoleClient";
import { jobEntity } from "../src/entities/job";
import { shiftEntity } from "../src/entities/shift";
import { createShift } from "./factories";
import { requireServerPackage } from "./serverPackages";
import { startTestPhone } from "./testPhone";

const Sqlite = requireServerPackage("better-sqlite3");

export const DOCKET_JPEG = readFileSync("server/test/fixtures/docket.jpg");

export function toJpegUri(bytes) {
  return `data:image/jpeg;base64,${bytes.toString("base64")}`;
}

/** Returns a new, parsed pairing code for the seeded worker Sam Carter. */
export async function issuePairingCode(consoleClient) {
  return parsePairingCode(await requestPairingCode(consoleClient, "Sam Carter")).code;
}

/** Returns a phone that has synced once as the seeded worker Sam Carter. */
export async function pairSeededPhone(consoleClient) {
  const phone = await startTestPhone();
  await phone.pairWithComputer(await issuePairingCode(consoleClient));
  await phone.runSync();
  return phone;
}

/** Saves a shift on `workDate` and returns its id. */
export async function saveShift({ session: { records, workerId } }, workDate) {
  const shift = createShift({
    workerId,
    jobId: records.listRecords(jobEntity).find((job) => job.number === "J-1042").id,
    workDate,
    startAt: `${workDate}T00:00:00.000Z`,
    endAt: `${workDate}T04:00:00.000Z`,
    breaks: [],
  });
  await records.saveRecord(shiftEntity, shift);
  return shift.id;
}

/** Returns the first column of each row that `sql` reads from a test server's database. */
export function queryColumn(server, sql, ...parameters) {
  const connection = new Sqlite(path.join(server.dataDirectory, "utebook.sqlite"), {
    readonly: true,
  });
  try {
    return connection.prepare(sql).pluck().all(parameters);
  } finally {
    connection.close();
  }
}

export async function downloadPhoto(consoleClient, id) {
  const options = { params: { path: { id } }, parseAs: "arrayBuffer" };
  return Buffer.from(
    await requireData<ArrayBuffer>(consoleClient.GET("/api/photos/{id}", options)),
  );
}
