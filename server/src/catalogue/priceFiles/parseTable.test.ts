import { writeFileSync } from "node:fs";
import path from "node:path";

import { strToU8, zipSync } from "fflate";
import { describe, expect, it } from "vitest";
import writeXlsxFile from "write-excel-file/node";

import { createTemporaryDirectory } from "../../../test/testOffice";
import { detectMapping } from "./mapping";
import { parseTable, requireItems } from "./parseTable";
import { readTable } from "./readTable";

const HEADER = "SKU,Description,Unit,Price,Barcode";
const CLEAN_FILE = `${HEADER}\n0042,Gas heater,EA,1234.50,012345000058\n`;
const HEATER = {
  sku: "0042",
  description: "Gas heater",
  barcode: "00012345000058",
  unit: "each",
  unitPriceCents: 123450,
  unitsPerPrice: 1,
};

async function parseContent(content) {
  const filePath = path.join(createTemporaryDirectory(), "prices");
  writeFileSync(filePath, content);
  const table = await readTable(filePath);
  return requireItems(parseTable(table, detectMapping(table)));
}

describe("variants of a valid price file", () => {
  it.each([
    ["semicolons", CLEAN_FILE.replaceAll(",", ";")],
    ["tabs", CLEAN_FILE.replaceAll(",", "\t")],
    ["a byte-order mark and CRLF", `\ufeff${CLEAN_FILE.replaceAll("\n", "\r\n")}`],
    ["title rows", `sep=,\nPrice list, all branches\n\n${CLEAN_FILE}`],
    ["blank rows", CLEAN_FILE.replaceAll("\n", "\n , ,,,\n")],
    [
      "other headings",
      CLEAN_FILE.replace(HEADER, "PART_NO,ItemDescription,u.o.m.,Nett Price,EAN13"),
    ],
    ["irregular white space", CLEAN_FILE.replace("Gas heater", " Gas \u00a0\u200bheater ")],
    ["a currency format", CLEAN_FILE.replace("1234.50", '"$1,234.50"')],
    ["a decimal comma", CLEAN_FILE.replace("1234.50", '"1.234,50"')],
    ["binary noise", CLEAN_FILE.replace("1234.50", "1234.4999999999998")],
    ["full-width digits", CLEAN_FILE.replace("1234.50", "１２３４.５０")],
    ["a lost leading zero", CLEAN_FILE.replace("012345000058", "12345000058")],
    ["a barcode marked as text", CLEAN_FILE.replace("012345000058", "'012345000058")],
    ["an exponent with every digit", CLEAN_FILE.replace("012345000058", "1.2345000058E+10")],
    [
      "prices with GST",
      CLEAN_FILE.replace("Price", "Price (inc. GST)").replace("1234.50", "1357.95"),
    ],
    [
      "a better price column of zeros",
      `${HEADER},Trade Price\n0042,Gas heater,EA,1234.50,012345000058,0E-2`,
    ],
    [
      "a retail price beside the cost",
      `RRP,${HEADER}\n1999,0042,Gas heater,EA,1234.50,012345000058`,
    ],
  ])("reads a file with %s", async (_name, content) => {
    expect(await parseContent(content)).toMatchObject({
      items: [HEATER],
      warnings: [],
      skippedCount: 0,
    });
  });

  it("reads the price sheet of a workbook", async () => {
    const workbook = await writeXlsxFile([
      { sheet: "Terms", data: [["Prices can change", "without notice"]] },
      {
        sheet: "Prices",
        data: [HEADER.split(","), ["0042", "Gas heater", "EA", 1234.5, 12345000058]],
      },
    ]).toBuffer();

    expect((await parseContent(workbook)).items).toEqual([HEATER]);
  });

  it.each([
    ["a Per column", "Description,Price,Per\nClip,12.50,100", 1250],
    ["the trade's C for a hundred", "Description,Price,Per\nClip,12.50,C", 1250],
    ["the price heading", "Description,Price per 100\nClip,12.50", 1250],
    ["a price finer than a cent", "Description,Price\nClip,0.0425", 425],
  ])("takes a price per 100 from %s", async (_name, content, unitPriceCents) => {
    expect((await parseContent(content)).items).toMatchObject([
      { unitPriceCents, unitsPerPrice: 100 },
    ]);
  });
});

