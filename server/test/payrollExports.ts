import Papa from "papaparse";

/** Creates an export and returns its CSV rows as `[date, category, hours]`; none if it is refused as empty. */
export async function exportRows(office, toDate = "2027-01-17") {
  const { number, code } = (
    await office.requestConsole("POST", "/api/payroll/exports", { toDate })
  ).json();
  if (code === "nothingToExport") {
    return [];
  }
  const { body } = await office.requestConsole("GET", `/api/payroll/exports/${number}/csv`);
  const { data } = Papa.parse(body, { header: true, skipEmptyLines: true });
  return data.map((row) => [row.Date, row["Payroll category"], row.Hours]);
}
