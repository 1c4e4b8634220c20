import { Button, PasswordInput } from "@mantine/core";
import { useForm } from "@mantine/form";
import type { ReactNode } from "react";

import { api } from "../api/client";
import { Form } from "../ui/Form";
import { SessionLayout } from "./SessionLayout";

export function SignInPage({ businessName }: { businessName: string }): ReactNode {
  const form = useForm({ initialValues: { password: "" } });
  const signIn = api.useMutation("post", "/api/session");
  return (
    <SessionLayout title="Sign in" subtitle={businessName}>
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
    </SessionLayout>
  );
}