describe("invalid rows", () => {
  it.each([
    ["A1,Flue,EA,POA,", 'Skipped: "POA" is not a price.'],
    ["A1,Flue,EA,-5,", 'Skipped: "-5" is not a price.'],
    ["A1,Flue,EA,0.00,", "Skipped: it has no price."],
    ["A1,,EA,5,", "Skipped: it has no description."],
    ["0042,Flue,EA,5,", 'Skipped: "0042" is already on row 2.'],
    ["A1,Flue,EA,1,250.00,93123457", expect.stringContaining("more cells than the header")],
  ])("skips %s and reports the reason", async (row, message) => {
    expect(await parseContent(CLEAN_FILE + row)).toMatchObject({
      items: [HEATER],
      warnings: [{ rowNumber: 3, message }],
      skippedCount: 1,
    });
  });

  it("skips a row with an ambiguous Per word and reports it", async () => {
    const { warnings } = await parseContent("Description,Price,Per\nClip,12.00,DOZ\nNail,9.00,MIL");

    expect(warnings).toEqual([
      { rowNumber: 3, message: 'Skipped: "MIL" doesn’t say how many units the price is for.' },
    ]);
  });

  it.each(["9.31E+12", "#REF!"])("reports the barcode %s and stores none", async (barcode) => {
    const { items, warnings } = await parseContent(CLEAN_FILE.replace("012345000058", barcode));

    expect(items).toEqual([{ ...HEATER, barcode: null }]);
    expect(warnings).toEqual([{ rowNumber: 2, message: expect.stringContaining(barcode) }]);
  });

  it("shortens a description without splitting an emoji", async () => {
    const description = "x".repeat(199);

    const { items } = await parseContent(CLEAN_FILE.replace("Gas heater", `${description}🔥`));

    expect(items).toEqual([{ ...HEATER, description }]);
  });

  it("keeps a placeholder barcode on at most 20 items", async () => {
    const rows = Array.from({ length: 30 }, (_, index) => `A${index},Flue,EA,5,PENDING`);

    const { items } = await parseContent([HEADER, ...rows].join("\n"));

    expect(items.filter((item) => item.barcode !== null)).toHaveLength(20);
  });
});

describe("files that cannot be read", () => {
  it.each([
    ["an empty file", "", "has no rows"],
    ["a header alone", HEADER, "has no items"],
    ["no price column", "SKU,Description\nA1,Flue", "No column is headed as the price"],
    ["an unclosed quote", `${CLEAN_FILE}A1,"Flue,EA,5,\nA2,Cowl,EA,6,`, "Row 3 has a quote mark"],
    ["another encoding", Buffer.from(`${CLEAN_FILE}A1,45° bend,EA,5,`, "latin1"), "isn’t UTF-8"],
    ["a PDF", "%PDF-1.7", "That is a PDF"],
    ["another kind of archive", zipSync({ "notes.txt": strToU8("Hello") }), "isn’t an XLSX"],
    ["a workbook that expands hugely", zipSync({ "a.xml": new Uint8Array(15e6) }), "expands past"],
    [
      "a cell far from the rest",
      zipSync({ "a.xml": strToU8('<c r="XFD1048576">') }),
      "expands past",
    ],
    [
      "a distant cell whose address is not its first attribute",
      zipSync({ "a.xml": strToU8('<x:c t="n" r="XFD1048576">') }),
      "expands past",
    ],
    [
      "a distant cell whose tag straddles two chunks",
      zipSync({ "a.xml": strToU8('<c r="XFD1048576">'.padStart(16_358)) }, { level: 0 }),
      "expands past",
    ],
  ])("names the cause for %s", async (_name, content, message) => {
    await expect(parseContent(content)).rejects.toThrow(message);
  });
});
