import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { fileURLToPath } from "node:url";

import sharp from "sharp";
import { describe, expect, it, onTestFinished } from "vitest";

import { createPdf, drawJpeg, drawText } from "../../test/createPdf";
import labels from "../../test/fixtures/labels.json";
import { extractCard, extractDocket, renderPdfPages } from "./extract";

function getFixturePath(fileName) {
  return fileURLToPath(new URL(`../../test/fixtures/${fileName}`, import.meta.url));
}

async function writeTemporaryFile(content) {
  const directory = await mkdtemp(path.join(tmpdir(), "utebook-extraction-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, "document");
  await writeFile(filePath, content);
  return filePath;
}

describe("extractDocket", () => {
  it.each(Object.keys(labels))("reads every field of %s", async (fileName) => {
    const { value } = await extractDocket([getFixturePath(fileName)]);

    expect(value).toMatchObject(labels[fileName]);
  });

  it("takes the supplier from the first page and the total from the last", async () => {
    const filePath = await writeTemporaryFile(
      createPdf([
        { operations: [drawText("Mulga Timber", 40, 60)] },
        { operations: [drawText("Total $86.40", 40, 60)] },
      ]),
    );

    const { value } = await extractDocket([filePath]);

    expect(value).toMatchObject({ supplierName: "Mulga Timber", totalCents: 8640 });
  });

  it("reads a scanned PDF by OCR", async () => {
    const size = { width: 300, height: 60 };
    const textPath = await writeTemporaryFile(
      createPdf([{ ...size, operations: [drawText("Total $86.40", 40, 30)] }]),
    );
    const [scan] = (await renderPdfPages(textPath)).value;
    const scanPath = await writeTemporaryFile(
      createPdf([{ ...size, operations: [await drawJpeg(scan, size.width, size.height)] }]),
    );

    const { value } = await extractDocket([scanPath]);

    expect(value.totalCents).toBe(8640);
  });

  it("succeeds with null fields for a photo with no text", async () => {
    const photo = await sharp({
      create: { width: 100, height: 800, channels: 3, background: "gray" },
    })
      .jpeg()
      .toBuffer();

    const outcome = await extractDocket([await writeTemporaryFile(photo)]);

    expect(outcome).toMatchObject({
      status: "succeeded",
      value: { supplierName: null, totalCents: null },
    });
  });

  it.each([
    [
      "an encrypted PDF",
      "passwordRequired",
      createPdf([{ operations: [] }], { isEncrypted: true }),
    ],
    ["a PDF that is only a header", "damagedPdf", "%PDF-1.4\n"],
    ["an empty file", "damagedImage", ""],
  ])("fails for %s with %s", async (_, expectedCode, content) => {
    const outcome = await extractDocket([await writeTemporaryFile(content)]);

    expect(outcome).toMatchObject({ status: "failed", code: expectedCode });
  });

  it("fails for a truncated photo", async () => {
    const photo = await readFile(getFixturePath("docket.jpg"));

    const outcome = await extractDocket([await writeTemporaryFile(photo.subarray(0, 2_000))]);

    expect(outcome.message).toBe("The photo couldn’t be opened. Take it again.");
  });
});

describe("extractCard", () => {
  it("reads light text on a dark card that is upside down", async () => {
    const { value } = await extractCard(getFixturePath("cardUpsideDown.jpg"));

    expect(value).toEqual({
      name: "Declan O'Rourke",
      company: "TALLOWOOD",
      role: "Principal Architect",
      phones: ["0491 570 313"],
      email: "dorourke@tallowood.example",
    });
  });
});

describe("renderPdfPages", () => {
  it("renders only the first 10 pages", async () => {
    const filePath = await writeTemporaryFile(
      createPdf(Array(12).fill({ width: 50, operations: [] })),
    );

    expect((await renderPdfPages(filePath)).value).toHaveLength(10);
  });

  it("renders a very large page at 1600 pixels", async () => {
    const filePath = await writeTemporaryFile(
      createPdf([{ width: 200_000, height: 100_000, operations: [] }]),
    );

    const [page] = (await renderPdfPages(filePath)).value;

    expect(await sharp(page).metadata()).toMatchObject({
      format: "jpeg",
      width: 1600,
      height: 800,
    });
  });
});
