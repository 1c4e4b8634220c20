import { formatDocketLines, SAMPLE_DOCKET } from "@utebook/domain/sampleDocuments";

/** Returns the sample docket as a text PDF, enlarged by a comment of `paddingByteCount` bytes. */
export function createSamplePdf(paddingByteCount = 0): { name: string; uri: string } {
  const textOperators = formatDocketLines(SAMPLE_DOCKET).map((line) => `(${line}) '`);
  const content = `BT /F1 20 Tf 30 TL 105 760 Td ${textOperators.join(" ")} ET`;
  const objects = [
    "<< /Type /Catalog /Pages 2 0 R >>",
    "<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
    "<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>",
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    "<< /Type /Font /Subtype /Type1 /BaseFont /Courier >>",
  ];

  let body = `%PDF-1.4\n%${" ".repeat(paddingByteCount)}\n`;
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, "0")} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return {
    name: `${SAMPLE_DOCKET.invoiceNumber}.pdf`,
    uri: `data:application/pdf;base64,${btoa(body + crossReferences + trailer)}`,
  };
}
