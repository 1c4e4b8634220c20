import { expectNoSeriousViolations } from "./axe";
import { openTab, pressButton, pressRow, test } from "./fixtures";
import { setPhoneTime } from "./screenshots/capture";

async function expectNoViolations(phonePage, readyText) {
  await phonePage.getByText(readyText).filter({ visible: true }).first().waitFor();
  await expectNoSeriousViolations(phonePage, readyText);
}

test("the main phone screens pass axe", async ({ phonePage }) => {
  test.slow();
  await setPhoneTime(phonePage, "14:00");
  await expectNoViolations(phonePage, "Pair with computer");
  await pressButton(phonePage, "Try with sample data");
  await pressButton(phonePage, "Clock on");
  await expectNoViolations(phonePage, "Start break");
  await phonePage.getByLabel("Change job").click();
  await expectNoViolations(phonePage, "Job not listed");
  await pressRow(phonePage, "Altona Bowls Club");
  await phonePage.getByLabel("Tue 12").click();
  await expectNoViolations(phonePage, "Add a shift");
  await phonePage.getByText("13:30 – 16:00").click();
  await expectNoViolations(phonePage, "Save shift");
  await phonePage.getByLabel(/^Job, /).click();
  await expectNoViolations(phonePage, "Northcote Dental");
  await phonePage.keyboard.press("Escape");
  await pressButton(phonePage, "Back");
  await pressButton(phonePage, "Back");

  await openTab(phonePage, "Jobs");
  await expectNoViolations(phonePage, "Harbour View Cafe");
  await pressRow(phonePage, "Harbour View Cafe");
  await expectNoViolations(phonePage, "Add material");
  await pressButton(phonePage, "Add material");
  await pressButton(phonePage, "Tempering valve");
  await expectNoViolations(phonePage, "Remove");
  await pressButton(phonePage, "Close");
  await pressButton(phonePage, "Back");

  await openTab(phonePage, "Capture");
  await expectNoViolations(phonePage, "Scan docket");
  await pressButton(phonePage, "Scan docket");
  await pressButton(phonePage, "Take photo");
  await expectNoViolations(phonePage, "I paid for this");
  await pressButton(phonePage, "Close");

  await openTab(phonePage, "Vehicle");
  await expectNoViolations(phonePage, "Log odometer");
  await pressButton(phonePage, "Log odometer");
  await expectNoViolations(phonePage, "Save reading");
  await pressButton(phonePage, "Back");

  await openTab(phonePage, "Me");
  await expectNoViolations(phonePage, "Request leave");
  await pressButton(phonePage, "Request leave");
  await expectNoViolations(phonePage, "Send request");
});
