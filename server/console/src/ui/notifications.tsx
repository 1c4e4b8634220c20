import { notifications } from "@mantine/notifications";
import { CheckIcon, ExclamationMarkIcon } from "@phosphor-icons/react";

export function showSuccess(message: string): void {
  notifications.show({
    message,
    color: "var(--color-success)",
    icon: <CheckIcon size={16} weight="bold" />,
    role: "status",
  });
}

/** The `onError` handler for a mutation that runs outside a form. */
export function showError({ message }: { message: string }): void {
  notifications.show({
    id: message,
    message,
    color: "var(--color-danger)",
    icon: <ExclamationMarkIcon size={16} weight="bold" />,
    autoClose: false,
  });
}
