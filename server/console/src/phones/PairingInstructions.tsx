import { Button, Group, Image, List, TextInput } from "@mantine/core";
import { useClipboard, useDisclosure } from "@mantine/hooks";
import { HourglassIcon } from "@phosphor-icons/react";
import { formatMinutes } from "@utebook/domain/hours";
import type { ReactNode } from "react";

import type { Schemas } from "../api/types";
import { Notice } from "../ui/Notice";
import { TroubleshootingDrawer } from "./TroubleshootingDrawer";

interface PairingInstructionsProps {
  code: Schemas["PairingCode"];
  remainingSeconds: number;
}

export function PairingInstructions({
  code,
  remainingSeconds,
}: PairingInstructionsProps): ReactNode {
  const clipboard = useClipboard();
  const [isTroubleshooting, troubleshootingDrawer] = useDisclosure();
  // Minutes and seconds share the base-60 format of hours and minutes.
  const countdown = formatMinutes(remainingSeconds);
  return (
    <>
      <Image
        src={code.qrImageUrl}
        alt="QR code to scan with the phone"
        maw={288}
        mx="auto"
        radius="md"
      />
      <List type="ordered" spacing={4} listStyleType="decimal">
        <List.Item>Put the phone on this computer’s Wi-Fi.</List.Item>
        <List.Item>
          Open Utebook and tap <b>Pair with computer</b>.
        </List.Item>
        <List.Item>Point it at this code.</List.Item>
      </List>
      <Notice tone="info" icon={HourglassIcon} role="timer">
        Waiting for the phone. The code expires in {countdown}.
      </Notice>
      <TextInput
        label="Pairing code"
        readOnly
        value={code.text}
        error={clipboard.error && "Couldn’t copy it. Select the code and copy it yourself."}
        onFocus={(event) => event.currentTarget.select()}
      />
      <Group grow preventGrowOverflow={false} gap="sm">
        <Button variant="default" px="sm" onClick={() => clipboard.copy(code.text)}>
          {clipboard.copied ? "Copied" : "Copy code"}
        </Button>
        <Button variant="subtle" px="sm" onClick={troubleshootingDrawer.open}>
          Can’t connect?
        </Button>
      </Group>
      <TroubleshootingDrawer isOpen={isTroubleshooting} onClose={troubleshootingDrawer.close} />
    </>
  );
}
