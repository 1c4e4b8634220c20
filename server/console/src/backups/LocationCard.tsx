import { Button, Card, Stack, Text, Title } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { LockKeyIcon, WarningIcon } from "@phosphor-icons/react";
import type { ReactNode } from "react";

import { Notice } from "../ui/Notice";
import { LocationModal } from "./LocationModal";

interface LocationCardProps {
  directory: string;
  isOnDataDrive: boolean;
  onChange: () => void;
}

export function LocationCard({ directory, isOnDataDrive, onChange }: LocationCardProps): ReactNode {
  const [isChoosing, locationModal] = useDisclosure();
  return (
    <Card p="lg">
      <Stack>
        <Title order={2}>Where backups go</Title>
        <Text fw={600}>{directory}</Text>
        {isOnDataDrive && (
          <Notice tone="warning" icon={WarningIcon}>
            This folder is on the same drive as your records, so you could lose both at once. Choose
            a USB or network drive.
          </Notice>
        )}
        <Button variant="default" onClick={locationModal.open}>
          Choose a folder
        </Button>
        <Text c="dimmed">
          A backup is made every day. At least the latest 5 are kept, with one a day for 14 days and
          one a month for a year.
        </Text>
        <Notice tone="info" icon={LockKeyIcon}>
          A backup opens only with the password you had when it was made. Keep that somewhere safe.
        </Notice>
      </Stack>
      {isChoosing && <LocationModal onSaved={onChange} onClose={locationModal.close} />}
    </Card>
  );
}
