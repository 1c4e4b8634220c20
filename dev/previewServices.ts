import { systemClock } from "../src/device/clock";
import type { DeviceServices } from "../src/device/services";
import { SAMPLE_IMAGES } from "../src/sample/sampleCaptures";
import { proxyTransport } from "./proxyClient";
import { BarcodeLabel } from "./standIns/BarcodeLabel";
import { browserDateTimePicker } from "./standIns/browserDateTimePicker";
import { browserImageEditor } from "./standIns/browserImages";
import { createBrowserStorage } from "./standIns/browserStorage";
import { createCameraStandIn } from "./standIns/camera";
import { createNotificationsStandIn } from "./standIns/notifications";
import { createFileStoreStandIn, createSecureStoreStandIn } from "./standIns/persistence";
import { createPickerStandIns } from "./standIns/pickers";
import type { SimulatedDevice } from "./standIns/simulatedDevice";

const DEFAULT_CAMERA_IMAGES = {
  "/captures/docket": SAMPLE_IMAGES.docket,
  "/captures/card": SAMPLE_IMAGES.card,
};

export function createPreviewServices(device: SimulatedDevice): DeviceServices {
  return {
    deviceName: "Browser preview",
    clock: systemClock,
    random: {
      createUuid: () => crypto.randomUUID(),
      getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
    },
    transport: device.connectTransport(proxyTransport),
    discovery: device.discovery,
    storage: createBrowserStorage("storage"),
    secureStore: createSecureStoreStandIn(createBrowserStorage("secure-store")),
    files: createFileStoreStandIn(createBrowserStorage("files")),
    events: device.events,
    system: {
      playHaptic: () => {},
      readClipboard: () => navigator.clipboard.readText(),
      async openSettings() {
        device.setContactsPermission("granted");
        device.setCameraPermission("granted");
        device.setNotificationPermission("granted");
      },
      openUrl: async (url) => void window.open(url),
      hideSplashScreen: () => {},
    },
    camera: createCameraStandIn(device, DEFAULT_CAMERA_IMAGES, BarcodeLabel),
    ...createPickerStandIns(device, SAMPLE_IMAGES.docket.uri),
    imageEditor: browserImageEditor,
    notifications: createNotificationsStandIn(device),
    dateTimePicker: browserDateTimePicker,
    logError: console.error,
  };
}
