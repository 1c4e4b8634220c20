import AsyncStorage from "@react-native-async-storage/async-storage";
import { getStringAsync } from "expo-clipboard";
import { getRandomValues, randomUUID } from "expo-crypto";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { Linking, Platform } from "react-native";

import { systemClock } from "./clock";
import { expoCamera } from "./expoCamera";
import { expoContacts } from "./expoContacts";
import { expoDocumentPicker } from "./expoDocumentPicker";
import { expoEvents } from "./expoEvents";
import { expoFileStore } from "./expoFileStore";
import { expoImageEditor } from "./expoImageEditor";
import { createExpoNotifications } from "./expoNotifications";
import { expoPhotoPicker } from "./expoPhotoPicker";
import { expoSecureStore } from "./expoSecureStore";
import { createExpoTransport } from "./expoTransport";
import { nativeDateTimePicker } from "./nativeDateTimePicker";
import type { DeviceServices, SystemActions } from "./services";
import { zeroconfDiscovery } from "./zeroconfDiscovery";

const HAPTIC_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

const system: SystemActions = {
  playHaptic: (feedback) => void notificationAsync(HAPTIC_TYPES[feedback]).catch(console.error),
  readClipboard: () => getStringAsync(),
  openSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
  hideSplashScreen,
};

export function createExpoServices(): DeviceServices {
  return {
    deviceName: Platform.OS === "ios" ? "iPhone" : "Android",
    clock: systemClock,
    random: {
      createUuid: randomUUID,
      getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
    },
    transport: createExpoTransport(),
    discovery: zeroconfDiscovery,
    storage: AsyncStorage,
    secureStore: expoSecureStore,
    files: expoFileStore,
    events: expoEvents,
    system,
    camera: expoCamera,
    photoPicker: expoPhotoPicker,
    imageEditor: expoImageEditor,
    documentPicker: expoDocumentPicker,
    contacts: expoContacts,
    notifications: createExpoNotifications(),
    dateTimePicker: nativeDateTimePicker,
    logError: console.error,
  };
}
