import { SAMPLE_CARD, SAMPLE_DOCKET, SAMPLE_HIRE_DOCKET } from "@utebook/domain/sampleDocuments";
import moment from "moment";

import sampleImages from "../../assets/samples/images.json";
import type { RecordChange } from "../api/types";
import type { ImageFile } from "../device/images";
import { type Capture, captureEntity, createCapture } from "../entities/captures";
import { createSampleChange, getSampleJobId, type SamplePull } from "./sampleSource";

export const SAMPLE_IMAGES: Record<Capture["kind"], ImageFile> = sampleImages;

const ID_PREFIX = "sample-capture-";
const SENT_DELAY_MS = 1_000;
const PROCESSED_DELAY_MS = 4_000;

const INITIAL_CAPTURES: (Partial<Capture> & Pick<Capture, "kind">)[] = [
  {
    kind: "docket",
    status: "processed",
    jobId: getSampleJobId(SAMPLE_DOCKET.jobNumber),
    bill: { ...SAMPLE_DOCKET, status: "draft" },
  },
  { kind: "card", status: "processed", card: SAMPLE_CARD },
  {
    kind: "docket",
    mime: "application/pdf",
    documentName: `${SAMPLE_HIRE_DOCKET.invoiceNumber}.pdf`,
    status: "processed",
    jobId: getSampleJobId(SAMPLE_HIRE_DOCKET.jobNumber),
    bill: { ...SAMPLE_HIRE_DOCKET, status: "approved" },
  },
  {
    kind: "docket",
    mime: "application/pdf",
    documentName: "Statement.pdf",
    status: "failed",
    error: "The office computer couldn’t open this file.",
  },
];

/** Returns the photo of a capture that sample mode starts with, which has no file. */
export function findSampleImageUri({ id, kind }: Capture): string | null {
  return id.startsWith(ID_PREFIX) ? SAMPLE_IMAGES[kind].uri : null;
}

function createInitialCaptures(now: Date): Capture[] {
  return INITIAL_CAPTURES.map((values, index) => {
    const capturedAt = moment(now)
      .subtract(index + 1, "days")
      .set({ hour: 13 - index, minute: 5 + 7 * index })
      .toISOString();
    return createCapture({ ...values, id: ID_PREFIX + index, capturedAt, uploadedAt: capturedAt });
  });
}

/** Returns the capture in its next status, or null when none is due. */
function advanceCapture(capture: Capture, now: Date): Capture | null {
  const elapsedMs = now.getTime() - Date.parse(capture.capturedAt);
  if (capture.status === "queued" && elapsedMs >= SENT_DELAY_MS) {
    return { ...capture, status: "sent", uploadedAt: now.toISOString() };
  }
  if (capture.status === "sent" && elapsedMs >= PROCESSED_DELAY_MS) {
    return capture.kind === "card"
      ? { ...capture, status: "processed", card: SAMPLE_CARD }
      : { ...capture, status: "processed", bill: { ...SAMPLE_DOCKET, status: "draft" } };
  }
  return null;
}

export function pullSampleCaptures({ now, previousPullAt, records }: SamplePull): RecordChange[] {
  const captures = previousPullAt
    ? records.listRecords(captureEntity).flatMap((capture) => advanceCapture(capture, now) ?? [])
    : createInitialCaptures(now);
  return captures.map((capture) => createSampleChange(captureEntity, capture));
}
