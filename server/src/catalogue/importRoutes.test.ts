import { decodeItem, splitLines } from "@utebook/domain/catalogueShards";
import { describe, expect, it, vi } from "vitest";

import { buildTestServer, createTestOffice, OWNER_PASSWORD } from "../../test/testOffice";
import { createPairedOffice } from "../../test/testPhone";
import { createMultipartBody } from "../../test/uploads";

const JANUARY_FILE = "SKU,Description,Price,Barcode\nA,Valve,10,93123457\nB,Elbow,2,\nC,Tee,3,";
const FEBRUARY_FILE =
  "SKU,Description,Price,Barcode\nA,Valve,10,\nB,Elbow,2,\nD,Cap,4,\nE,Flue,POA,";

function uploadFile(office, content, supplierName = "Bayside") {
  const url = `/api/price-files?supplierName=${supplierName}`;
  return office.requestConsole("POST", url, createMultipartBody([content]));
}

async function previewFile(office, content, mapping = null) {
  const { id } = (await uploadFile(office, content)).json();
  const response = await office.requestConsole("POST", `/api/price-files/${id}/preview`, {
    mapping,
  });
  return { id, ...response.json() };
}

async function startImport(office, content, mappingChoice?) {
  const { id, mapping } = await previewFile(office, content, mappingChoice);
  await office.requestConsole("POST", `/api/price-files/${id}/import`, { mapping });
  return id;
}

function waitForImport(office, id) {
  return vi.waitUntil(
    async () => {
      const priceFile = (await office.requestConsole("GET", `/api/price-files/${id}`)).json();
      return priceFile.status !== "queued" && priceFile;
    },
    { timeout: 60_000 },
  );
}

async function importFile(office, content, mappingChoice?) {
  return waitForImport(office, await startImport(office, content, mappingChoice));
}

async function pullSkus(phone) {
  const { shards } = (await phone.request("GET", "/catalogue")).json();
  return shards
    .flatMap(({ lines }) => splitLines(lines).map((line) => decodeItem(line).sku))
    .sort();
}

describe("importing price files", { timeout: 90_000 }, () => {
  it("replaces the supplier's list and reports the differences", async () => {
    const { office, phone } = await createPairedOffice();
    await importFile(office, JANUARY_FILE);

    const { report } = await importFile(office, FEBRUARY_FILE);

    expect(report).toMatchObject({
      addedCount: 1,
      changedCount: 1,
      removedCount: 1,
      skippedCount: 1,
    });
    expect(await pullSkus(phone)).toEqual(["A", "B", "D"]);
  });

  it("changes nothing when an import fails", async () => {
    const { office, phone } = await createPairedOffice();
    await importFile(office, JANUARY_FILE);

    const { status } = await importFile(office, "SKU,Description,Price\nZ,Flue,POA");

    expect(status).toBe("failed");
    expect(await pullSkus(phone)).toEqual(["A", "B", "C"]);
  });

  it("remembers the mapping for the supplier's next file", async () => {
    const office = await createTestOffice();
    const noColumns = { sku: null, barcode: null, unit: null, unitsPerPrice: null };
    const columns = { ...noColumns, description: "Goods", price: "Tier 2" };
    await importFile(office, "Goods,Tier 1,Tier 2\nValve,12,11", { columns, isGstIncluded: true });

    const { items } = await previewFile(office, "Tier 2,Goods\n22,Valve");

    expect(items).toMatchObject([{ description: "Valve", unitPriceCents: 2000 }]);
  });

  it("finishes an import that a restart interrupted", async () => {
    const office = await createTestOffice();
    const id = await startImport(office, JANUARY_FILE);
    await office.close();

    const restartedOffice = await buildTestServer(office.context.config.dataDirectory);
    await restartedOffice.requestConsole("POST", "/api/session", { password: OWNER_PASSWORD });

    expect((await waitForImport(restartedOffice, id)).report.addedCount).toBe(3);
  });

  it("refuses an unreadable upload and keeps no record of it", async () => {
    const office = await createTestOffice();

    const response = await uploadFile(office, "%PDF-1.7");

    expect(response.json().fieldErrors.file).toMatch("That is a PDF");
    expect((await office.requestConsole("GET", "/api/catalogue")).json().priceLists).toEqual([]);
  });

  it("refuses to import over the items that the owner priced", async () => {
    const office = await createTestOffice();

    const response = await uploadFile(office, JANUARY_FILE, "priced by the office");

    expect(response.json().fieldErrors).toHaveProperty("supplierName");
  });
});
