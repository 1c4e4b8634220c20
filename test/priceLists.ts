import { setTimeout as delay } from "node:timers/promises";

import { getCheckDigit } from "@utebook/domain/barcodes";

import { requireData } from "../dev/consoleClient";

const MATERIALS = ["Brass", "Copper", "PVC", "PEX", "Stainless", "Galvanised", "Chrome"];
const FITTINGS = [
  "elbow 90°",
  "tee",
  "ball valve",
  "coupling",
  "reducer",
  "union",
  "cap",
  "nipple",
  "trap",
  "flange",
  "clip",
];
const ENDS = ["male", "female", "press fit", "compression", "solvent weld"];
const POLL_INTERVAL_MS = 25;

/** Returns `itemCount` invented items, the same on every call. A quarter have no barcode. */
export function createPriceList(itemCount) {
  let seed = 1;
  function getRandomInteger(limit) {
    seed = (seed * 48_271) % 2_147_483_647;
    return seed % limit;
  }
  const pickWord = (words) => words[getRandomInteger(words.length)];

  return Array.from({ length: itemCount }, (_, index) => {
    const digits = `093${1_000 + getRandomInteger(9_000)}${String(index).padStart(6, "0")}`;
    return {
      sku: `P${100_000 + index}`,
      description: `${pickWord(MATERIALS)} ${pickWord(FITTINGS)} ${10 + getRandomInteger(140)} mm, ${pickWord(ENDS)}, series ${getRandomInteger(10_000)}`,
      barcode: index % 4 === 3 ? null : digits + getCheckDigit(digits),
      unit: "each",
      unitPriceCents: 50 + getRandomInteger(50_000),
      unitsPerPrice: 1,
    };
  });
}

export function toPriceFile(items) {
  const rows = items.map(
    (item) =>
      `${item.sku},"${item.description}",${item.unitPriceCents / 100},${item.barcode ?? ""}`,
  );
  return new File([["SKU,Description,Price,Barcode", ...rows].join("\n")], "prices.csv");
}

/** Uploads, previews and imports `file` as the console does, and returns the import's report. */
export async function importPriceFile(consoleClient, supplierName, file) {
  const body = new FormData();
  body.append("file", file);
  const { id } = await requireData(
    consoleClient.POST("/api/price-files", { params: { query: { supplierName } }, body }),
  );
  const params = { path: { id } };
  const { mapping } = await requireData(
    consoleClient.POST("/api/price-files/{id}/preview", { params, body: { mapping: null } }),
  );
  await consoleClient.POST("/api/price-files/{id}/import", { params, body: { mapping } });

  let priceFile;
  do {
    await delay(POLL_INTERVAL_MS);
    priceFile = await requireData(consoleClient.GET("/api/price-files/{id}", { params }));
  } while (priceFile.status === "queued");
  if (!priceFile.report) {
    throw new Error(`The import ended with status ${priceFile.status}: ${priceFile.errorMessage}`);
  }
  return priceFile.report;
}
