import { notifications } from "@mantine/notifications";

export function showSuccess(message: string): void {
  notifications.show({ message, color: "var(--color-success)", role: "status" });
}

/** The `onError` handler for a mutation that runs outside a form. */
export function showError({ message }: { message: string }): void {
  notifications.show({ id: message, message, color: "var(--color-danger)", autoClose: false });
}
