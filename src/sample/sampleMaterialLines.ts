import { SAMPLE_WORKER } from "@utebook/domain/sampleBusiness";
import { SAMPLE_SUPPLIERS } from "@utebook/domain/sampleCatalogue";

import type { MaterialLine } from "../entities/materials";
import { getSampleJobId, SAMPLE_WORKER_ID } from "./sampleSource";

const LINE_INTERVAL_MS = 3_600_000;
const OTHER_AUTHOR = { addedByWorkerId: "sample-other-worker", addedByName: "Jo Tran" };

function getProduct(sku: string): Partial<MaterialLine> {
  for (const { name, items } of SAMPLE_SUPPLIERS) {
    const item = items.find((candidate) => candidate.sku === sku);
    if (item) {
      return { ...item, supplierName: name };
    }
  }
  throw new Error(`sku must be in SAMPLE_SUPPLIERS, received ${sku}`);
}

export function createSampleLines(now: Date): MaterialLine[] {
  const rows: [jobNumber: string, qty: number, values: Partial<MaterialLine>][] = [
    ["J-1042", 2, getProduct("MS15")],
    ["J-1042", 3, getProduct("CT15")],
    ["J-1042", 2, { description: "Brass elbow" }],
    ["J-1042", 1, { ...getProduct("TV20"), status: "invoiced" }],
    ["J-1039", 4.5, getProduct("DWV100")],
    ["J-1039", 2, { ...getProduct("DB100"), ...OTHER_AUTHOR }],
    ["J-1036", 2, getProduct("BM35")],
    ["J-1036", 4, getProduct("FH450")],
  ];
  return rows.map(([jobNumber, qty, values], index) => ({
    id: `sample-line-${index}`,
    jobId: getSampleJobId(jobNumber),
    qty,
    description: "",
    barcode: null,
    photoId: null,
    supplierName: "",
    sku: "",
    unit: "each",
    unitPriceCents: null,
    unitsPerPrice: 1,
    isPricedByOffice: false,
    addedAt: new Date(now.getTime() - (index + 1) * LINE_INTERVAL_MS).toISOString(),
    addedByWorkerId: SAMPLE_WORKER_ID,
    addedByName: SAMPLE_WORKER.displayName,
    status: "draft",
    ...values,
  }));
}
