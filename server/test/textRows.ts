/** Converts monospaced `lines` to rows. Two or more spaces separate cells, and "# " marks a heading. */
export function createTextRows(...lines) {
  return lines
    .flatMap((line) => line.split("\n"))
    .filter((line) => line.trim() !== "")
    .map((line) =>
      [...line.matchAll(/\S+(?: \S+)*/g)].map(({ 0: cellText, index }) => ({
        text: cellText.replace(/^# /, ""),
        left: index,
        right: index + cellText.length,
        height: cellText.startsWith("# ") ? 4 : 2,
        confidence: 1,
      })),
    );
}
