import { randomUUID } from "node:crypto";
import { cp } from "node:fs/promises";

import type { ContactFields } from "@utebook/domain/contactRules";
import {
  SAMPLE_HARDWARE_DOCKET,
  SAMPLE_HIRE_DOCKET,
  type SampleDocket,
} from "@utebook/domain/sampleDocuments";
import dayjs from "dayjs";

import { createDraftBill } from "../src/bills/createDraftBill";
import { approvedFieldsSchema } from "../src/bills/schemas";
import { approveBill } from "../src/bills/service";
import { getBill, toBill } from "../src/bills/store";
import { getPageFileName } from "../src/captures/files";
import { captures } from "../src/captures/tables";
import { saveContact } from "../src/contacts/service";
import type { OfficeContext } from "../src/context";
import { getStoredFilePath } from "../src/files/storedFiles";
import { getWorkerId } from "./seededIds";

interface DocketSeed {
  docket: SampleDocket;
  imageName: string;
  workerName: string;
  ageHours: number;
  isPaidByWorker?: boolean;
}

const HIRE_DOCKET = { docket: SAMPLE_HIRE_DOCKET, imageName: "hire-docket.jpg" };
const HARDWARE_DOCKET = { docket: SAMPLE_HARDWARE_DOCKET, imageName: "hardware-docket.jpg" };

const CONTACTS: ContactFields[] = [
  {
    name: "Dean Kovac",
    company: "Kororoit Equipment Hire",
    role: "Branch Manager",
    phones: ["0491 570 313", "(03) 5550 0131"],
    email: "dean@kororoithire.example",
  },
  {
    name: "Helen Zhou",
    company: "Kingsville Body Corporate",
    role: "Strata Manager",
    phones: ["(03) 5550 0142"],
    email: "helen.zhou@kingsvillebc.example",
  },
  {
    name: "Tom Whelan",
    company: "Whelan Electrical",
    role: "Electrician",
    phones: ["0491 570 737"],
    email: "",
  },
];

/** Adds a draft bill with the fields that extraction would read, and returns its id. */
async function seedDocket(context: OfficeContext, seed: DocketSeed): Promise<string> {
  const id = randomUUID();
  const capturedAt = dayjs(context.getCurrentTime()).subtract(seed.ageHours, "hour").toISOString();
  await cp(
    new URL(`../../assets/samples/${seed.imageName}`, import.meta.url),
    getStoredFilePath(context.config, getPageFileName(id, 0)),
  );
  const capture = context.database
    .insert(captures)
    .values({
      id,
      workerId: getWorkerId(context, seed.workerName),
      kind: "docket",
      mime: "image/jpeg",
      fileCount: 1,
      pageCount: 1,
      documentName: "",
      capturedAt,
      isPaidByWorker: seed.isPaidByWorker ?? false,
      jobChangeCount: 0,
      retryCount: 0,
      status: "processed",
      uploadedAt: capturedAt,
    })
    .returning()
    .get();
  createDraftBill({ ...context, getCurrentTime: () => capturedAt }, capture, seed.docket);
  return id;
}

/** Adds an approved bill, a draft that duplicates it, a draft that a worker paid for, and contacts. */
export async function seedCaptures(context: OfficeContext): Promise<void> {
  const { database } = context;
  const billId = await seedDocket(context, { ...HIRE_DOCKET, workerName: "Jo Tran", ageHours: 50 });
  const fields = approvedFieldsSchema.parse(toBill(database, getBill(database, billId)));
  approveBill(context, billId, { ...fields, terms: "endOfNextMonth" });
  await seedDocket(context, {
    ...HARDWARE_DOCKET,
    workerName: "Lee Okafor",
    ageHours: 26,
    isPaidByWorker: true,
  });
  await seedDocket(context, { ...HIRE_DOCKET, workerName: "Mia Novak", ageHours: 3 });

  const addedByWorkerId = getWorkerId(context, "Jo Tran");
  for (const contact of CONTACTS) {
    saveContact(database, {
      ...contact,
      id: randomUUID(),
      addedByWorkerId,
      addedAt: context.getCurrentTime(),
    });
  }
}
