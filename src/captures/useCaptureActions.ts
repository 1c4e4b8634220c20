import { captureEntity } from "../entities/captures";
import { useSession } from "../session/contexts";
import { navigateBack } from "../ui/navigation";
import { usePrompt } from "../ui/PromptProvider";
import { useAction } from "../ui/useAction";
import type { CaptureEntry } from "./captureState";
import type { DocketOptions } from "./scanStore";

interface CaptureActions {
  setOptions: (options: Partial<DocketOptions>) => void;
  retryCapture: () => void;
  confirmDiscard: () => void;
}

export function useCaptureActions(
  { capture, upload }: CaptureEntry,
  closeScreen = navigateBack,
): CaptureActions {
  const { records, uploadQueue } = useSession();
  const runAction = useAction();
  const showPrompt = usePrompt();

  /** Repeats the step that failed: the record's sync, the upload, or the office's reading. */
  async function repeatFailedStep(): Promise<void> {
    if (capture.rejection) {
      await records.resendItem({ entity: captureEntity.name, entityId: capture.id });
    } else if (upload?.rejection || upload?.failure) {
      uploadQueue.retryUpload(upload);
    } else {
      await records.updateRecord(captureEntity, capture.id, (record) => ({
        ...record,
        retryCount: record.retryCount + 1,
        status: "sent" as const,
        error: null,
      }));
    }
  }

  async function discardCapture(): Promise<void> {
    if (await runAction(() => records.deleteRecord(captureEntity, capture.id))) {
      closeScreen();
    }
  }

  return {
    setOptions: (options) =>
      runAction(() =>
        records.updateRecord(captureEntity, capture.id, (record) => ({
          ...record,
          ...options,
          jobChangeCount: record.jobChangeCount + ("jobId" in options ? 1 : 0),
        })),
      ),
    retryCapture: () => runAction(repeatFailedStep),
    confirmDiscard: () =>
      showPrompt({
        title: `Discard this ${capture.kind}?`,
        message: "It’s removed from this phone and the office, and can’t be brought back.",
        actions: [
          { label: "Keep it" },
          { label: `Discard ${capture.kind}`, variant: "destructive", onPress: discardCapture },
        ],
      }),
  };
}
