import { getContactTitle } from "@utebook/domain/contactRules";
import { formatCount } from "@utebook/domain/textFormats";
import { FilePdfIcon } from "phosphor-react-native/src/icons/FilePdf";
import { IdentificationCardIcon } from "phosphor-react-native/src/icons/IdentificationCard";
import { ReceiptIcon } from "phosphor-react-native/src/icons/Receipt";

import type { Capture, CardContact } from "../entities/captures";
import type { IconComponent } from "../ui/Icon";

export function getCaptureIcon({ kind, mime }: Capture): IconComponent {
  if (kind === "card") {
    return IdentificationCardIcon;
  }
  return mime === "application/pdf" ? FilePdfIcon : ReceiptIcon;
}

export function getCaptureTitle(capture: Capture, contact?: CardContact): string {
  if (capture.kind === "card") {
    const fields = contact ?? capture.card;
    return (fields && getContactTitle(fields)) || "Business card";
  }
  return (
    capture.bill?.supplierName ||
    capture.documentName ||
    `Docket, ${formatCount(capture.fileCount, "page")}`
  );
}
