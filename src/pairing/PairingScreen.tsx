import type { ReactNode } from "react";

import { CodeEntryScreen } from "./CodeEntryScreen";
import { ConnectingScreen } from "./ConnectingScreen";
import { PairingFailedScreen } from "./PairingFailedScreen";
import { usePairingFlow } from "./usePairingFlow";

/** A `utebook://pair` link opens this screen, but only a scan or a paste starts pairing. */
export function PairingScreen(): ReactNode {
  const { step, submitCode, restartFlow } = usePairingFlow();
  switch (step.name) {
    case "enteringCode":
      return <CodeEntryScreen onSubmit={submitCode} />;
    case "failed":
      return (
        <PairingFailedScreen
          code={step.code}
          failure={step.failure}
          onRetry={submitCode}
          onRestart={restartFlow}
        />
      );
    default:
      return <ConnectingScreen code={step.code} isAccepted={step.name !== "connecting"} />;
  }
}
