import { gunzipSync } from "node:zlib";

import { splitLines } from "@utebook/domain/catalogueShards";
import { describe, expect, it } from "vitest";

import { seedCatalogue } from "../../dev/seedCatalogue";
import { createPairedOffice } from "../../test/testPhone";
import { addManualCatalogueItem } from "./manualItems";
import { deleteUnusedShards } from "./stageList";
import { catalogueShards } from "./tables";

const ELBOW = {
  barcode: "025582144676",
  description: "Brass\telbow",
  unit: "each",
  unitPriceCents: 450,
  unitsPerPrice: 1,
};
const ELBOW_LINE = "3\t025582144676\tBrass elbow\t00025582144676\teach\t450\t1";

async function createSeededOffice() {
  const { office, phone } = await createPairedOffice();
  seedCatalogue(office.context);
  const [{ revision }] = await phone.pullRecords("catalogue");
  return { office, phone, revision };
}

async function pullCatalogue(phone, query = "") {
  const { isSnapshot, shards } = (await phone.request("GET", `/catalogue?${query}`)).json();
  return { isSnapshot, lines: shards.flatMap((shard) => splitLines(shard.lines)) };
}

describe("GET /catalogue", () => {
  it("sends only the items that changed after the phone's revision", async () => {
    const { office, phone, revision } = await createSeededOffice();

    addManualCatalogueItem(office.context, ELBOW);

    expect(await pullCatalogue(phone, `since=${revision}`)).toEqual({
      isSnapshot: false,
      lines: [ELBOW_LINE],
    });
  });

  it("sends a snapshot when the phone has part of a revision that a restore lost", async () => {
    const { phone, revision } = await createSeededOffice();

    const page = await pullCatalogue(phone, `since=${revision}&target=lost`);

    expect(page.isSnapshot).toBe(true);
  });

  it("answers a repeated request with the change made since the first", async () => {
    const { office, phone } = await createSeededOffice();
    await pullCatalogue(phone);

    addManualCatalogueItem(office.context, ELBOW);

    expect((await pullCatalogue(phone)).lines).toContain(ELBOW_LINE);
  });

  it("labels even an empty page as gzip for a phone that accepts it", async () => {
    const { phone, revision } = await createSeededOffice();

    const response = await phone.request("GET", `/catalogue?since=${revision}`, undefined, {
      "accept-encoding": "gzip",
    });

    expect(response.headers["content-encoding"]).toBe("gzip");
    expect(JSON.parse(gunzipSync(response.rawPayload))).toMatchObject({ revision, shards: [] });
  });

  it("keeps one manual item per barcode", async () => {
    const { office, phone } = await createSeededOffice();
    addManualCatalogueItem(office.context, { ...ELBOW, description: "Elbow", unitPriceCents: 1 });

    addManualCatalogueItem(office.context, ELBOW);

    const { lines } = await pullCatalogue(phone);
    expect(lines.filter((line) => line.includes(ELBOW.barcode))).toEqual([ELBOW_LINE]);
  });

  it("keeps manual items when suppliers are imported again", async () => {
    const { office, phone } = await createSeededOffice();
    addManualCatalogueItem(office.context, ELBOW);

    seedCatalogue(office.context);
    deleteUnusedShards(office.context.database);

    expect((await pullCatalogue(phone)).lines).toContain(ELBOW_LINE);
  });

  it("deletes the shards of replaced lists", async () => {
    const { office } = await createSeededOffice();

    seedCatalogue(office.context);
    deleteUnusedShards(office.context.database);

    expect(await office.context.database.$count(catalogueShards)).toBe(2 * 256);
  });

  it("sends a snapshot without a removed supplier's items", async () => {
    const { office, phone, revision } = await createSeededOffice();
    const { priceLists } = (await office.requestConsole("GET", "/api/catalogue")).json();

    await office.requestConsole("DELETE", `/api/price-files/${priceLists[0].importId}`);

    const { lines, isSnapshot } = await pullCatalogue(phone, `since=${revision}`);
    expect(isSnapshot).toBe(true);
    expect(lines).toHaveLength(priceLists[1].itemCount);
  });
});
