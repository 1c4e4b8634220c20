import type { Camera } from "./camera";
import type { Clock, Unsubscribe } from "./clock";
import type { Contacts } from "./contacts";
import type { DateTimePicker } from "./dateTimePicker";
import type { Discovery } from "./discovery";
import type { DocumentPicker } from "./documentPicker";
import type { ImageEditor, PhotoPicker } from "./images";
import type { Notifications } from "./notifications";
import type { FileStore, KeyValueStorage, SecureStore } from "./persistence";
import type { HttpsTransport } from "./transport";

export interface RandomSource {
  createUuid(): string;
  /** Returns cryptographically secure bytes. */
  getRandomBytes(byteCount: number): Uint8Array;
}

export interface DeviceEvents {
  subscribeToForeground(listener: () => void): Unsubscribe;
  subscribeToNetworkChange(listener: () => void): Unsubscribe;
}

type HapticFeedback = "success" | "warning" | "error";

export interface SystemActions {
  playHaptic(feedback: HapticFeedback): void;
  readClipboard(): Promise<string>;
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  hideSplashScreen(): void;
}

/** Everything that the app needs from the phone. Each entry point supplies one implementation. */
export interface DeviceServices {
  /** Identifies the phone in the office's list, for example "iPhone". */
  deviceName: string;
  clock: Clock;
  random: RandomSource;
  transport: HttpsTransport;
  discovery: Discovery;
  storage: KeyValueStorage;
  secureStore: SecureStore;
  files: FileStore;
  events: DeviceEvents;
  system: SystemActions;
  camera: Camera;
  photoPicker: PhotoPicker;
  imageEditor: ImageEditor;
  documentPicker: DocumentPicker;
  contacts: Contacts;
  notifications: Notifications;
  dateTimePicker: DateTimePicker;
  /** Writes to the phone's own log. Nothing is sent anywhere. */
  logError: (error: unknown) => void;
}
