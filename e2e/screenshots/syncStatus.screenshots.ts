import { requireData } from "../../dev/consoleClient";
import { PROXY_PATH_PREFIX } from "../../dev/proxyProtocol";
import { FORMAT_VERSION } from "../../src/storage/formatVersion";
import { callPreviewControl, pairPhone, pressButton, pressRow, test } from "../fixtures";
import { capturePhone } from "./capture";
import { addOfficeShift, addWorker, pairWorker } from "./officeRecords";

async function revokePhone(phonePage, consoleClient) {
  const [{ id }] = await requireData(consoleClient.GET("/api/phones"));
  await consoleClient.DELETE("/api/phones/{id}", { params: { path: { id } } });
  await callPreviewControl(phonePage, "enterForeground");
  await phonePage.getByText("This phone is no longer paired").waitFor();
}

/** Runs in the page, whose files are in IndexedDB. */
function writeFormatVersion(version) {
  return new Promise((resolve) => {
    indexedDB.open("files").onsuccess = ({ target }) => {
      const transaction = target.result.transaction("values", "readwrite");
      transaction.objectStore("values").put(String(version), "format-version");
      transaction.oncomplete = () => resolve();
    };
  });
}

test("data from a newer Utebook", async ({ phonePage }) => {
  await phonePage.getByRole("heading", { name: "Utebook" }).waitFor();
  await phonePage.evaluate(writeFormatVersion, FORMAT_VERSION + 1);
  await phonePage.reload();
  await phonePage.getByText("Update Utebook").waitFor();
  await capturePhone(phonePage, "update-required");
});

test("a revoked phone with no unsent work", async ({ phonePage, consoleClient }) => {
  await pairPhone(phonePage, consoleClient);
  await revokePhone(phonePage, consoleClient);
  await capturePhone(phonePage, "time-revoked-all-sent");
});

test("sample mode", async ({ phonePage }) => {
  await pressButton(phonePage, "Try with sample data");
  await pressButton(phonePage, "Sync status");
  await capturePhone(phonePage, "sync-sample");
});

test("a changed identity", async ({ phonePage, consoleClient }) => {
  await pairPhone(phonePage, consoleClient);
  const error = { code: "certificateMismatch", message: "The certificate has another fingerprint" };
  await phonePage.route(`**${PROXY_PATH_PREFIX}sendRequest`, (route) =>
    route.fulfill({ json: { error } }),
  );
  await pressButton(phonePage, "Clock on");
  await phonePage.getByText("identity changed").waitFor();
  await capturePhone(phonePage, "time-identity-changed");
  await phonePage.getByLabel("Sync status").click();
  await capturePhone(phonePage, "sync-identity-changed");
});

test("a change that is pending, then rejected, then on a revoked phone", async ({
  phonePage,
  consoleClient,
}) => {
  const worker = await addWorker(consoleClient);
  const { correctShift } = await addOfficeShift(consoleClient, worker, {
    customerName: "Altona Beach Kiosk",
    siteSuburb: "Altona",
  });
  await pairWorker(phonePage, consoleClient, worker);
  await callPreviewControl(phonePage, "setOffline", true);
  await pressButton(phonePage, "Clock on");
  await capturePhone(phonePage, "time-unreachable");
  await pressRow(phonePage, "Mon 1,");
  await pressRow(phonePage, "07:00 – 15:30");
  await phonePage.getByLabel("Note").fill("Stayed back to clean up.");
  await pressButton(phonePage, "Save shift");
  await capturePhone(phonePage, "day-pending");
  await pressRow(phonePage, "07:00 – 15:30");
  await capturePhone(phonePage, "shift-pending");
  await pressButton(phonePage, "Back");
  await pressButton(phonePage, "Back");
  await phonePage.getByLabel("Sync status").click();
  await capturePhone(phonePage, "sync-unreachable");

  await correctShift({ endTime: "15:00" });
  await callPreviewControl(phonePage, "setOffline", false);
  await phonePage.getByText("Not accepted").waitFor();
  await capturePhone(phonePage, "sync-rejected");
  await pressButton(phonePage, "Back");
  await capturePhone(phonePage, "time-rejected");
  await pressRow(phonePage, "Mon 1,");
  await capturePhone(phonePage, "day-rejected");
  await pressButton(phonePage, "Back");

  await revokePhone(phonePage, consoleClient);
  await capturePhone(phonePage, "time-revoked");
  await pressButton(phonePage, "Not now");
  await phonePage.getByLabel("Sync status").click();
  await capturePhone(phonePage, "sync-revoked");
});
