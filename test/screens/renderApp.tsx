import { act, render, screen } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { View } from "react-native";

import { createCameraStandIn } from "../../dev/standIns/camera";
import { AppProviders } from "../../src/shell/AppProviders";
import { startFakeServer } from "../fakeServer";
import { startTestPhone } from "../testPhone";
import { createTestServices } from "../testServices";

const cleanupFunctions = [];

afterEach(() => cleanupFunctions.splice(0).forEach((cleanUp) => cleanUp()));

/** Returns an unpaired phone with stand-ins for every device service. */
export async function startScreenPhone() {
  const testServices = createTestServices();
  Object.assign(testServices.services, {
    camera: createCameraStandIn(testServices.device),
    dateTimePicker: {
      presentation: "dialog",
      View: (props) => <View testID="dateTimePicker" {...props} />,
    },
    system: {
      playHaptic: jest.fn(),
      readClipboard: jest.fn(),
      openSettings: jest.fn(),
      openUrl: jest.fn(),
      hideSplashScreen: jest.fn(),
    },
  });
  const phone = await startTestPhone(testServices);
  cleanupFunctions.push(phone.stopApp);
  return phone;
}

export async function startScreenServer() {
  const server = await startFakeServer();
  cleanupFunctions.push(server.stop);
  return server;
}

/** Renders the real routes. `renderRouter` would turn on fake timers, which real requests outlast. */
export async function renderApp(phone, initialUrl = "/") {
  render(
    <AppProviders runtime={phone.runtime}>
      <ExpoRoot context={getMockContext("./app")} location={initialUrl} />
    </AppProviders>,
  );
  await runSync(phone);
}

/** Renders the app paired with a fake server that holds `records`: `{ shift: [...] }`. */
export async function renderPairedApp({ records = {}, now, initialUrl } = {}) {
  const server = await startScreenServer();
  for (const [entity, entityRecords] of Object.entries(records)) {
    entityRecords.forEach((record) => server.publishRecord(entity, record));
  }
  const phone = await startScreenPhone();
  phone.clock.setCurrentTime(now ?? phone.clock.getCurrentTime());
  await phone.pairWithComputer(server.pairingCode);
  await renderApp(phone, initialUrl);
  return { phone, server };
}

export async function renderSampleApp(initialUrl?) {
  const phone = await startScreenPhone();
  await phone.runtime.startSample();
  await renderApp(phone, initialUrl);
  return { phone };
}

export async function restartApp(phone, initialUrl?) {
  screen.unmount();
  await phone.restartApp();
  await renderApp(phone, initialUrl);
}

export function runSync(phone) {
  return act(async () => phone.session && phone.runSync());
}
