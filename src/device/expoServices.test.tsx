import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render, screen } from "@testing-library/react-native";
import { Camera, CameraView } from "expo-camera";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { useIsFocused } from "expo-router";
import { DeviceEventEmitter, NativeModules, Platform } from "react-native";

import { expoCamera } from "./expoCamera";
import { expoDocumentPicker } from "./expoDocumentPicker";
import { expoFileStore } from "./expoFileStore";
import { nativeDateTimePicker } from "./nativeDateTimePicker";
import { ServicesContext } from "./ServicesContext";
import { zeroconfDiscovery } from "./zeroconfDiscovery";

// These services render, or run their library's own JavaScript on jest-expo's native mocks.
jest.mock("@react-native-community/datetimepicker", () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: async () => false },
}));
jest.mock("expo-document-picker");
jest.mock("expo-router", () => ({ useIsFocused: jest.fn(() => true) }));
jest.mock("react-native-zeroconf", () => {
  require("react-native").NativeModules.RNZeroconf = { scan: jest.fn(), stop: jest.fn() };
  return jest.requireActual("react-native-zeroconf");
});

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
  it("creates the parent directories of a new file", async () => {
    await expoFileStore.writeText("worker/outbox/item", "saved");

    expect(await expoFileStore.readText("worker/outbox/item")).toBe("saved");
    expect(await expoFileStore.listFileNames("worker/outbox")).toEqual(["item"]);
  });

  it("replaces an existing file on import", async () => {
    await expoFileStore.writeText("photos/photo.jpg", "old");

    await expoFileStore.importFile(createCacheFile("photo.jpg", "new").uri, "photos/photo.jpg");

    expect(await expoFileStore.readText("photos/photo.jpg")).toBe("new");
  });

  it.each([
    ["readText", null],
    ["getUri", null],
    ["listFileNames", []],
    ["deleteFile", undefined],
    ["deleteDirectory", undefined],
  ])("%s accepts a missing path", async (methodName, expected) => {
    expect(await expoFileStore[methodName]("missing/path")).toEqual(expected);
  });
});

describe("the camera", () => {
  it.each([
    [{ granted: true, canAskAgain: true }, "granted"],
    [{ granted: false, canAskAgain: true }, "requestable"],
    [{ granted: false, canAskAgain: false }, "blocked"],
  ])("reports the permission %j as %s", async (response, expectedState) => {
    jest.spyOn(Camera, "getCameraPermissionsAsync").mockResolvedValue(response);

    expect(await expoCamera.getPermission()).toBe(expectedState);
  });

  it("prefers a code's raw text", () => {
    const onCodeScanned = jest.fn();
    renderWithServices(<expoCamera.View codeFormats={["qr"]} onCodeScanned={onCodeScanned} />);

    screen
      .UNSAFE_getByType(CameraView)
      .props.onBarcodeScanned({ type: "qr", data: "pair", raw: "utebook://pair" });

    expect(onCodeScanned).toHaveBeenCalledWith({
      text: "utebook://pair",
      format: "qr",
      isVisible: true,
    });
  });

  it("reports a code below its view as not visible", () => {
    const onCodeScanned = jest.fn();
    renderWithServices(<expoCamera.View codeFormats={["ean8"]} onCodeScanned={onCodeScanned} />);
    const { onLayout, onBarcodeScanned } = screen.UNSAFE_getByType(CameraView).props;
    onLayout({ nativeEvent: { layout: { width: 390, height: 400 } } });
    const bounds = { origin: { x: 100, y: 420 }, size: { width: 200, height: 40 } };

    onBarcodeScanned({ type: "ean8", data: "96385074", bounds });

    expect(onCodeScanned.mock.lastCall).toMatchObject([{ isVisible: false }]);
  });

  it("reports that it could not start", () => {
    const onStartFailure = jest.fn();
    renderWithServices(<expoCamera.View onStartFailure={onStartFailure} />);

    screen.UNSAFE_getByType(CameraView).props.onMountError({ message: "Camera is in use" });

    expect(onStartFailure).toHaveBeenCalledTimes(1);
  });

  it("is released while another screen covers it", () => {
    useIsFocused.mockReturnValueOnce(false);

    renderWithServices(<expoCamera.View />);

    expect(screen.UNSAFE_queryByType(CameraView)).toBeNull();
  });
});

describe("discovery", () => {
  function announceService(name, addresses) {
    DeviceEventEmitter.emit("RNZeroconfResolved", { name, addresses, port: 8743 });
  }

  it("returns the IPv4 addresses of the named service only", async () => {
    const service = zeroconfDiscovery.findService("utebook-paired", 50);

    announceService("utebook-other", ["127.0.0.3"]);
    announceService("utebook-paired", ["::1", "127.0.0.2"]);

    expect(await service).toEqual({ addresses: ["127.0.0.2"], port: 8743 });
  });

  it("browses for _utebook._tcp", async () => {
    await zeroconfDiscovery.findService("utebook-paired", 1);

    expect(NativeModules.RNZeroconf.scan.mock.lastCall.slice(1, 4)).toEqual([
      "utebook",
      "tcp",
      "local.",
    ]);
  });

  it("stops browsing at the timeout", async () => {
    expect(await zeroconfDiscovery.findService("utebook-paired", 1)).toBeNull();
    expect(NativeModules.RNZeroconf.stop).toHaveBeenCalledTimes(1);
  });
});

it("measures a picked PDF whose provider gives no size", async () => {
  const { uri } = createCacheFile("docket.pdf", "%PDF-1.7");
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: "docket.pdf", size: null }] });

  expect(await expoDocumentPicker.pickPdf()).toEqual({
    uri,
    name: "docket.pdf",
    byteCount: 8,
    header: "%PDF-1.7",
  });
});

if (Platform.OS === "android") {
  it("reports a time dialog that fails to open as dismissed", () => {
    DateTimePickerAndroid.open.mockImplementation(({ onError }) =>
      onError(new Error("No activity")),
    );
    const onDismiss = jest.fn();

    renderWithServices(
      <nativeDateTimePicker.View mode="time" value={new Date(0)} onDismiss={onDismiss} />,
    );

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });
}
