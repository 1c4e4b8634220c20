import { Button, PasswordInput, TextInput } from "@mantine/core";
import { matchesField, useForm } from "@mantine/form";
import { useDisclosure } from "@mantine/hooks";
import type { ReactNode } from "react";

import { api } from "../api/client";
import { RestoreModal } from "../backups/RestoreModal";
import { Form } from "../ui/Form";
import { PageHeader } from "../ui/PageHeader";
import { SessionLayout } from "./SessionLayout";

export function SetupPage({ defaultComputerName }: { defaultComputerName: string }): ReactNode {
  const form = useForm({
    initialValues: {
      businessName: "",
      computerName: defaultComputerName,
      password: "",
      passwordConfirmation: "",
    },
    validate: { passwordConfirmation: matchesField("password", "The passwords don’t match.") },
  });
  const [isRestoring, restoreModal] = useDisclosure();
  const setUpOffice = api.useMutation("post", "/api/setup");
  return (
    <SessionLayout>
      <PageHeader
        title="Set up your office"
        subtitle="Phones sync to this computer over your own Wi-Fi."
      />
      <Form
        form={form}
        onSubmit={({ passwordConfirmation, ...body }) => setUpOffice.mutateAsync({ body })}
        footer={
          <Button type="submit" mt={8} loading={form.submitting}>
            Finish set-up
          </Button>
        }
      >
        <TextInput
          label="Business name"
          autoComplete="organization"
          autoFocus
          {...form.getInputProps("businessName")}
        />
        <TextInput
          label="Computer name"
          description="Workers see this name when they pair a phone."
          {...form.getInputProps("computerName")}
        />
        <PasswordInput
          label="Password"
          description="10 characters or more. It also opens your backups."
          autoComplete="new-password"
          {...form.getInputProps("password")}
        />
        <PasswordInput
          label="Confirm password"
          autoComplete="new-password"
          {...form.getInputProps("passwordConfirmation")}
        />
      </Form>
      <Button variant="default" onClick={restoreModal.open}>
        Restore a backup instead
      </Button>
      {isRestoring && <RestoreModal isNewComputer onClose={restoreModal.close} />}
    </SessionLayout>
  );
}
