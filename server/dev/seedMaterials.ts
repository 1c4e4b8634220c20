import { randomUUID } from "node:crypto";
import { mkdir } from "node:fs/promises";

import { toThousandths } from "@utebook/domain/quantity";
import { SAMPLE_SUPPLIERS } from "@utebook/domain/sampleCatalogue";
import sharp from "sharp";

import type { OfficeContext } from "../src/context";
import { runInTransaction } from "../src/database/database";
import { getFilesDirectory, getStoredFilePath } from "../src/files/storedFiles";
import { requireRow } from "../src/http/errors";
import { getMaterialLineReference, upsertMaterialLine } from "../src/materials/store";
import type { MaterialLineRow } from "../src/materials/tables";
import { getPhotoFileName } from "../src/photos/store";
import { photos } from "../src/photos/tables";
import { publishEdit } from "../src/sync/recordVersions";
import { listJobShifts } from "../src/timesheets/shiftStore";
import type { ShiftRow } from "../src/timesheets/tables";
import { getJobId } from "./seededIds";
import { seedInvoice } from "./seedInvoice";

type Product = Pick<
  MaterialLineRow,
  | "barcode"
  | "photoId"
  | "description"
  | "unit"
  | "unitPriceCents"
  | "unitsPerPrice"
  | "supplierName"
  | "sku"
>;

/** Quantities by SKU, used on each job's first and last shift. */
const JOB_MATERIALS: Record<string, Record<"first" | "last", Record<string, number>>> = {
  "J-1036": { first: { BM35: 2, FH450: 4 }, last: { TR40: 2, SIL300: 1 } },
  "J-1039": { first: { DWV100: 12, DB100: 4 }, last: { DWV100: 4.5, SOL250: 1 } },
  "J-1042": { first: { TV20: 1 }, last: { "BV15-L": 3, CT15: 3, SC15: 8 } },
};

const UNPRICED_JOB_NUMBER = "J-1042";

const ELBOW_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600" fill="none">
  <rect width="800" height="600" fill="#6f7680"/>
  <path d="M290 450V300a90 90 0 0 1 90-90h170" stroke="#b98a2e" stroke-width="120"/>
  <path d="M262 450V300a118 118 0 0 1 118-118h170" stroke="#ecca76" stroke-width="18"/>
  <path d="M290 420v80M520 210h80" stroke="#96691a" stroke-width="150"/>
</svg>`;

function findProduct(sku: string): Product | undefined {
  return SAMPLE_SUPPLIERS.flatMap(({ name, items }) =>
    items.map((item) => ({ ...item, supplierName: name, photoId: null })),
  ).find((product) => product.sku === sku);
}

function seedLine(
  { database }: OfficeContext,
  shift: ShiftRow,
  product: Product,
  qty: number,
): void {
  const line: MaterialLineRow = {
    ...product,
    id: randomUUID(),
    jobId: shift.jobId,
    qtyThousandths: toThousandths(qty),
    isPricedByOffice: false,
    addedByWorkerId: shift.workerId,
    addedAt: shift.startAt,
    invoiceId: null,
  };
  upsertMaterialLine(database, line);
  publishEdit(database, getMaterialLineReference(line));
}

function seedLines(
  context: OfficeContext,
  shift: ShiftRow,
  quantities: Record<string, number>,
): void {
  for (const [sku, qty] of Object.entries(quantities)) {
    seedLine(context, shift, requireRow(findProduct(sku), "product"), qty);
  }
}

async function seedUnpricedLine(context: OfficeContext, shift: ShiftRow): Promise<void> {
  const { config, database } = context;
  const photo = { id: randomUUID(), workerId: shift.workerId, takenAt: shift.startAt };
  await mkdir(getFilesDirectory(config), { recursive: true });
  await sharp(Buffer.from(ELBOW_SVG)).toFile(getStoredFilePath(config, getPhotoFileName(photo.id)));
  database
    .insert(photos)
    .values({ ...photo, uploadedAt: shift.receivedAt })
    .run();
  const product: Product = {
    barcode: "00025582144676",
    photoId: photo.id,
    description: "Brass compression elbow",
    unit: "each",
    unitPriceCents: null,
    unitsPerPrice: 1,
    supplierName: "",
    sku: "",
  };
  seedLine(context, shift, product, 2);
}

/** Adds materials and a progress invoice to each job in `JOB_MATERIALS`. */
export async function seedMaterials(context: OfficeContext): Promise<void> {
  const { database } = context;
  for (const [jobNumber, { first, last }] of Object.entries(JOB_MATERIALS)) {
    const shifts = listJobShifts(database, getJobId(context, jobNumber));
    const lastShift = requireRow(shifts.at(-1), "shift");
    runInTransaction(database, () => {
      seedLines(context, requireRow(shifts[0], "shift"), first);
      seedInvoice(context, lastShift.jobId);
      seedLines(context, lastShift, last);
    });
    if (jobNumber === UNPRICED_JOB_NUMBER) {
      await seedUnpricedLine(context, lastShift);
    }
  }
}
