import { getContactTitle } from "@utebook/domain/contactRules";
import { joinDetails } from "@utebook/domain/textFormats";
import { FilePdfIcon } from "phosphor-react-native/src/icons/FilePdf";
import { IdentificationCardIcon } from "phosphor-react-native/src/icons/IdentificationCard";
import { ReceiptIcon } from "phosphor-react-native/src/icons/Receipt";

import {
  type Capture,
  captureEntity,
  type CardContact,
  cardContactEntity,
} from "../entities/captures";
import type { RecordPresenter } from "../session/recordPresenter";
import { formatShortDate, formatTime } from "../ui/dateFormats";
import type { IconComponent } from "../ui/Icon";
import { getCaptureTitle } from "./captureState";

export function getCaptureIcon({ kind, mime }: Capture): IconComponent {
  if (kind === "card") {
    return IdentificationCardIcon;
  }
  return mime === "application/pdf" ? FilePdfIcon : ReceiptIcon;
}

const capturePresenter: RecordPresenter<Capture> = {
  entity: captureEntity,
  summarizeRecord: (capture) => ({
    icon: getCaptureIcon(capture),
    title: getCaptureTitle(capture),
    subtitle: `${formatShortDate(capture.capturedAt)}, ${formatTime(capture.capturedAt)}`,
    details: capture.isPaidByWorker ? "You paid for this" : undefined,
    href: `/captures/${capture.id}`,
  }),
};

const cardContactPresenter: RecordPresenter<CardContact> = {
  entity: cardContactEntity,
  summarizeRecord: (contact) => ({
    icon: IdentificationCardIcon,
    title: "Contact",
    subtitle: getContactTitle(contact),
    details: joinDetails(contact.role, contact.company, ...contact.phones, contact.email),
    href: `/captures/${contact.id}`,
  }),
};

export const CAPTURE_PRESENTERS: RecordPresenter[] = [capturePresenter, cardContactPresenter];
