import { describe, expect, it } from "vitest";

import { EMPTY_CONTACT, findContactIssues } from "./contactRules";

function listInvalidPaths(fields) {
  return findContactIssues({ ...EMPTY_CONTACT, ...fields }).map(({ path }) => path.join("."));
}

describe("findContactIssues", () => {
  it("requires a name or a company", () => {
    expect(listInvalidPaths({})).toEqual(["name"]);
  });

  it("accepts a company alone", () => {
    expect(listInvalidPaths({ company: "Westgate Builders" })).toEqual([]);
  });

  it("identifies an invalid phone number by its index", () => {
    const phones = ["13 12 34", "call me", "+61 (3) 5550-0142", "------"];

    expect(listInvalidPaths({ name: "Priya", phones })).toEqual(["phones.1", "phones.3"]);
  });

  it("refuses an email address without a domain", () => {
    expect(listInvalidPaths({ name: "Priya", email: "priya@westgate" })).toEqual(["email"]);
  });
});
