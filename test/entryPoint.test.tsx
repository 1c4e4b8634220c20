import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, render, screen } from "@testing-library/react-native";
import { formatPairingCode } from "@utebook/domain/pairingCode";
import { registerRootComponent } from "expo";
import { registerTaskAsync } from "expo-background-task";
import { Camera, CameraView } from "expo-camera";
import { getMockContext } from "expo-router/testing-library";
import { isTaskDefined } from "expo-task-manager";

import { nodeTransport } from "../dev/nodeTransport";
import { openTab, pressButton, pressText } from "./screens/interactions";
import { startScreenServer } from "./screens/renderApp";

// index.ts runs with its production services. These libraries have no usable mock in jest-expo.
jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-crypto", () => ({
  randomUUID: () => require("node:crypto").randomUUID(),
  getRandomValues: (bytes) => require("node:crypto").randomFillSync(bytes),
}));
jest.mock("expo-notifications", () => require("./screens/notificationsMock"));
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("expo-contacts", () => ({}));
jest.mock("expo-network", () => ({ addNetworkStateListener: () => ({ remove: jest.fn() }) }));
jest.mock("expo-background-task", () => ({
  registerTaskAsync: jest.fn(async () => {}),
  unregisterTaskAsync: jest.fn(async () => {}),
}));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

beforeAll(() => {
  globalThis.expo.modules.PinnedHttps = {
    sendRequest: (target, body) => nodeTransport.sendRequest({ ...target, body }),
  };
  // Metro provides `require.context`. In Jest, each module's `require` shares only this prototype.
  const requirePrototype = Object.getPrototypeOf(require);
  requirePrototype.context = () => getMockContext("./app");
  try {
    require("../index");
  } finally {
    delete requirePrototype.context;
  }
});

function renderEntryPoint() {
  const [RootComponent] = registerRootComponent.mock.lastCall;
  render(<RootComponent />);
}

it("defines the background task before any screen renders", () => {
  expect(isTaskDefined("sync")).toBe(true);
});

it("opens every tab of sample mode", async () => {
  renderEntryPoint();
  await pressButton("Try with sample data");

  for (const name of ["Jobs", "Capture", "Vehicle", "Me", "Time"]) {
    await openTab(name);
    expect(await screen.findByRole("tab", { name, selected: true })).toBeVisible();
    expect(screen.getByText("Sample business")).toBeVisible();
  }

  expect(await AsyncStorage.getAllKeys()).not.toEqual([]);
  await pressButton("Exit");
  await screen.findByText("Try with sample data");
});

it("pairs from the camera and schedules the background task", async () => {
  const server = await startScreenServer();
  jest.spyOn(Camera, "requestCameraPermissionsAsync").mockResolvedValue({ granted: true });
  renderEntryPoint();
  await pressButton("Pair with computer");
  await screen.findByLabelText("Camera view");

  const scanResult = { type: "qr", data: formatPairingCode(server.pairingCode) };
  await act(async () => screen.UNSAFE_getByType(CameraView).props.onBarcodeScanned(scanResult));
  await pressButton("Sync status");

  expect(await screen.findByText("Connected")).toBeVisible();
  expect(registerTaskAsync).toHaveBeenCalledWith("sync", { minimumInterval: 15 });
  await pressText("Unpair this phone");
  await pressButton("Unpair");
  await screen.findByText("Try with sample data");
});
