import { Button, Checkbox, NumberInput, Stack, Text } from "@mantine/core";
import { useForm } from "@mantine/form";
import { ImageBrokenIcon, WarningIcon } from "@phosphor-icons/react";
import { formatCount, joinDetails } from "@utebook/domain/textFormats";
import type { ReactNode } from "react";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { Form } from "../ui/Form";
import { formatDateTime, formatRelativeTime } from "../ui/formats";
import { Notice } from "../ui/Notice";
import { showSuccess } from "../ui/notifications";

interface ConfirmRestoreFormProps {
  restore: Schemas["UnconfirmedRestore"];
  phones: Schemas["Phone"][];
}

export function ConfirmRestoreForm({ restore, phones }: ConfirmRestoreFormProps): ReactNode {
  const form = useForm({
    initialValues: {
      phoneIds: phones.map((phone) => phone.id),
      nextInvoiceNumber: restore.nextInvoiceNumber,
    },
  });
  const confirmRestore = api.useMutation("post", "/api/restore/confirm", {
    onSuccess: () =>
      showSuccess("Restore confirmed. Phones send their recent work when they next sync."),
  });
  return (
    <Form
      form={form}
      onSubmit={(body) => confirmRestore.mutateAsync({ body })}
      footer={
        <Button type="submit" mt={8} loading={form.submitting}>
          Confirm and start syncing
        </Button>
      }
    >
      <Notice tone="warning" icon={WarningIcon}>
        Invoices and payroll exports made after {formatDateTime(restore.backupCreatedAt)} are
        forgotten, so the same work could be billed or paid twice. Check your accounts and last pay
        run before you make more.
      </Notice>
      {restore.lostFileCount > 0 && (
        <Notice tone="danger" icon={ImageBrokenIcon}>
          {formatCount(restore.lostFileCount, "photo or docket file")} in the backup couldn’t be
          read. The records are complete.
        </Notice>
      )}
      <Checkbox.Group
        size="md"
        label="Phones that stay paired"
        description="Untick any that was lost or revoked since the backup. Pair any missing phone again."
        {...form.getInputProps("phoneIds")}
      >
        <Stack gap="sm" my="sm">
          {phones.map(({ id, workerName, deviceName, pairedAt }) => (
            <Checkbox
              key={id}
              value={id}
              label={workerName}
              description={joinDetails(deviceName, `paired ${formatRelativeTime(pairedAt)}`)}
            />
          ))}
          {phones.length === 0 && <Text>No phones were paired.</Text>}
        </Stack>
      </Checkbox.Group>
      <NumberInput
        label="Next invoice number"
        description="One higher than the last invoice you sent a customer."
        allowDecimal={false}
        allowNegative={false}
        {...form.getInputProps("nextInvoiceNumber")}
      />
    </Form>
  );
}
