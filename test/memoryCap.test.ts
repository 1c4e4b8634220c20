import { randomUUID } from "node:crypto";

import sharp from "sharp";
import { afterAll, beforeAll, describe, expect, it, vi } from "vitest";

import { signInToConsole } from "../dev/consoleClient";
import { createItem } from "../server/test/syncItems";
import { createShift } from "./factories";
import { pairApiClient } from "./phoneApiClient";
import { issuePairingCode } from "./seededOffice";
import { requireServerPackage } from "./serverPackages";
import { startTestServer } from "./testServer";

const { zipSync } = requireServerPackage("fflate");

const MEGABYTE = 1024 ** 2;
const HEAP_CAP_MEGABYTES = 160;

let server;
let consoleClient;
let phoneClient;

async function uploadDocket(mime, fileContents, fields = {}) {
  const item = createItem("capture", {
    kind: "docket",
    mime,
    fileCount: 1,
    documentName: "",
    capturedAt: "2027-01-14T02:05:00.000Z",
    jobId: null,
    isPaidByWorker: false,
    jobChangeCount: 0,
    retryCount: 0,
  });
  await phoneClient.pushItems([item]);
  const files = fileContents.map((content) => ({
    fieldName: "file",
    fileName: "docket",
    mimeType: mime,
    uri: `data:${mime};base64,${content.toString("base64")}`,
  }));
  return (await phoneClient.uploadCapture({ ...fields, id: item.entityId }, files)).body;
}

/** Returns a tiny JPEG whose frame header declares 65,000 × 65,000 pixels: 12 GB decoded. */
async function createExpandingJpeg() {
  const image = sharp({ create: { width: 8, height: 8, channels: 3, background: "white" } });
  const jpeg = await image.jpeg().toBuffer();
  const frameOffset = jpeg.indexOf("ffc0", "hex");
  jpeg.writeUInt16BE(65_000, frameOffset + 5);
  jpeg.writeUInt16BE(65_000, frameOffset + 7);
  return jpeg;
}

function createWorkbook(rowsXml) {
  const sheetType = "http://schemas.openxmlformats.org/officeDocument/2006/relationships/worksheet";
  return zipSync({
    "xl/workbook.xml": Buffer.from(
      '<workbook><sheets><sheet name="Prices" sheetId="1" r:id="s1"/></sheets></workbook>',
    ),
    "xl/_rels/workbook.xml.rels": Buffer.from(
      `<Relationships><Relationship Id="s1" Type="${sheetType}" Target="s1.xml"/></Relationships>`,
    ),
    "xl/s1.xml": Buffer.from(`<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`),
  });
}

beforeAll(async () => {
  // The server's task processes inherit the cap.
  vi.stubEnv("NODE_OPTIONS", `--max-old-space-size=${HEAP_CAP_MEGABYTES}`);
  server = await startTestServer({ isSeeded: true });
  vi.unstubAllEnvs();
  consoleClient = await signInToConsole(server.consoleUrl);
  phoneClient = await pairApiClient(await issuePairingCode(consoleClient));
});

afterAll(() => server.stop());

describe(`a server with a ${HEAP_CAP_MEGABYTES} MB heap names the limit for`, () => {
  it.each([
    [
      "a workbook that expands hugely",
      () => createWorkbook(" ".repeat(170 * MEGABYTE)),
      "limit of 18 MB",
    ],
    [
      "a workbook with a distant cell",
      () => createWorkbook('<row r="1048576"><c t="n" r="XFD1048576"><v>1</v></c></row>'),
      "30 million cells",
    ],
    [
      "a workbook with a distant row",
      () => createWorkbook('<row r="2000000000"></row>'),
      "1,048,576 rows",
    ],
    ["a CSV file of line feeds", () => Buffer.alloc(20 * MEGABYTE, "\n"), "2 million lines"],
    ["a CSV file of carriage returns", () => Buffer.alloc(20 * MEGABYTE, "\r"), "2 million lines"],
    ["an oversized price file", () => Buffer.alloc(100 * MEGABYTE + 1), "limit of 100 MB"],
  ])("%s", async (_name, createContent, expectedText) => {
    const body = new FormData();
    body.append("file", new Blob([createContent()]), "prices");
    const params = { query: { supplierName: "Westgate" } };

    const { error } = await consoleClient.POST("/api/price-files", { params, body });

    expect(error.message).toContain(expectedText);
  });

  it("an image that expands hugely", async () => {
    const files = [await createExpandingJpeg()];

    expect(await uploadDocket("image/jpeg", files)).toContain("limit of 50 megapixels");
  });

  it.each([
    ["an oversized image", "image/jpeg", [10 * MEGABYTE + 1], "limit of 10 MB"],
    ["an oversized PDF", "application/pdf", [20 * MEGABYTE + 1], "limit of 20 MB"],
    ["11 pages", "image/jpeg", Array(11).fill(1), "limit of 10 files"],
  ])("%s", async (_name, mime, byteCounts, expectedText) => {
    const files = byteCounts.map((byteCount) => Buffer.alloc(byteCount));

    expect(await uploadDocket(mime, files)).toContain(expectedText);
  });

  it("an oversized upload field", async () => {
    const fields = { note: "x".repeat(MEGABYTE / 2) };

    expect(await uploadDocket("image/jpeg", [], fields)).toContain("limit of 1 KB");
  });

  it.each([
    ["an oversized sync", () => [createItem("job", "x".repeat(2 * MEGABYTE))], "limit of 2 MB"],
    ["600,000 empty items", () => Array(600_000).fill({}), "at most 500 items"],
    [
      "600,000 empty breaks",
      () => [
        createItem("shift", {
          ...createShift(),
          jobId: randomUUID(),
          breaks: Array(600_000).fill({}),
        }),
      ],
      "at most 100 breaks",
    ],
  ])("%s", async (_name, createItems, expectedText) => {
    const response = await phoneClient.pushItems(createItems());

    expect(response.body).toContain(expectedText);
  });
});
