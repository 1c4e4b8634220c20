import { MAX_DESCRIPTION_LENGTH } from "@utebook/domain/limits";
import { findPdfError } from "@utebook/domain/pdfRules";
import { router } from "expo-router";

import type { PickedDocument } from "../device/documentPicker";
import { useServices } from "../device/ServicesContext";
import { useSession } from "../session/contexts";
import { useOpenShift } from "../timesheets/useShifts";
import { usePrompt } from "../ui/PromptProvider";
import { useToast } from "../ui/Toast";
import { queueCapture } from "./queueCapture";
import { useExclusiveAction } from "./useExclusiveAction";

/** Returns a function that has the worker pick a PDF, then queues it or says why it cannot. */
export function usePdfPicker(): () => void {
  const { clock, documentPicker, random, system } = useServices();
  const session = useSession();
  const jobId = useOpenShift()?.jobId ?? null;
  const { runExclusiveAction } = useExclusiveAction();
  const showPrompt = usePrompt();
  const showToast = useToast();

  async function queuePdf({ name, uri }: PickedDocument): Promise<void> {
    const id = random.createUuid();
    await queueCapture(
      session,
      {
        id,
        kind: "docket",
        mime: "application/pdf",
        documentName: name.slice(0, MAX_DESCRIPTION_LENGTH),
        capturedAt: clock.getCurrentTime(),
        jobId,
      },
      [uri],
    );
    showToast({
      message: "PDF saved for the office.",
      action: { label: "Details", onPress: () => router.navigate(`/captures/${id}`) },
    });
  }

  async function pickPdf(): Promise<void> {
    const document = await documentPicker.pickPdf();
    if (!document) {
      return;
    }
    const error = findPdfError(document);
    if (error === null) {
      await queuePdf(document);
      return;
    }
    system.playHaptic("error");
    showPrompt({
      title: "This file can’t be sent",
      message: `${error} Pick another, or scan the docket with the camera.`,
      actions: [{ label: "OK" }],
    });
  }

  return () =>
    runExclusiveAction(
      pickPdf,
      "That file didn’t open or save. Download it to this phone and try again.",
    );
}
