import { describe, expect, it } from "vitest";

import { getAccountLastDigits } from "./bankAccount";
import { PERSONAL_DETAIL_RULES } from "./personalDetailRules";

function parseField(fieldName, text) {
  const rule = PERSONAL_DETAIL_RULES[fieldName];
  const value = rule.normalizeText(text);
  return rule.isValid(value) ? value : null;
}

describe("PERSONAL_DETAIL_RULES", () => {
  it.each([
    ["tfn", "123 456 782", "123456782"],
    ["tfn", "123-456-782", "123456782"],
    ["officeTfn", "81 854 402", "81854402"],
    ["officeTfn", "333 333 333", "333333333"],
    ["bsb", "063–000", "063000"],
    ["accountNumber", "0012 3456", "00123456"],
    ["postcode", "0820", "0820"],
    ["postcode", "", ""],
    ["phone", "(03) 5550-0142", "0355500142"],
    ["phone", "+61 491 570 006", "+61491570006"],
    ["superUsi", "sta0100au", "STA0100AU"],
    ["superUsi", "11 223 491 505 001", "11223491505001"],
    ["superUsi", "", ""],
  ])("accepts %s %j as %j", (fieldName, text, expected) => {
    expect(parseField(fieldName, text)).toBe(expected);
  });

  it.each([
    ["tfn", "123456789"],
    ["tfn", "1234567820"],
    ["tfn", "81854402"],
    ["tfn", "111111111"],
    ["tfn", ""],
    ["officeTfn", "81854403"],
    ["bsb", "06300"],
    ["accountNumber", "1234"],
    ["accountNumber", "1234567890"],
    ["accountName", " "],
    ["accountName", "x".repeat(33)],
    ["postcode", "820"],
    ["phone", "call me"],
    ["state", "Victoria"],
    ["superUsi", "STA0100"],
  ])("rejects %s %j", (fieldName, text) => {
    expect(parseField(fieldName, text)).toBeNull();
  });
});

it.each([
  ["12345", "45"],
  ["12345678", "5678"],
  ["123456789", "6789"],
])("masks account number %s down to %s", (accountNumber, expected) => {
  expect(getAccountLastDigits(accountNumber)).toBe(expected);
});
