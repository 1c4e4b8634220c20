import { type PairingCode, parsePairingCode } from "@utebook/domain/pairingCode";
import { ClipboardTextIcon } from "phosphor-react-native/src/icons/ClipboardText";
import { type ReactNode, useState } from "react";

import { useServices } from "../device/ServicesContext";
import { Button, type ButtonVariant } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { TextField } from "../ui/TextField";
import { useAction } from "../ui/useAction";
import { CODE_ERROR_MESSAGES } from "./pairingFailures";

interface PairingCodeFormProps {
  buttonVariant: ButtonVariant;
  onSubmit: (code: PairingCode) => void;
}

export function PairingCodeForm({ buttonVariant, onSubmit }: PairingCodeFormProps): ReactNode {
  const { system } = useServices();
  const runAction = useAction();
  const [text, setText] = useState("");
  const [error, setError] = useState<string>();

  function changeText(nextText: string): void {
    setText(nextText);
    setError(undefined);
  }

  function pasteText(): Promise<boolean> {
    return runAction(
      async () => changeText(await system.readClipboard()),
      "Hold a finger on the field and choose Paste.",
    );
  }

  function submitText(): void {
    const result = parsePairingCode(text);
    if ("code" in result) {
      onSubmit(result.code);
    } else {
      setError(text.trim() === "" ? "Paste the code first." : CODE_ERROR_MESSAGES[result.error]);
    }
  }

  return (
    <>
      <TextField
        label="Pairing code"
        placeholder="utebook://pair?…"
        value={text}
        error={error}
        inputMode="url"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onChangeText={changeText}
        onSubmitEditing={submitText}
        trailing={
          <IconButton icon={ClipboardTextIcon} label="Paste" variant="plain" onPress={pasteText} />
        }
      />
      <Button label="Connect" variant={buttonVariant} onPress={submitText} />
    </>
  );
}
