import type { PermissionState, ScannedCode } from "../../src/device/camera";
import type { DeviceEvents } from "../../src/device/services";
import { type HttpsTransport, TransportError } from "../../src/device/transport";
import { Observable } from "../../src/storage/observable";

/** The state of the hardware that the stand-ins report. The preview's panel and tests set it. */
export class SimulatedDevice {
  readonly isOffline = new Observable(false);
  readonly cameraPermission = new Observable<PermissionState>("granted");
  readonly scannedCode = new Observable<ScannedCode | null>(null);
  private readonly foregroundCount = new Observable(0);

  readonly events: DeviceEvents = {
    subscribeToForeground: this.foregroundCount.subscribe,
    subscribeToNetworkChange: this.isOffline.subscribe,
  };

  setOffline = (isOffline: boolean): void => this.isOffline.setValue(isOffline);

  scanCode = (text: string, format = "unknown"): void =>
    this.scannedCode.setValue({ text, format });

  enterForeground = (): void => this.foregroundCount.setValue(this.foregroundCount.getValue() + 1);

  /** Changes the permission as Settings does: the app finds out on its return to the foreground. */
  setCameraPermission = (state: PermissionState): void => {
    this.cameraPermission.setValue(state);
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
