import { Button, Code, PasswordInput } from "@mantine/core";
import { useForm } from "@mantine/form";
import { useDisclosure } from "@mantine/hooks";
import { LockKeyIcon } from "@phosphor-icons/react";
import type { ReactNode } from "react";

import { api } from "../api/client";
import { Caption } from "../ui/Caption";
import { Form } from "../ui/Form";
import { Notice } from "../ui/Notice";
import { PageHeader } from "../ui/PageHeader";
import { SessionLayout } from "./SessionLayout";

interface SignInPageProps {
  businessName: string;
  isSessionExpired?: boolean;
}

export function SignInPage({ businessName, isSessionExpired = false }: SignInPageProps): ReactNode {
  const form = useForm({ initialValues: { password: "" } });
  const [isHelpOpen, help] = useDisclosure();
  const signIn = api.useMutation("post", "/api/session");
  return (
    <SessionLayout>
      <PageHeader title="Sign in" subtitle={businessName} />
      {isSessionExpired && (
        <Notice tone="info" icon={LockKeyIcon} role="alert">
          You’ve been signed out. Sign in to carry on, with everything you typed still there.
        </Notice>
      )}
      <Form
        form={form}
        onSubmit={(body) => signIn.mutateAsync({ body })}
        footer={
          <Button type="submit" loading={form.submitting}>
            Sign in
          </Button>
        }
      >
        <PasswordInput
          label="Password"
          autoComplete="current-password"
          autoFocus
          {...form.getInputProps("password")}
        />
      </Form>
      <Button variant="subtle" size="sm" aria-expanded={isHelpOpen} onClick={help.toggle}>
        Forgotten it?
      </Button>
      {isHelpOpen && (
        <Caption>
          Run this in the Utebook folder on this computer. Your records are kept, and phones stay
          paired. Earlier backups still need the forgotten password, so a new backup is made.
          <Code
            display="block"
            fz="sm"
            mt={8}
            p="sm"
            c="var(--color-text)"
            bg="var(--color-raised)"
          >
            npm run reset-password --prefix server
          </Code>
        </Caption>
      )}
    </SessionLayout>
  );
}
