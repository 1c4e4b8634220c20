import { groupIntoRows, type TextFragment, type TextRow } from "../textRows";
import type { PdfPage } from "./pdfium";

const MAX_CHARACTER_COUNT = 20_000;
const RECT_BYTE_COUNT = 16;
// A multiple of the text height.
const MAX_CHARACTER_GAP = 0.5;
// Watermarks and stamps are drawn diagonally across the rows.
const MAX_SKEW_RADIANS = 0.2;

/** Converts a point in page space, where y increases upwards, to the displayed orientation. */
function toDisplayPoint(x: number, y: number, quarterTurnCount: number): { x: number; y: number } {
  const cosine = Math.round(Math.cos((quarterTurnCount * Math.PI) / 2));
  const sine = Math.round(Math.sin((quarterTurnCount * Math.PI) / 2));
  return { x: x * cosine + y * sine, y: x * sine - y * cosine };
}

function readCharacters({ pdfium, handle }: PdfPage): TextFragment[] {
  const quarterTurnCount = pdfium._FPDFPage_GetRotation(handle);
  const textPage = pdfium._FPDFText_LoadPage(handle);
  const rectPointer = pdfium.wasmExports.malloc(RECT_BYTE_COUNT);
  const characterCount = Math.min(pdfium._FPDFText_CountChars(textPage), MAX_CHARACTER_COUNT);
  const characters: TextFragment[] = [];
  for (let index = 0; index < characterCount; index++) {
    const angle = pdfium._FPDFText_GetCharAngle(textPage, index) % (Math.PI / 2);
    if (Math.min(angle, Math.PI / 2 - angle) > MAX_SKEW_RADIANS) {
      continue;
    }
    pdfium._FPDFText_GetLooseCharBox(textPage, index, rectPointer);
    const [left = 0, top = 0, right = 0, bottom = 0] = new Float32Array(
      pdfium.HEAPU8.buffer,
      rectPointer,
      4,
    );
    const start = toDisplayPoint(left, top, quarterTurnCount);
    const end = toDisplayPoint(right, bottom, quarterTurnCount);
    characters.push({
      text: String.fromCharCode(pdfium._FPDFText_GetUnicode(textPage, index)).normalize("NFKC"),
      left: Math.min(start.x, end.x),
      right: Math.max(start.x, end.x),
      centerY: (start.y + end.y) / 2,
      height: Math.abs(start.y - end.y),
      confidence: 1,
    });
  }
  pdfium._FPDFText_ClosePage(textPage);
  return characters;
}

function isContinuation(word: TextFragment, character: TextFragment): boolean {
  const tolerance = MAX_CHARACTER_GAP * word.height;
  return (
    Math.abs(character.centerY - word.centerY) < tolerance &&
    character.left >= word.left &&
    character.left - word.right < tolerance
  );
}

/** Reads by position, because a PDF may draw its labels and their values in any order. */
export function readTextLayer(page: PdfPage): TextRow[] {
  const words: TextFragment[] = [];
  let word: TextFragment | null = null;
  for (const character of readCharacters(page)) {
    if (/[\s\p{C}]/u.test(character.text)) {
      word = null;
    } else if (word && isContinuation(word, character)) {
      word.text += character.text;
      word.right = character.right;
    } else {
      word = character;
      words.push(word);
    }
  }
  return groupIntoRows(words);
}
