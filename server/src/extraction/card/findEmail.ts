import { z } from "zod";

const LABEL_PATTERN = /(?<=^| )E\.(?=[a-z])/;
const EMAIL_PATTERN = /[\w.+'-]+@[a-z\d-]+(?:\.[a-z\d-]+)+/i;

export function findEmail(lines: readonly string[]): string | null {
  const candidates = lines.flatMap((line) => {
    const text = line
      .replace(LABEL_PATTERN, "")
      // OCR inserts spaces around punctuation.
      .replace(/ ?@ ?/, "@")
      .replace(/ ?[.,] ?(?=(?:com|net|org|gov|edu|au)\b)/gi, ".")
      .replace(/(?<=[a-z]{2})(?<!mail) ?\. ?(?=\w+@)/i, ".");
    return EMAIL_PATTERN.exec(text)?.[0].toLowerCase() ?? [];
  });
  return candidates.find((candidate) => z.email().safeParse(candidate).success) ?? null;
}
