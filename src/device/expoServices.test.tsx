import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render, screen } from "@testing-library/react-native";
import { Camera, CameraView } from "expo-camera";
import { Contact } from "expo-contacts";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { addNetworkStateListener } from "expo-network";
import * as Notifications from "expo-notifications";
import { useIsFocused } from "expo-router";
import * as SecureStore from "expo-secure-store";
import { DeviceEventEmitter, NativeModules, Platform } from "react-native";

import { createExpoServices } from "./expoServices";
import { ServicesContext } from "./ServicesContext";

jest.mock("@react-native-async-storage/async-storage", () => ({}));
jest.mock("@react-native-community/datetimepicker", () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: async () => false },
}));
jest.mock("expo-contacts", () => ({ Contact: { create: jest.fn() } }));
jest.mock("expo-document-picker");
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-network");
jest.mock("expo-notifications", () => require("../../test/screens/notificationsMock"));
jest.mock("expo-router", () => ({ useIsFocused: jest.fn(() => true) }));
jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlockThisDeviceOnly",
  setItemAsync: jest.fn(),
}));
jest.mock("react-native-zeroconf", () => {
  require("react-native").NativeModules.RNZeroconf = { scan: jest.fn(), stop: jest.fn() };
  return jest.requireActual("react-native-zeroconf");
});
jest.mock("./expoTransport");

const services = createExpoServices();

afterEach(() => jest.clearAllMocks());

function renderWithServices(element) {
  render(<ServicesContext value={{ logError: jest.fn() }}>{element}</ServicesContext>);
}

function createCacheFile(name, text) {
  const file = new File(Paths.cache, name);
  file.write(text);
  return file;
}

describe("files", () => {
  const { files } = services;

  it("creates the parent directories of a new file", async () => {
    await files.writeText("worker/outbox/item", "saved");

    expect(await files.readText("worker/outbox/item")).toBe("saved");
    expect(await files.listFileNames("worker/outbox")).toEqual(["item"]);
  });

  it("replaces an existing file on import", async () => {
    await files.writeText("photos/photo.jpg", "old");

    await files.importFile(createCacheFile("photo.jpg", "new").uri, "photos/photo.jpg");

    expect(await files.readText("photos/photo.jpg")).toBe("new");
  });

  it.each([
    ["readText", null],
    ["getUri", null],
    ["listFileNames", []],
    ["deleteFile", undefined],
    ["deleteDirectory", undefined],
  ])("%s accepts a missing path", async (methodName, expected) => {
    expect(await files[methodName]("missing/path")).toEqual(expected);
  });
});

describe("the image editor", () => {
  function mockSourceImage(width, height) {
    const image = { width, height, release: jest.fn(), saveAsync: jest.fn() };
    const context = {
      rotate: jest.fn(),
      crop: jest.fn(),
      resize: jest.fn(),
      release: jest.fn(),
      renderAsync: jest.fn(async () => image),
    };
    ImageManipulator.manipulate.mockReturnValue(context);
    return context;
  }

  it.each([
    [4032, 3024, [[{ width: 1600 }]]],
    [3024, 4032, [[{ height: 1600 }]]],
    [800, 600, []],
  ])("resizes %i by %i with %j", async (width, height, expectedCalls) => {
    const context = mockSourceImage(width, height);

    await services.imageEditor.exportJpeg("file:///photo.heic");

    expect(context.resize.mock.calls).toEqual(expectedCalls);
  });

  it("crops in whole pixels", async () => {
    const context = mockSourceImage(1001, 2001);

    await services.imageEditor.exportJpeg("file:///photo.jpg", {
      crop: { left: 0.25, top: 0.5, right: 1, bottom: 1 },
    });

    expect(context.crop).toHaveBeenCalledWith({
      originX: 250,
      originY: 1000,
      width: 751,
      height: 1001,
    });
  });

  it("releases the native context when the source cannot be decoded", async () => {
    const context = mockSourceImage(0, 0);
    context.renderAsync.mockRejectedValue(new Error("Decoding failed"));

    await expect(services.imageEditor.exportJpeg("file:///broken.jpg")).rejects.toThrow(
      "Decoding failed",
    );

    expect(context.release).toHaveBeenCalledTimes(1);
  });
});

