import { modals } from "@mantine/modals";
import type { ReactNode } from "react";

interface Confirmation {
  title: string;
  message: ReactNode;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm: () => void;
}

export function confirmAction({
  title,
  message,
  confirmLabel,
  isDestructive = false,
  onConfirm,
}: Confirmation): void {
  modals.openConfirmModal({
    title,
    children: message,
    labels: { confirm: confirmLabel, cancel: "Cancel" },
    confirmProps: { variant: isDestructive ? "danger" : "filled" },
    groupProps: { mt: "lg", gap: "sm" },
    onConfirm,
  });
}
