import { Button, Group, Text } from "@mantine/core";
import { isNotEmpty, useForm } from "@mantine/form";
import {
  INVALID_MARKUP_MESSAGE,
  listMissingSettings,
  MAX_MARKUP_PERCENT,
} from "@utebook/domain/invoice";
import type { ReactNode } from "react";
import { Link, useNavigate } from "react-router";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { Form } from "../ui/Form";
import { showSuccess } from "../ui/notifications";
import { UnsavedChangesGuard } from "../ui/UnsavedChangesGuard";
import { SettingsFields } from "./SettingsFields";
import classes from "./SettingsForm.module.css";
import { getSettingsChanges, type SettingsFormValues, toFormValues } from "./settingsFormValues";

interface SettingsFormProps {
  settings: Schemas["Settings"];
  /** The job page to return to once the settings allow an invoice. */
  jobPath: string | null;
}

export function SettingsForm({ settings, jobPath }: SettingsFormProps): ReactNode {
  const navigate = useNavigate();
  const updateSettings = api.useMutation("patch", "/api/settings");
  const form = useForm<SettingsFormValues>({
    initialValues: toFormValues(settings),
    validate: {
      paymentTermsDays: isNotEmpty("Enter a number of days."),
      markupPercent: (percent) =>
        Number(percent) > MAX_MARKUP_PERCENT ? INVALID_MARKUP_MESSAGE : null,
    },
  });

  function getChanges(): Partial<Schemas["Settings"]> {
    return getSettingsChanges(form.getInitialValues(), form.getValues());
  }

  function hasChanges(): boolean {
    return Object.keys(getChanges()).length > 0;
  }

  async function saveSettings(): Promise<void> {
    const savedSettings = await updateSettings.mutateAsync({ body: getChanges() });
    form.setInitialValues(toFormValues(savedSettings));
    form.reset();
    showSuccess("Saved your settings.");
    if (jobPath && listMissingSettings(savedSettings).length === 0) {
      await navigate(jobPath);
    }
  }

  const footer = (
    <Group gap="sm" className={classes.footer}>
      <Text role="status" size="sm" c="dimmed" flex={1} px={4}>
        {hasChanges() && "You have unsaved changes."}
      </Text>
      {jobPath && (
        <Button variant="default" component={Link} to={jobPath}>
          Back to the job
        </Button>
      )}
      <Button type="submit" loading={form.submitting}>
        Save settings
      </Button>
    </Group>
  );

  return (
    <>
      <Form form={form} onSubmit={saveSettings} footer={footer}>
        <SettingsFields form={form} />
      </Form>
      <UnsavedChangesGuard hasChanges={hasChanges} />
    </>
  );
}