describe("the camera", () => {
  const { camera } = services;

  it.each([
    [{ granted: true, canAskAgain: true }, "granted"],
    [{ granted: false, canAskAgain: true }, "requestable"],
    [{ granted: false, canAskAgain: false }, "blocked"],
  ])("reports the permission %j as %s", async (response, expectedState) => {
    jest.spyOn(Camera, "getCameraPermissionsAsync").mockResolvedValue(response);

    expect(await camera.getPermission()).toBe(expectedState);
  });

  it("prefers a code's raw text", () => {
    const onCodeScanned = jest.fn();
    renderWithServices(<camera.View codeFormats={["qr"]} onCodeScanned={onCodeScanned} />);

    screen
      .UNSAFE_getByType(CameraView)
      .props.onBarcodeScanned({ type: "qr", data: "pair", raw: "utebook://pair" });

    expect(onCodeScanned).toHaveBeenCalledWith({ text: "utebook://pair", format: "qr" });
  });

  it("reports that it could not start", () => {
    const onStartFailure = jest.fn();
    renderWithServices(<camera.View onStartFailure={onStartFailure} />);

    screen.UNSAFE_getByType(CameraView).props.onMountError({ message: "Camera is in use" });

    expect(onStartFailure).toHaveBeenCalledTimes(1);
  });

  it("is released while another screen covers it", () => {
    useIsFocused.mockReturnValueOnce(false);

    renderWithServices(<camera.View />);

    expect(screen.UNSAFE_queryByType(CameraView)).toBeNull();
  });
});

describe("discovery", () => {
  function announceService(name, addresses) {
    DeviceEventEmitter.emit("RNZeroconfResolved", { name, addresses, port: 8743 });
  }

  it("returns the IPv4 addresses of the named service only", async () => {
    const service = services.discovery.findService("utebook-paired", 50);

    announceService("utebook-other", ["127.0.0.3"]);
    announceService("utebook-paired", ["::1", "127.0.0.2"]);

    expect(await service).toEqual({ addresses: ["127.0.0.2"], port: 8743 });
  });

  it("browses for _utebook._tcp", async () => {
    await services.discovery.findService("utebook-paired", 1);

    expect(NativeModules.RNZeroconf.scan.mock.lastCall.slice(1, 4)).toEqual([
      "utebook",
      "tcp",
      "local.",
    ]);
  });

  it("stops browsing at the timeout", async () => {
    expect(await services.discovery.findService("utebook-paired", 1)).toBeNull();
    expect(NativeModules.RNZeroconf.stop).toHaveBeenCalledTimes(1);
  });
});

describe("notifications", () => {
  it("are scheduled by date under their own id", async () => {
    const dueAt = "2027-01-11T07:00:00.000Z";

    await services.notifications.scheduleNotification({
      id: "longShift",
      title: "Title",
      body: "Body",
      dueAt,
    });

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: "longShift",
      content: { title: "Title", body: "Body", sound: true },
      trigger: { type: "date", date: new Date(dueAt), channelId: "reminders" },
    });
  });

  it("report and clear the tap that launched the app", () => {
    const listener = jest.fn();
    Notifications.getLastNotificationResponse.mockReturnValueOnce({
      notification: { request: { identifier: "unsentWork" } },
    });

    services.notifications.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([["unsentWork"]]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });
});

it("reports a network state only when it differs from the last", () => {
  const listener = jest.fn();
  services.events.subscribeToNetworkChange(listener);
  const [reportState] = addNetworkStateListener.mock.lastCall;

  ["CELLULAR", "CELLULAR", "WIFI"].forEach((type) => reportState({ type, isConnected: true }));

  expect(listener).toHaveBeenCalledTimes(2);
});

it("keeps secrets readable while locked and out of backups", async () => {
  await services.secureStore.setItem("pairing", "secret");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("pairing", "secret", {
    keychainAccessible: "afterFirstUnlockThisDeviceOnly",
  });
});

it("measures a picked PDF whose provider gives no size", async () => {
  const { uri } = createCacheFile("docket.pdf", "%PDF-1.7");
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: "docket.pdf", size: null }] });

  expect(await services.documentPicker.pickPdf()).toEqual({
    uri,
    name: "docket.pdf",
    byteCount: 8,
    header: "%PDF-1.7",
  });
});

it("creates a contact without an empty email", async () => {
  await services.contacts.addContact({
    name: "Kim van Dyk",
    company: "Bayside Supplies",
    role: "Sales",
    phones: ["0491 570 006"],
    email: "",
  });

  expect(Contact.create).toHaveBeenCalledWith({
    givenName: "Kim",
    familyName: "van Dyk",
    company: "Bayside Supplies",
    jobTitle: "Sales",
    phones: [{ label: "work", number: "0491 570 006" }],
    emails: [],
  });
});

if (Platform.OS === "android") {
  it("reports a time dialog that fails to open as dismissed", () => {
    DateTimePickerAndroid.open.mockImplementation(({ onError }) =>
      onError(new Error("No activity")),
    );
    const onDismiss = jest.fn();

    renderWithServices(
      <services.dateTimePicker.View mode="time" value={new Date(0)} onDismiss={onDismiss} />,
    );

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });
}
