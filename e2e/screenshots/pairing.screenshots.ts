import { requestPairingCode, requireData } from "../../dev/consoleClient";
import { PROXY_PATH_PREFIX } from "../../dev/proxyProtocol";
import { callPreviewControl, pairPhone, pressButton, scanPairingCode, test } from "../fixtures";
import { capturePhone } from "./capture";

test("entering a code", async ({ phonePage }) => {
  await phonePage.getByRole("heading", { name: "Utebook" }).waitFor();
  await capturePhone(phonePage, "welcome");
  await scanPairingCode(phonePage, "WIFI:S:Office;;");
  await capturePhone(phonePage, "pairing-foreign-code");
  await callPreviewControl(phonePage, "setCameraPermission", "blocked");
  await capturePhone(phonePage, "pairing-camera-denied");
});

test("connecting", async ({ phonePage, consoleClient }) => {
  await callPreviewControl(phonePage, "setOffline", true);
  await scanPairingCode(phonePage, await requestPairingCode(consoleClient, "Sam Carter"));
  await capturePhone(phonePage, "pairing-connecting");
  await phonePage.getByText("Computer not reachable").waitFor();
  await capturePhone(phonePage, "pairing-unreachable");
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

test("sync status", async ({ phonePage, consoleClient }) => {
  await pairPhone(phonePage, consoleClient);
  await callPreviewControl(phonePage, "setOffline", true);
  await pressButton(phonePage, "Clock on");
  await capturePhone(phonePage, "time-unreachable");
  await phonePage.getByLabel(/^Mon \d/).click();
  await phonePage
    .getByText(/\d – \d/)
    .first()
    .click();
  await phonePage.getByLabel("Note").fill("Stayed back to clean up.");
  await pressButton(phonePage, "Save shift");
  await phonePage.getByRole("button", { name: "Add a shift" }).waitFor();
  await pressButton(phonePage, "Back");
  await phonePage.getByLabel("Sync status").click();
  await capturePhone(phonePage, "sync-unreachable");

  const date = new Date().toLocaleDateString("sv", { timeZone: "Australia/Sydney" });
  const timesheets = await requireData(
    consoleClient.GET("/api/timesheets", { params: { query: { date } } }),
  );
  await consoleClient.POST("/api/shifts/approve", {
    body: { shifts: timesheets.flatMap(({ shifts }) => shifts) },
  });
  await callPreviewControl(phonePage, "setOffline", false);
  await phonePage.getByText("Not accepted").waitFor();
  await capturePhone(phonePage, "sync-refused");

  const [{ id }] = await requireData(consoleClient.GET("/api/phones"));
  await consoleClient.DELETE("/api/phones/{id}", { params: { path: { id } } });
  await pressButton(phonePage, "Retry");
  await phonePage.getByText("This phone is no longer paired").waitFor();
  await capturePhone(phonePage, "sync-revoked");
});
