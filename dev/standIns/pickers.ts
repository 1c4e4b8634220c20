import { PDF_HEADER_BYTE_COUNT } from "@utebook/domain/pdfRules";

import type { DeviceServices } from "../../src/device/services";
import type { SimulatedDevice } from "./simulatedDevice";

/** Each picker returns what was last supplied to `device`, else its default, else acts as cancelled. */
export function createPickerStandIns(
  device: SimulatedDevice,
  defaultPhotoUri: string | null = null,
): Pick<DeviceServices, "photoPicker" | "documentPicker" | "contacts"> {
  const getPhotoUri = async (): Promise<string | null> =>
    device.photo.getValue()?.uri ?? defaultPhotoUri;
  return {
    photoPicker: { takePhoto: getPhotoUri, getPendingPhoto: getPhotoUri },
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
          header: bytes.slice(0, PDF_HEADER_BYTE_COUNT),
        };
      },
    },
    contacts: {
      requestPermission: async () => device.contactsPermission.getValue(),
      addContact: async (contact) => void device.savedContacts.push(contact),
    },
  };
}
