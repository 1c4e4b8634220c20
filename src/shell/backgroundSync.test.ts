import { describe, expect, it, onTestFinished, vi } from "vitest";

import { createShift } from "../../test/factories";
import { startPairedPhone } from "../../test/pairedPhone";
import { createTestServices } from "../../test/testServices";
import { shiftEntity } from "../entities/shift";
import { savePhoto } from "../photos/savePhoto";
import { registerBackgroundSync } from "./backgroundSync";
import { createAppRuntime } from "./createAppRuntime";

/** Does what index.ts does when the OS launches the app without a screen. */
function launchHeadless(services) {
  const runtime = createAppRuntime(services);
  const task = { defineTask: vi.fn(), setScheduled: vi.fn(async () => {}) };
  registerBackgroundSync(runtime, task);
  onTestFinished(() => runtime.state.getValue().session?.close());
  return { runtime, runTask: task.defineTask.mock.calls[0][0], setScheduled: task.setScheduled };
}

/** Runs `saveWork` offline, ends the app, and launches it again on the office's network. */
async function launchWithUnsentWork(saveWork) {
  const { phone, server } = await startPairedPhone();
  phone.device.setOffline(true);
  await saveWork(phone);
  await phone.runSync();
  await phone.runtime.reminders.waitUntilIdle();
  phone.stopApp();
  phone.device.setOffline(false);
  return { server, device: phone.device, ...launchHeadless(phone.services) };
}

function saveShift({ session }) {
  return session.records.saveRecord(shiftEntity, createShift());
}

describe("the background task", () => {
  it("sends unsent work with no screen mounted", async () => {
    const { server, runTask } = await launchWithUnsentWork(saveShift);

    await runTask();

    expect(server.receivedItems).toHaveLength(1);
  });

  it("does not finish before the files that follow a record", async () => {
    const { server, runTask } = await launchWithUnsentWork(({ session, services }) =>
      savePhoto(session, services, `data:image/jpeg;base64,${btoa("photo bytes")}`),
    );
    server.routes["PUT /photos/:id"] = vi.fn(() => ({ status: 204 }));

    await runTask();

    expect(server.routes["PUT /photos/:id"]).toHaveBeenCalledTimes(1);
  });

  it("sends a change once when the app opens at the same time", async () => {
    const { server, device, runtime, runTask } = await launchWithUnsentWork(saveShift);

    await Promise.all([runTask(), runtime.start().then(device.enterForeground)]);

    expect(server.receivedItems).toHaveLength(1);
  });

  it("cancels the reminder about the work that it sent", async () => {
    const { device, runTask } = await launchWithUnsentWork(saveShift);
    expect([...device.scheduledNotifications.keys()]).toEqual(["unsentWork"]);

    await runTask();

    expect([...device.scheduledNotifications.keys()]).toEqual([]);
  });

  it("finishes and keeps the work when the computer is unreachable", async () => {
    const { device, runtime, runTask } = await launchWithUnsentWork(saveShift);
    device.setOffline(true);

    await runTask();

    expect(runtime.state.getValue().session.records.outboxItems.getValue()).toHaveLength(1);
  });

  it("is scheduled until the phone is unpaired", async () => {
    const { runtime, setScheduled } = await launchWithUnsentWork(saveShift);

    await runtime.start();
    await runtime.unpair({ shouldDeleteData: false });

    expect(setScheduled.mock.calls).toEqual([[true], [false]]);
  });

  it("is not scheduled in sample mode", async () => {
    const { runtime, setScheduled } = launchHeadless(createTestServices().services);

    await runtime.startSample();

    expect(setScheduled.mock.calls).toEqual([[false]]);
  });
});
