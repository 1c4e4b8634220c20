import { describe, expect, it } from "vitest";

import { createTextRows } from "../../../test/textRows";
import { parseDocket } from "./parseDocket";

function parseText(text, options) {
  return parseDocket(createTextRows(text), options);
}

describe("supplier", () => {
  it.each([
    ["TAX INVOICE\nMulga Timber\n4 Mill Rd, Orange NSW 2800", "Mulga Timber"],
    ["** Welcome to Mulga Timber **", "Mulga Timber"],
    ["# MULGA\nMulga Group Limited ABN 94 913 301 664", "Mulga Group Limited"],
    ["Mu1ga Timber", "Mulga Timber"],
    ["KJR Holdings Pty Ltd T/A Mulga Timber", "Mulga Timber"],
    ["Mulga Creek\nHardware Pty Ltd", "Mulga Creek Hardware Pty Ltd"],
    ["TAX INVOICE\n4 Mill Rd, Orange NSW 2800\nTotal  12.00", null],
  ])("reads the name in %j", (text, expectedName) => {
    expect(parseText(text).supplierName).toBe(expectedName);
  });

  it("is not the customer under 'Bill to'", () => {
    const fields = parseText(`
      Bill to                      From
      Coastline Roofing Pty Ltd    Dapto Skips
      1 Ocean Pde                  17 Tip Rd
      ABN 22 959 854 946           ABN 94 913 301 664`);

    expect(fields).toMatchObject({ supplierName: "Dapto Skips", abn: "94913301664" });
  });

  it("is never the business itself", () => {
    const ownBusiness = { name: "Coastline Roofing", abn: "22959854946" };

    const fields = parseText("COASTLINE ROOFING PTY LTD\nABN 22 959 854 946\nDapto Skip Hire", {
      ownBusiness,
    });

    expect(fields).toMatchObject({ supplierName: "Dapto Skip Hire", abn: null });
  });
});

describe("ABN", () => {
  it.each(["ABN 94 913 301 664", "A.B.N.94913301664", "NSW 2800 ABN: 94 913 3O1 664"])(
    "reads %s",
    (text) => {
      expect(parseText(text).abn).toBe("94913301664");
    },
  );

  it.each([
    ["fails the checksum", "ABN 94 913 301 665"],
    ["is a product code", "94913301664  Screws"],
    ["is the customer's", "Customer ABN: 94 913 301 664"],
  ])("ignores a number that %s", (_, text) => {
    expect(parseText(text).abn).toBeNull();
  });
});

describe("invoice number", () => {
  it.each([
    ["Invoice No: 408127", "408127"],
    ["TAX INVOICE  INV-88213", "INV-88213"],
    ["Invoice Ref: BT-5521", "BT-5521"],
    ["Ticket No: 3300912", "3300912"],
    ["Receipt # 77-30915 Reg 2", "77-30915"],
    ["Account  Invoice No.\n10442    731-448120", "731-448120"],
    ["Docket 5521\nInv No. A/204", "A/204"],
    ["Tax Invoice  04/03/2026", null],
    ["TAX INVOICE\n14 Slough Rd", null],
  ])("reads %j", (text, expectedNumber) => {
    expect(parseText(text).invoiceNumber).toBe(expectedNumber);
  });
});

describe("date", () => {
  it.each([
    "04/03/26",
    "4.3.2026",
    "2026-03-04",
    "04-Mar-26",
    "Wed 4th March, 2026",
    "March 4, 2026",
    "O4/03/202614:05",
    "Due date: 03/04/2026\nDate: 04/03/2026",
    "Return date: 03/03/2026\nDate: 04/03/2026",
    "04/03/2026\nLast payment date 20/02/2026",
    "Order date  Invoice date\n01/03/2026  04/03/2026",
  ])("reads %j as 4 March 2026", (text) => {
    expect(parseText(text).invoiceDate).toBe("2026-03-04");
  });

  it.each(["31/02/2026", "Offer ends 30/11/2026"])("is null for %s", (text) => {
    expect(parseText(text).invoiceDate).toBeNull();
  });

  it("is doubtful when it can only be month first", () => {
    expect(parseText("03/25/2026")).toMatchObject({
      invoiceDate: "2026-03-25",
      doubtfulFields: ["invoiceDate"],
    });
  });
});

describe("job number", () => {
  it.each([
    ["Order ref: J-1042", "J-1042"],
    ["Picked up for j1042 by Sam", "J-1042"],
    ["Your order  1039", "J-1039"],
    ["Job: workshop", "WORKSHOP"],
    ["Workshop broom  18.00", null],
    ["PO Box 1042", null],
    ["Order No: 1042", null],
    ["Part PJ-1042 and J-10420", null],
    ["J-1042 and J-1039", null],
  ])("reads %s as %s", (text, expectedJobNumber) => {
    expect(parseText(text, { jobNumbers: ["J-1039", "J-1042", "WORKSHOP"] }).jobNumber).toBe(
      expectedJobNumber,
    );
  });
});
