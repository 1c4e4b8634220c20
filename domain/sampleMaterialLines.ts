import type { PriceListItem } from "./catalogueShards";
import { SAMPLE_WORKER } from "./sampleBusiness";
import { SAMPLE_SUPPLIERS } from "./sampleCatalogue";

interface SampleProduct extends Omit<PriceListItem, "unitPriceCents"> {
  supplierName: string;
  unitPriceCents: number | null;
}

export interface SampleMaterialLine extends SampleProduct {
  jobNumber: string;
  workerName: string;
  qty: number;
  addedAt: string;
  isInvoiced: boolean;
}

const LINE_INTERVAL_MS = 3_600_000;

const UNPRICED_PRODUCT: SampleProduct = {
  supplierName: "",
  sku: "",
  description: "Brass elbow",
  barcode: null,
  unit: "each",
  unitPriceCents: null,
  unitsPerPrice: 1,
};

function getProduct(sku: string): SampleProduct {
  for (const { name, items } of SAMPLE_SUPPLIERS) {
    const item = items.find((candidate) => candidate.sku === sku);
    if (item) {
      return { ...item, supplierName: name };
    }
  }
  throw new Error(`sku must be in SAMPLE_SUPPLIERS, received ${sku}`);
}

/** Returns the sample jobs' material lines, latest first. */
export function createSampleMaterialLines(now: Date): SampleMaterialLine[] {
  const lines = [
    { jobNumber: "J-1042", qty: 2, ...getProduct("MS15") },
    { jobNumber: "J-1042", qty: 3, ...getProduct("CT15") },
    { jobNumber: "J-1042", qty: 2, ...UNPRICED_PRODUCT },
    { jobNumber: "J-1042", qty: 1, ...getProduct("TV20"), isInvoiced: true },
    { jobNumber: "J-1039", qty: 4.5, ...getProduct("DWV100") },
    { jobNumber: "J-1039", qty: 2, ...getProduct("DB100"), workerName: "Jo Tran" },
    { jobNumber: "J-1036", qty: 2, ...getProduct("BM35") },
    { jobNumber: "J-1036", qty: 4, ...getProduct("FH450") },
  ];
  return lines.map((line, index) => ({
    workerName: SAMPLE_WORKER.displayName,
    isInvoiced: false,
    addedAt: new Date(now.getTime() - (index + 1) * LINE_INTERVAL_MS).toISOString(),
    ...line,
  }));
}
