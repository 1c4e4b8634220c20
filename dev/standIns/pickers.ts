import { DOCUMENT_HEADER_BYTES } from "../../src/device/documentPicker";
import type { DeviceServices } from "../../src/device/services";
import type { SimulatedDevice } from "./simulatedDevice";

/** Each picker returns what was last supplied to `device`, or acts as cancelled. */
export function createPickerStandIns(
  device: SimulatedDevice,
): Pick<DeviceServices, "photoPicker" | "documentPicker" | "contacts"> {
  return {
    photoPicker: {
      takePhoto: async () => device.photo.getValue()?.uri ?? null,
      getPendingPhoto: async () => device.photo.getValue()?.uri ?? null,
    },
    documentPicker: {
      async pickPdf() {
        const document = device.document.getValue();
        if (!document) {
          return null;
        }
        const bytes = atob(document.uri.slice(document.uri.indexOf(",") + 1));
        return {
          ...document,
          byteCount: bytes.length,
          header: bytes.slice(0, DOCUMENT_HEADER_BYTES),
        };
      },
    },
    contacts: {
      requestPermission: async () => device.contactsPermission.getValue(),
      addContact: async (contact) => void device.savedContacts.push(contact),
    },
  };
}
