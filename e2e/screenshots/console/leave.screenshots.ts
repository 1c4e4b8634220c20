import { openPage } from "../../console/navigation";
import { createPhoneClient } from "../../console/phoneClient";
import { test } from "../../fixtures";
import { captureConsole } from "./capture";

const WEEK = { fromDate: "2024-03-04", toDate: "2024-03-08", centihours: 3800 };
const WEDNESDAY = { fromDate: "2024-03-06", toDate: "2024-03-06", centihours: 760 };
const HALF_DAY = { fromDate: "2024-03-15", toDate: "2024-03-15", centihours: 380 };

function pushTimeOff(phone, type, period) {
  return phone.pushRecord("leaveRequest", {
    ...period,
    kind: "timeOff",
    type,
    note: "",
    status: "sent",
    requestedAt: "2024-03-01T00:00:00.000Z",
  });
}

test("overlapping leave", async ({ consolePage: page, consoleClient }) => {
  const phone = await createPhoneClient(consoleClient);
  for (const period of [WEEK, HALF_DAY]) {
    await consoleClient.PUT("/api/leave/requests/{id}/decision", {
      params: { path: { id: await pushTimeOff(phone, "annual", period) } },
      body: { status: "approved", reply: "" },
    });
  }
  await pushTimeOff(phone, "personal", WEDNESDAY);
  await pushTimeOff(phone, "personal", HALF_DAY);
  await openPage(page, "Leave");
  await page.getByText("You can’t approve both").waitFor();
  await captureConsole(page, "leave-overlap");
  await page.getByRole("button", { name: "Cancel that leave" }).first().click();
  await captureConsole(page, "leave-cancel");
});
