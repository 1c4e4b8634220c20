import { PDF_HEADER_BYTE_COUNT } from "@utebook/domain/pdfRules";
import { getDocumentAsync } from "expo-document-picker";
import { File, FileMode } from "expo-file-system";

import type { DocumentPicker } from "./documentPicker";

function readHeader(file: File): string {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return String.fromCharCode(...handle.readBytes(Math.min(file.size, PDF_HEADER_BYTE_COUNT)));
  } finally {
    handle.close();
  }
}

export const expoDocumentPicker: DocumentPicker = {
  async pickPdf() {
    const { assets } = await getDocumentAsync({
      type: "application/pdf",
      copyToCacheDirectory: true,
    });
    const asset = assets?.[0];
    if (!asset) {
      return null;
    }
    // The provider's own size can be missing, so the copy is measured.
    const file = new File(asset.uri);
    return { uri: asset.uri, name: asset.name, byteCount: file.size, header: readHeader(file) };
  },
};
