import type { PairingCode } from "@utebook/domain/pairingCode";
import { formatCount } from "@utebook/domain/textFormats";
import { router } from "expo-router";
import { useEffect, useRef, useState } from "react";

import { useRuntime } from "../session/contexts";
import { getNamespaceName } from "../session/pairingStore";
import { findPairedSession } from "../session/runtime";
import { getUnsentCounts } from "../session/unsentCounts";
import { navigateBack } from "../ui/navigation";
import { usePrompt } from "../ui/PromptProvider";
import { type PairingFailure, toPairingFailure } from "./pairingFailures";

type PairingStep =
  | { name: "enteringCode" }
  | { name: "connecting" | "syncing" | "done"; code: PairingCode }
  | { name: "failed"; code: PairingCode; failure: PairingFailure };

interface PairingFlow {
  step: PairingStep;
  submitCode: (code: PairingCode) => void;
  /** Aborts the attempt and returns to the first step. */
  restartFlow: () => void;
}

export function usePairingFlow(): PairingFlow {
  const runtime = useRuntime();
  const showPrompt = usePrompt();
  const [step, setStep] = useState<PairingStep>({ name: "enteringCode" });
  const abortControllerRef = useRef<AbortController | null>(null);
  const { logError, system } = runtime.services;

  useEffect(() => () => abortControllerRef.current?.abort(), []);
  // An effect, because the session's routes exist only once the new state has rendered.
  useEffect(() => {
    if (step.name === "done") {
      router.dismissTo("/");
    }
  }, [step.name]);

  async function startPairing(code: PairingCode): Promise<void> {
    const controller = new AbortController();
    abortControllerRef.current = controller;
    const showStep = (nextStep: PairingStep): void => {
      if (!controller.signal.aborted) {
        setStep(nextStep);
      }
    };
    showStep({ name: "connecting", code });
    try {
      await runtime.pairWithComputer(code, {
        signal: controller.signal,
        onAccepted: () => showStep({ name: "syncing", code }),
      });
      showStep({ name: "done", code });
    } catch (error) {
      const failure = toPairingFailure(error);
      if (failure === "unexpected") {
        logError(error);
      }
      showStep({ name: "failed", code, failure });
      controller.abort();
    }
  }

  /** Unsent work belongs to one computer and worker, so a `code` for another cannot send it. */
  function countUnsentInOtherNamespace(code: PairingCode): number {
    const session = findPairedSession(runtime.state.getValue());
    if (!session || session.namespace.name === getNamespaceName(code)) {
      return 0;
    }
    const { records, uploadQueue } = session;
    return getUnsentCounts(records.outboxItems.getValue(), uploadQueue.uploads.getValue())
      .unsentCount;
  }

  function submitCode(code: PairingCode): void {
    // The camera reports a code many times before the next render.
    if (abortControllerRef.current?.signal.aborted === false) {
      return;
    }
    const unsentCount = countUnsentInOtherNamespace(code);
    if (unsentCount === 0) {
      system.playHaptic("success");
      void startPairing(code);
      return;
    }
    showPrompt({
      title: `${formatCount(unsentCount, "change")} not sent yet`,
      message:
        "This code is for a different computer or worker. Your unsent work stays on this phone, hidden, until you pair the old way again.",
      actions: [
        { label: "Cancel", onPress: navigateBack },
        { label: "Pair anyway", variant: "destructive", onPress: () => startPairing(code) },
      ],
    });
  }

  function restartFlow(): void {
    abortControllerRef.current?.abort();
    setStep({ name: "enteringCode" });
  }

  return { step, submitCode, restartFlow };
}
