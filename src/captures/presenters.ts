import { getContactTitle } from "@utebook/domain/contactRules";
import { joinDetails } from "@utebook/domain/textFormats";
import { IdentificationCardIcon } from "phosphor-react-native/src/icons/IdentificationCard";

import {
  type Capture,
  captureEntity,
  type CardContact,
  cardContactEntity,
} from "../entities/captures";
import type { RecordPresenter } from "../session/recordPresenter";
import { formatInstant } from "../ui/dateFormats";
import { getCaptureIcon, getCaptureTitle } from "./captureLabels";

const capturePresenter: RecordPresenter<Capture> = {
  entity: captureEntity,
  summarizeRecord: (capture) => ({
    icon: getCaptureIcon(capture),
    title: getCaptureTitle(capture),
    subtitle: formatInstant(capture.capturedAt),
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
