import { PasswordInput } from "@mantine/core";
import { matchesField, useForm } from "@mantine/form";
import { KeyIcon } from "@phosphor-icons/react";
import type { ReactNode } from "react";

import { api } from "../api/client";
import { FormModal } from "../ui/FormModal";
import { Notice } from "../ui/Notice";
import { showSuccess } from "../ui/notifications";

export function PasswordModal({ onClose }: { onClose: () => void }): ReactNode {
  const changePassword = api.useMutation("put", "/api/password");
  const form = useForm({
    initialValues: { currentPassword: "", newPassword: "", confirmation: "" },
    validate: { confirmation: matchesField("newPassword", "The passwords don’t match.") },
  });

  async function savePassword({ confirmation, ...body }: typeof form.values): Promise<void> {
    await changePassword.mutateAsync({ body });
    showSuccess("Changed your password. Other browsers are signed out.");
  }

  return (
    <FormModal
      title="Change password"
      submitLabel="Change password"
      form={form}
      onSubmit={savePassword}
      onClose={onClose}
    >
      <Notice tone="info" icon={KeyIcon}>
        Keep your old password: earlier backups still need it. A backup with the new one starts
        within a minute.
      </Notice>
      <PasswordInput
        label="Current password"
        autoComplete="current-password"
        data-autofocus
        {...form.getInputProps("currentPassword")}
      />
      <PasswordInput
        label="New password"
        description="10 characters or more. Phones stay paired."
        autoComplete="new-password"
        {...form.getInputProps("newPassword")}
      />
      <PasswordInput
        label="Confirm password"
        autoComplete="new-password"
        {...form.getInputProps("confirmation")}
      />
    </FormModal>
  );
}
