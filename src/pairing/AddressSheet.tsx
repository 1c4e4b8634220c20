import { type ReactNode, useEffect, useRef, useState } from "react";
import { Keyboard } from "react-native";

import type { ComputerLocation, SocketAddress } from "../api/findAddress";
import { useServices } from "../device/ServicesContext";
import { Button } from "../ui/Button";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";
import { TextField } from "../ui/TextField";
import { verifyTypedAddress } from "./verifyTypedAddress";

interface AddressFormProps {
  location: ComputerLocation;
  /** Called only with an address that has presented the pinned certificate. */
  onVerified: (socketAddress: SocketAddress) => void;
}

interface AddressSheetProps extends AddressFormProps {
  isOpen: boolean;
  onClose: () => void;
}

function AddressForm({ location, onVerified }: AddressFormProps): ReactNode {
  const { system, transport } = useServices();
  const [text, setText] = useState("");
  const [error, setError] = useState<string>();
  const [isChecking, setIsChecking] = useState(false);
  const abortControllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function changeText(nextText: string): void {
    abortControllerRef.current?.abort();
    setText(nextText);
    setError(undefined);
    setIsChecking(false);
  }

  async function submitAddress(): Promise<void> {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setIsChecking(true);
    const result = await verifyTypedAddress(transport, location, text);
    if (signal.aborted) {
      return;
    }
    setIsChecking(false);
    if ("error" in result) {
      system.playHaptic("error");
      setError(result.error);
    } else {
      onVerified(result.socketAddress);
    }
  }

  return (
    <>
      <Text color="muted">
        It’s on the Phones page of Utebook Office. Utebook checks that it’s the right computer
        before sending anything.
      </Text>
      <TextField
        label="Network address"
        placeholder="192.168.1.20"
        value={text}
        error={error}
        inputMode="decimal"
        autoComplete="off"
        returnKeyType="go"
        onChangeText={changeText}
        onSubmitEditing={submitAddress}
      />
      <Button label="Connect" isBusy={isChecking} onPress={submitAddress} />
    </>
  );
}

export function AddressSheet({
  location,
  isOpen,
  onClose,
  onVerified,
}: AddressSheetProps): ReactNode {
  function acceptAddress(socketAddress: SocketAddress): void {
    Keyboard.dismiss();
    onClose();
    onVerified(socketAddress);
  }

  return (
    <Sheet title="Computer’s address" isOpen={isOpen} onClose={onClose}>
      <AddressForm location={location} onVerified={acceptAddress} />
    </Sheet>
  );
}
