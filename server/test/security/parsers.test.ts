import { normalizeBarcode } from "@utebook/domain/barcodes";
import { formatLeaveCentihours, parseLeaveHours } from "@utebook/domain/leave";
import { addDays } from "@utebook/domain/localDate";
import { formatCents, parseDollars } from "@utebook/domain/money";
import { formatQuantity, parseQuantity } from "@utebook/domain/quantity";
import dayjs from "dayjs";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { listAmounts } from "../../src/extraction/docket/listAmounts";
import { listDates } from "../../src/extraction/docket/listDates";
import { localDateSchema } from "../../src/http/schemas";
import { createPairedOffice } from "../testPhone";
import { createTextRows } from "../textRows";

const OPTIONS = { seed: 1, numRuns: 500 };

/** Returns text made of numbers and `tokens`, which a parser matches far more often than random text. */
function createTextArbitrary(...tokens) {
  const numberArbitrary = fc.oneof(fc.nat(40), fc.nat()).map(String);
  return fc.string({ unit: fc.oneof(numberArbitrary, fc.constantFrom(...tokens)) });
}

describe("amounts", () => {
  const textArbitrary = createTextArbitrary("$", ",", ".", "-", " ", "e", "O");

  it.each([
    ["dollars", formatCents, parseDollars, fc.nat()],
    ["leave hours", formatLeaveCentihours, parseLeaveHours, fc.nat(999_999)],
    [
      "quantity",
      formatQuantity,
      parseQuantity,
      fc.integer({ min: 1, max: 99_999_000 }).map((thousandths) => thousandths / 1000),
    ],
  ])("reads back any formatted %s", (_name, formatValue, parseText, valueArbitrary) => {
    const property = fc.property(valueArbitrary, (value) => {
      expect(parseText(formatValue(value))).toBe(value);
    });

    fc.assert(property, OPTIONS);
  });

  it("reads any typed text as whole cents or as nothing", () => {
    const property = fc.property(textArbitrary, (text) => {
      expect(parseDollars(text) ?? 0).toSatisfy(Number.isSafeInteger);
    });

    fc.assert(property, OPTIONS);
  });

  it("finds only whole cents in any docket text", () => {
    const property = fc.property(textArbitrary, (text) =>
      listAmounts(createTextRows(text)).every(({ cents }) => Number.isSafeInteger(cents)),
    );

    fc.assert(property, OPTIONS);
  });
});

describe("docket dates", () => {
  it.each(["DD/MM/YYYY", "D.M.YY", "YYYY-MM-DD", "D MMMM YYYY", "DD-MMM-YY", "MMM D, YYYY"])(
    "reads back any date printed as %s",
    (format) => {
      const dateArbitrary = fc.nat(36_524).map((dayCount) => addDays("2000-01-01", dayCount));
      const property = fc.property(dateArbitrary, (date) => {
        expect(listDates(dayjs(date).format(format))).toMatchObject([{ date }]);
      });

      fc.assert(property, OPTIONS);
    },
  );

  it("finds only calendar dates in any three numbers", () => {
    const property = fc.property(fc.tuple(fc.nat(40), fc.nat(40), fc.nat(99)), (numbers) =>
      listDates(numbers.join("/")).every(({ date }) => localDateSchema.safeParse(date).success),
    );

    fc.assert(property, OPTIONS);
  });
});

it("normalises any barcode to text without the catalogue's separators", () => {
  const textArbitrary = createTextArbitrary("\t", "\n", "\r", "\u001d", "]C1", "(01)", "a");
  const property = fc.property(textArbitrary, (text) => {
    expect(normalizeBarcode(text) ?? "").not.toMatch(/[\t\n]/);
  });

  fc.assert(property, OPTIONS);
});

it("answers any cursor with a page or a refusal", async () => {
  const { phone } = await createPairedOffice();
  const { position } = await phone.pullChanges();
  const urlArbitrary = fc.constantFrom(
    "/sync/pull?cursor=",
    "/sync/pull?position=",
    `/sync/pull?position=${position}`,
    "/catalogue?since=",
    "/catalogue?target=",
    "/catalogue?shardIndex=",
  );
  const textArbitrary = createTextArbitrary("-", ".", "e", ":", "'", "\0", "Infinity");
  const property = fc.asyncProperty(urlArbitrary, textArbitrary, async (url, text) => {
    const { statusCode } = await phone.request("GET", url + encodeURIComponent(text));
    expect(statusCode).toBeOneOf([200, 400, 409]);
  });

  await fc.assert(property, { ...OPTIONS, numRuns: 200 });
});
