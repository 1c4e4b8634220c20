import type { ContactFields } from "@utebook/domain/contactRules";

import type { ScannedCode } from "../../src/device/camera";
import type { DiscoveredService, Discovery } from "../../src/device/discovery";
import type { PickedDocument } from "../../src/device/documentPicker";
import type { ImageFile } from "../../src/device/images";
import type { LocalNotification } from "../../src/device/notifications";
import type { PermissionState } from "../../src/device/permission";
import type { DeviceEvents } from "../../src/device/services";
import { type HttpsTransport, TransportError } from "../../src/device/transport";
import { Observable } from "../../src/storage/observable";

type SuppliedDocument = Pick<PickedDocument, "name" | "uri">;

/** The state of the hardware that the stand-ins report. The preview's panel and tests set it. */
export class SimulatedDevice {
  readonly isOffline = new Observable(false);
  readonly fontScale = new Observable(1);
  readonly cameraPermission = new Observable<PermissionState>("granted");
  readonly cameraFailureCount = new Observable(0);
  readonly isQrScannerOpen = new Observable(false);
  readonly scannedCode = new Observable<ScannedCode | null>(null);
  readonly contactsPermission = new Observable<PermissionState>("granted");
  readonly savedContacts: ContactFields[] = [];
  /** What the camera sees. Like `document`, its URI is a base64 data URL. */
  readonly photo = new Observable<ImageFile | null>(null);
  readonly document = new Observable<SuppliedDocument | null>(null);
  readonly notificationPermission = new Observable<PermissionState>("granted");
  readonly scheduledNotifications = new Map<string, LocalNotification>();
  readonly tappedNotificationId = new Observable("");
  /** What mDNS would find, by service name. */
  readonly advertisedServices = new Map<string, DiscoveredService>();
  private readonly foregroundCount = new Observable(0);

  readonly events: DeviceEvents = {
    subscribeToForeground: this.foregroundCount.subscribe,
    subscribeToNetworkChange: this.isOffline.subscribe,
  };

  readonly discovery: Discovery = {
    findService: async (serviceName) => this.advertisedServices.get(serviceName) ?? null,
  };

  setOffline = (isOffline: boolean): void => this.isOffline.setValue(isOffline);

  setFontScale = (fontScale: number): void => this.fontScale.setValue(fontScale);

  scanCode = (text: string, format = "unknown"): void =>
    this.scannedCode.setValue({ text, format, isVisible: true });

  /** Makes the open camera view report that it could not start. */
  failCamera = (): void => this.cameraFailureCount.setValue(this.cameraFailureCount.getValue() + 1);

  supplyPhoto = (photo: ImageFile | null): void => this.photo.setValue(photo);

  supplyDocument = (document: SuppliedDocument | null): void => this.document.setValue(document);

  setContactsPermission = (state: PermissionState): void => this.contactsPermission.setValue(state);

  enterForeground = (): void => this.foregroundCount.setValue(this.foregroundCount.getValue() + 1);

  /** Changes the permission as Settings does: the app finds out on its return to the foreground. */
  setCameraPermission = (state: PermissionState): void => {
    this.cameraPermission.setValue(state);
    this.enterForeground();
  };

  setNotificationPermission = (state: PermissionState): void => {
    this.notificationPermission.setValue(state);
    this.enterForeground();
  };

  /** Returns a transport that fails while the device is offline. */
  connectTransport(transport: HttpsTransport): HttpsTransport {
    const requireNetwork = (): HttpsTransport => {
      if (this.isOffline.getValue()) {
        throw new TransportError("unreachable", "The simulated device is offline");
      }
      return transport;
    };
    return {
      sendRequest: async (request) => requireNetwork().sendRequest(request),
      uploadFiles: async (upload, onProgress) => requireNetwork().uploadFiles(upload, onProgress),
    };
  }
}
