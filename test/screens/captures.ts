import { act } from "@testing-library/react-native";

import { createCapture } from "../../src/entities/captures";
import { toInstant } from "../factories";
import { openTab } from "./interactions";
import { renderPairedApp, runSync } from "./renderApp";

export const PHOTO = { uri: "data:image/jpeg;base64,AAAA", width: 3000, height: 4000 };

export async function renderTimeTab(records = {}) {
  const app = await renderPairedApp({ records, now: toInstant("10:00") });
  app.server.routes["POST /captures"] = () => ({ body: {} });
  app.phone.device.supplyPhoto(PHOTO);
  return app;
}

export async function renderCaptureTab(records = {}) {
  const app = await renderTimeTab(records);
  await openTab("Capture");
  return app;
}

export function createReceivedCapture(values) {
  return createCapture({
    id: "capture-1",
    capturedAt: toInstant("09:00"),
    uploadedAt: toInstant("09:01"),
    ...values,
  });
}

export async function getSentRecord({ phone, server }, entity) {
  await runSync(phone);
  return server.receivedItems.findLast((item) => item.entity === entity).payload;
}

/** Has the office process the last capture, then lets the screen's poll interval pass. */
export async function publishResult(app, result) {
  const capture = await getSentRecord(app, "capture");
  await runSync(app.phone);
  app.server.publishRecord("capture", {
    ...capture,
    status: "processed",
    uploadedAt: toInstant("10:00"),
    ...result,
  });
  await act(async () => app.phone.clock.advanceTime(1_500));
}
