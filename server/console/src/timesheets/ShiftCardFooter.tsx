import { Button, Group } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { CaretDownIcon, CaretUpIcon } from "@phosphor-icons/react";
import type { ReactNode } from "react";

import { ShiftHistory } from "./ShiftHistory";

interface ShiftCardFooterProps {
  shiftId: string;
  /** Shown beside the History button. */
  children: ReactNode;
}

export function ShiftCardFooter({ shiftId, children }: ShiftCardFooterProps): ReactNode {
  const [isHistoryOpen, history] = useDisclosure();
  const CaretIcon = isHistoryOpen ? CaretUpIcon : CaretDownIcon;
  return (
    <>
      <Group gap={8} wrap="nowrap">
        {children}
        <Button
          variant="subtle"
          size="sm"
          px="sm"
          ml="auto"
          flex="none"
          aria-expanded={isHistoryOpen}
          rightSection={<CaretIcon size={14} weight="bold" />}
          onClick={history.toggle}
        >
          History
        </Button>
      </Group>
      {isHistoryOpen && <ShiftHistory shiftId={shiftId} />}
    </>
  );
}
