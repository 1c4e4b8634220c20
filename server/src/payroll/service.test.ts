import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { createOfficeWithShift } from "../../test/officeShifts";
import { exportRows } from "../../test/payrollExports";
import { createEditItem } from "../../test/syncItems";
import { approveWeek } from "../../test/testOffice";

async function previewExport(office) {
  return (await office.requestConsole("GET", "/api/payroll/next-export?toDate=2027-01-17")).json();
}

async function createOfficeWithExportedShift() {
  const fixture = await createOfficeWithShift();
  await approveWeek(fixture.office);
  await exportRows(fixture.office);
  return fixture;
}

describe("exporting shifts", () => {
  it("omits unapproved hours", async () => {
    const { office } = await createOfficeWithShift();

    expect(await exportRows(office)).toEqual([]);
  });

  it("puts overtime in its own categories", async () => {
    const { office, markOvertime } = await createOfficeWithShift();
    await markOvertime(200, 50);
    await approveWeek(office);

    expect(await exportRows(office)).toEqual([
      ["11/01/2027", "Base Hourly", "5.50"],
      ["11/01/2027", "Overtime (1.5x)", "2.00"],
      ["11/01/2027", "Overtime (2x)", "0.50"],
    ]);
  });

  it("puts a late shift in the next export exactly once", async () => {
    const { office, addShift } = await createOfficeWithExportedShift();
    await addShift({ workDate: "2027-01-12" });
    await approveWeek(office);

    expect(await exportRows(office, "2027-01-24")).toEqual([["12/01/2027", "Base Hourly", "8.00"]]);
    expect(await exportRows(office, "2027-01-31")).toEqual([]);
  });

  it("defers an approved shift after the last date to the next export", async () => {
    const { office, addShift } = await createOfficeWithShift();
    await addShift({ workDate: "2027-01-12" });
    await approveWeek(office);
    await exportRows(office, "2027-01-11");

    expect(await exportRows(office)).toEqual([["12/01/2027", "Base Hourly", "8.00"]]);
  });

  it("defers a shift with overtime after the last date to the next export", async () => {
    const { office, addShift, markOvertime } = await createOfficeWithShift();
    await markOvertime(200);
    await addShift({ workDate: "2027-01-08" });
    await approveWeek(office, "2027-01-08");
    await approveWeek(office);
    await exportRows(office, "2027-01-10");

    expect(await exportRows(office)).toEqual([
      ["11/01/2027", "Base Hourly", "6.00"],
      ["11/01/2027", "Overtime (1.5x)", "2.00"],
    ]);
  });

  it("does not repeat a shift after an export with an earlier last date", async () => {
    const { office, addShift } = await createOfficeWithExportedShift();
    await addShift({ workDate: "2027-01-08" });
    await approveWeek(office, "2027-01-08");
    await exportRows(office, "2027-01-10");

    expect(await exportRows(office)).toEqual([]);
  });

  it("has no line for a shift of under a minute", async () => {
    const { office } = await createOfficeWithShift({
      endAt: "2027-01-10T21:00:30.000Z",
      breaks: [],
    });
    await approveWeek(office);

    expect(await exportRows(office)).toEqual([]);
  });

  it("previews a new shift and a correction in one total", async () => {
    const { office, addShift, correctShift } = await createOfficeWithShift();
    await addShift({ workDate: "2027-01-12" });
    await approveWeek(office);
    await exportRows(office, "2027-01-11");
    await correctShift({ endTime: "17:00" });

    expect(await previewExport(office)).toMatchObject({
      workerTotals: [{ fromDate: "2027-01-11", toDate: "2027-01-12", ordinaryCentihours: 850 }],
      corrections: [{ date: "2027-01-11", centihours: 50 }],
    });
  });

  it("previews each worker's totals and the number of unapproved shifts", async () => {
    const { office, markOvertime, addShift } = await createOfficeWithShift();
    await markOvertime(150);
    await approveWeek(office);
    await addShift({ workDate: "2027-01-12" });

    expect(await previewExport(office)).toMatchObject({
      workerTotals: [{ ordinaryCentihours: 650, overtimeCentihours: 150, leaveCentihours: 0 }],
      unapprovedShiftCount: 1,
    });
  });
});

describe("an exported shift", () => {
  it("adds nothing while it is unlocked", async () => {
    const { office, phone, item, unlockShift } = await createOfficeWithExportedShift();
    await unlockShift();
    await phone.pushItems(createEditItem(item, { breaks: [] }));

    expect(await exportRows(office)).toEqual([]);
  });

  it("adds nothing when it is approved again unchanged", async () => {
    const { office, unlockShift } = await createOfficeWithExportedShift();
    await unlockShift();
    await approveWeek(office);

    expect(await exportRows(office)).toEqual([]);
  });

  it("adds only the difference after a correction", async () => {
    const { office, correctShift } = await createOfficeWithExportedShift();
    await correctShift({ endTime: "17:00" });

    expect(await exportRows(office)).toEqual([["11/01/2027", "Base Hourly", "0.50"]]);
  });

  it("is reversed after it is voided", async () => {
    const { office, voidShift } = await createOfficeWithExportedShift();
    await voidShift();

    expect(await exportRows(office)).toEqual([["11/01/2027", "Base Hourly", "-8.00"]]);
  });

  it("moves to another date within one export", async () => {
    const { office, correctShift } = await createOfficeWithExportedShift();
    await correctShift({ workDate: "2027-01-13" });

    expect(await exportRows(office, "2027-01-12")).toEqual([
      ["11/01/2027", "Base Hourly", "-8.00"],
      ["13/01/2027", "Base Hourly", "8.00"],
    ]);
  });

  it("is paid exactly its final hours after any sequence of changes and exports", async () => {
    const { office, correctShift, unlockShift, markOvertime, getTimesheet } =
      await createOfficeWithShift();
    let exportedCentihours = 0;
    async function exportHours(toDate) {
      for (const [, , hours] of await exportRows(office, toDate)) {
        exportedCentihours += Math.round(hours * 100);
      }
    }
    const actions = {
      correct: (digit) => correctShift({ workDate: `2027-01-1${digit}`, endTime: `1${digit}:00` }),
      markOvertime: (digit) => markOvertime(digit * 25),
      unlock: unlockShift,
      approve: () => approveWeek(office),
      export: (digit) => exportHours(`2027-01-1${digit}`),
    };
    const step = fc.tuple(fc.constantFrom(...Object.keys(actions)), fc.integer({ min: 1, max: 4 }));

    await fc.assert(
      fc.asyncProperty(fc.array(step), async (steps) => {
        for (const [actionName, digit] of steps) {
          await actions[actionName](digit);
        }
        await approveWeek(office);
        await exportHours("2027-01-17");

        expect(exportedCentihours).toBe((await getTimesheet()).centihours);
      }),
      { numRuns: 25, seed: 1, endOnFailure: true },
    );
  });
});
