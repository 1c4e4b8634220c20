import { describe, expect, it } from "vitest";

import { createTextRows } from "../../../test/textRows";
import { parseCard } from "./parseCard";

function parseLines(...lines) {
  return parseCard(createTextRows(...lines));
}

describe("name", () => {
  it.each([
    ["SARAH O'NEILL", "Sarah O'Neill"],
    ["JO MCDONALD", "Jo McDonald"],
    ["Wei Ling Tan BEng CPEng", "Wei Ling Tan"],
    ["Anna van der Berg", "Anna van der Berg"],
    ["Call Tony 0491 571 266", "Tony"],
    ["Mick Dwyer 0491 571 266", "Mick Dwyer"],
  ])("reads %s", (line, expectedName) => {
    expect(parseLines("# Northside Roofing", line).name).toBe(expectedName);
  });

  it("is distinguished from the company by the email address", () => {
    expect(parseLines("# Silver Gum", "Mick Dwyer", "mick@silvergum.example")).toMatchObject({
      name: "Mick Dwyer",
      company: "Silver Gum",
    });
  });

  it("is separated from a role on the same line", () => {
    expect(parseLines("Mick Dwyer | Director")).toMatchObject({
      name: "Mick Dwyer",
      role: "Director",
    });
  });

  it("is the line above the mobile number, not a listed service", () => {
    expect(parseLines("Blocked Drains", "Mick Dwyer", "0491 571 266").name).toBe("Mick Dwyer");
  });

  it("is not the name of a shared mailbox", () => {
    expect(parseLines("Aisha Khan", "Accounts", "accounts@mulga.example").name).toBe("Aisha Khan");
  });

  it("is not a slogan", () => {
    expect(parseLines("# Redgum Skip Bins", "Free Quotes", "Fully Insured").name).toBeNull();
  });

  it("is null on a card that names only a company", () => {
    expect(parseLines("# Mulga Timber", "1300 975 707")).toMatchObject({
      name: null,
      company: "Mulga Timber",
    });
  });
});

it("joins a company name that wraps", () => {
  expect(parseLines("# TRUE LINE", "FENCING & GATES", "Mick Dwyer", "Owner").company).toBe(
    "TRUE LINE FENCING & GATES",
  );
});

describe("phones", () => {
  it.each([
    ["M+61 491 570 006", ["0491 570 006"]],
    ["P 07 5550 4411  M 0491 570 006", ["0491 570 006", "(07) 5550 4411"]],
    ["0491 570 006  1300 975 707", ["0491 570 006", "1300 975 707"]],
    ["T +61 8 5550 2210 F +61 8 5550 2211", ["(08) 5550 2210"]],
    ["Ph: 5550 2210", ["5550 2210"]],
    ["ABN 94 913 301 664 Lic. No. 284411C", []],
  ])("reads %s", (line, expectedPhones) => {
    expect(parseLines(line).phones).toEqual(expectedPhones);
  });
});

it("removes the label from an email address", () => {
  expect(parseLines("E.kylie@example.com").email).toBe("kylie@example.com");
});

it("removes the spaces that OCR inserts in an email address", () => {
  expect(parseLines("E: Sarah.M @ example. com").email).toBe("sarah.m@example.com");
});
