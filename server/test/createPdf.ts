import sharp from "sharp";

// PDFium has these standard fonts built in, so rendering does not depend on installed fonts.
const BASE_FONTS = {
  sans: "Helvetica",
  sansBold: "Helvetica-Bold",
  serif: "Times-Roman",
  serifBold: "Times-Bold",
  serifItalic: "Times-Italic",
  mono: "Courier",
  monoBold: "Courier-Bold",
};

function formatColor(hexColor) {
  return [...Buffer.from(hexColor, "hex")].map((value) => (value / 255).toFixed(2)).join(" ");
}

/** `y` is the baseline's distance from the top of the page, in points. */
export function drawText(text, x, y, { font = "sans", size = 10, color = "000000" } = {}) {
  const escapedText = text.replace(/[()\\]/g, "\\$&");
  return `${formatColor(color)} rg BT /${font} ${size} Tf ${x} ${-y} Td (${escapedText}) Tj ET`;
}

export function drawLines(lines, x, y, style = {}) {
  return lines.map((line, index) => drawText(line, x, y + index * 1.5 * (style.size ?? 10), style));
}

export function drawRectangle(x, y, width, height, color) {
  return `${formatColor(color)} rg ${x} ${-y} ${width} ${-height} re f`;
}

export async function drawJpeg(jpeg, width, height) {
  const metadata = await sharp(jpeg).metadata();
  const header = `/W ${metadata.width} /H ${metadata.height} /CS /RGB /BPC 8 /F [/AHx /DCT]`;
  return `q ${width} 0 0 ${height} 0 ${-height} cm BI ${header} ID ${jpeg.toString("hex")}> EI Q`;
}

/** Builds a PDF from pages of drawing `operations`, which are A4 unless a size is given. */
export function createPdf(pages, { isEncrypted = false } = {}) {
  const fonts = Object.entries(BASE_FONTS).map(
    ([name, baseFont]) =>
      `/${name} <</Type /Font /Subtype /Type1 /BaseFont /${baseFont} /Encoding /WinAnsiEncoding>>`,
  );
  const pageReferences = pages.map((_, index) => `${4 + 2 * index} 0 R`);
  const objects = [
    "<</Type /Catalog /Pages 2 0 R>>",
    `<</Type /Pages /Count ${pages.length} /Kids [${pageReferences.join(" ")}]>>`,
    `<</Font <<${fonts.join(" ")}>>>>`,
    ...pages.flatMap(({ operations, width = 595, height = 842 }, index) => {
      const content = [`1 0 0 1 0 ${height} cm`, ...operations.flat()].join("\n");
      return [
        `<</Type /Page /Parent 2 0 R /Resources 3 0 R /MediaBox [0 0 ${width} ${height}] /Contents ${5 + 2 * index} 0 R>>`,
        `<</Length ${content.length}>>\nstream\n${content}\nendstream`,
      ];
    }),
  ];

  // The comment's null byte makes Git treat the file as binary and keep its line endings.
  let body = "%PDF-1.4\n%\0\n";
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, "0")} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const hash = `<${"ab".repeat(32)}>`;
  const encryption = `/ID [${hash} ${hash}] /Encrypt <</Filter /Standard /V 1 /R 2 /P -4 /O ${hash} /U ${hash}>>`;
  const trailer = `trailer\n<</Size ${objects.length + 1} /Root 1 0 R ${isEncrypted ? encryption : ""}>>`;
  return Buffer.from(
    `${body}${crossReferences}${trailer}\nstartxref\n${body.length}\n%%EOF\n`,
    "latin1",
  );
}
