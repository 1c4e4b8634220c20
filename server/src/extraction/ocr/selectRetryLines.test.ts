import { expect, it } from "vitest";

import { selectRetryLines } from "./selectRetryLines";

function createLine(text, probability) {
  return { text, estimatedCharacterCount: text.length, probabilities: [probability] };
}

function selectTexts(...lines) {
  return selectRetryLines(lines).map(({ text }) => text);
}

it("selects only the uncertain line", () => {
  expect(selectTexts(createLine("Total", 0.99), createLine("86.4", 0.8))).toEqual(["86.4"]);
});

it("selects a date even when it is certain", () => {
  expect(selectTexts(createLine("22/1/2027", 0.99))).toEqual(["22/1/2027"]);
});

it("omits the longest line when the uncertain text exceeds the limit", () => {
  expect(selectTexts(createLine("x".repeat(68), 0.8), createLine("86.4", 0.8))).toEqual(["86.4"]);
});
