import { modals } from "@mantine/modals";
import type { ReactNode } from "react";

import footerClasses from "./DialogFooter.module.css";

const BUTTON_VARIANTS = {
  neutral: { confirm: "filled", cancel: "default" },
  warning: { confirm: "default", cancel: "filled" },
  danger: { confirm: "danger", cancel: "default" },
};

interface Confirmation {
  title: string;
  message: ReactNode;
  confirmLabel: string;
  /** `warning` makes Cancel the primary action; `danger` marks a destructive action. */
  tone?: keyof typeof BUTTON_VARIANTS;
  onConfirm: () => void;
}

export function confirmAction({
  title,
  message,
  confirmLabel,
  tone = "neutral",
  onConfirm,
}: Confirmation): void {
  modals.openConfirmModal({
    title,
    children: message,
    labels: { confirm: confirmLabel, cancel: "Cancel" },
    confirmProps: {
      variant: BUTTON_VARIANTS[tone].confirm,
      mod: { autofocus: tone === "neutral" },
    },
    cancelProps: { variant: BUTTON_VARIANTS[tone].cancel, mod: { autofocus: tone !== "neutral" } },
    groupProps: { mt: "lg", gap: "sm", className: footerClasses.footer },
    onConfirm,
  });
}
