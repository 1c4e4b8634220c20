import { NativeSelect, PasswordInput, Text } from "@mantine/core";
import { useForm } from "@mantine/form";
import { HourglassIcon } from "@phosphor-icons/react";
import { joinDetails } from "@utebook/domain/textFormats";
import type { ReactNode } from "react";

import { ApiError } from "../api/ApiError";
import type { Schemas } from "../api/types";
import { formatDateTime } from "../ui/formats";
import { FormModal } from "../ui/FormModal";
import { Notice } from "../ui/Notice";
import { DirectoryPicker } from "./DirectoryPicker";
import { useDirectoryListing } from "./useDirectoryListing";
import { useRestoreBackup } from "./useRestoreBackup";

interface RestoreModalProps {
  /** Without one, the owner browses for it. */
  backup?: Schemas["Backup"];
  isNewComputer?: boolean;
  onClose: () => void;
}

export function RestoreModal({
  backup,
  isNewComputer = false,
  onClose,
}: RestoreModalProps): ReactNode {
  const restoreBackup = useRestoreBackup();
  const form = useForm({ initialValues: { directory: "", backupDirectory: "", password: "" } });
  const foundBackups = useDirectoryListing(form.values.directory).data?.backups ?? [];
  const selectedBackup =
    backup ??
    foundBackups.find(({ directory }) => directory === form.values.backupDirectory) ??
    foundBackups[0];

  async function restoreSelectedBackup({ password }: typeof form.values): Promise<void> {
    if (!selectedBackup) {
      const message = "There are no backups in this folder.";
      throw new ApiError({ code: "invalidInput", message, fieldErrors: { directory: message } });
    }
    await restoreBackup(selectedBackup.directory, password);
  }

  return (
    <FormModal
      title={backup ? `Go back to ${formatDateTime(backup.createdAt)}?` : "Restore a backup"}
      submitLabel="Restore"
      isDestructive={!isNewComputer}
      form={form}
      onSubmit={restoreSelectedBackup}
      onClose={onClose}
    >
      {!isNewComputer && (
        <Text>
          Office work since the backup is undone. New workers stay, and phones send their own work
          again. A copy of your current records is kept.
        </Text>
      )}
      {!backup && (
        <DirectoryPicker
          description="Find the folder whose name starts with “Utebook backups”."
          value={form.values.directory}
          error={form.errors.directory}
          onChange={(directory) => form.setFieldValue("directory", directory)}
        />
      )}
      {!backup && selectedBackup && (
        <NativeSelect
          label="Backup"
          data={foundBackups.map(({ directory, createdAt, businessName }) => ({
            value: directory,
            label: joinDetails(formatDateTime(createdAt), businessName),
          }))}
          {...form.getInputProps("backupDirectory")}
          value={selectedBackup.directory}
        />
      )}
      <PasswordInput
        label="Password"
        description="The one you signed in with when the backup was made."
        autoComplete="current-password"
        data-autofocus
        {...form.getInputProps("password")}
      />
      {form.submitting && (
        <Notice tone="info" icon={HourglassIcon} role="status">
          Restoring. Keep the drive plugged in: years of photos take a few minutes.
        </Notice>
      )}
    </FormModal>
  );
}
