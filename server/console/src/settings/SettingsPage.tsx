import { Button, Stack } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { InfoIcon } from "@phosphor-icons/react";
import { listMissingSettings } from "@utebook/domain/invoice";
import type { ReactNode } from "react";
import { useSearchParams } from "react-router";

import { api } from "../api/client";
import { formatList } from "../ui/formats";
import { Notice } from "../ui/Notice";
import { PageHeader } from "../ui/PageHeader";
import { QueryBoundary } from "../ui/QueryBoundary";
import { PasswordModal } from "./PasswordModal";
import { SettingsForm } from "./SettingsForm";

export function SettingsPage(): ReactNode {
  const [searchParams] = useSearchParams();
  const [isChangingPassword, passwordModal] = useDisclosure();
  const settingsQuery = api.useQuery("get", "/api/settings");
  const missingSettings = settingsQuery.data ? listMissingSettings(settingsQuery.data) : [];
  const jobId = searchParams.get("jobId");
  const jobPath = jobId ? `/jobs/${encodeURIComponent(jobId)}` : null;
  return (
    <Stack maw="52rem">
      <PageHeader title="Settings">
        <Button variant="default" onClick={passwordModal.open}>
          Change password
        </Button>
      </PageHeader>
      {missingSettings.length > 0 && (
        <Notice tone="info" icon={InfoIcon}>
          Add your {formatList(missingSettings)} to start invoicing.
        </Notice>
      )}
      <QueryBoundary query={settingsQuery}>
        {(settings) => <SettingsForm settings={settings} jobPath={jobPath} />}
      </QueryBoundary>
      {isChangingPassword && <PasswordModal onClose={passwordModal.close} />}
    </Stack>
  );
}
