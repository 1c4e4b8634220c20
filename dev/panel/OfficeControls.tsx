import { QrCodeIcon } from "phosphor-react-native/src/icons/QrCode";
import { type ReactNode, useEffect, useState } from "react";

import { Button } from "../../src/ui/Button";
import { FieldError } from "../../src/ui/Field";
import { Row, RowGroup } from "../../src/ui/Row";
import { SectionLabel } from "../../src/ui/SectionLabel";
import { callProxy } from "../proxyClient";
import type { ConsoleLogin } from "../proxyProtocol";

export function OfficeControls(): ReactNode {
  const [login, setLogin] = useState<ConsoleLogin | null>(null);
  const [error, setError] = useState<string>();

  useEffect(() => {
    callProxy("getConsoleLogin").then(setLogin, console.error);
  }, []);

  async function scanPairingCode(): Promise<void> {
    if (!window.previewControls?.isQrScannerOpen.getValue()) {
      setError("Tap Pair with computer on the phone first, with its camera allowed.");
      return;
    }
    try {
      const codeText = await callProxy("getPairingCode");
      window.previewControls?.scanCode(codeText);
      setError(undefined);
    } catch (cause) {
      setError(`The development server did not answer. ${String(cause)}`);
    }
  }

  return (
    <>
      <SectionLabel title="Office" />
      <Button label="Scan the pairing code" icon={QrCodeIcon} onPress={scanPairingCode} />
      <FieldError error={error} />
      {login && (
        <RowGroup>
          <Row
            title="Open the office console"
            subtitle={`${login.url}\nPassword: ${login.password}`}
            onPress={() => window.open(login.url)}
          />
        </RowGroup>
      )}
    </>
  );
}
