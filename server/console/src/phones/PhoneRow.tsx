import { Button } from "@mantine/core";
import { DeviceMobileIcon } from "@phosphor-icons/react";
import { joinDetails } from "@utebook/domain/textFormats";
import type { ReactNode } from "react";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { confirmAction } from "../ui/confirmAction";
import { formatRelativeTime } from "../ui/formats";
import { showError } from "../ui/notifications";
import { Row } from "../ui/RowGroup";
import { useCurrentTime } from "../ui/useCurrentTime";

export function PhoneRow({ phone }: { phone: Schemas["Phone"] }): ReactNode {
  const revokePhone = api.useMutation("delete", "/api/phones/{id}", { onError: showError });
  const now = useCurrentTime();
  const revokeLabel = `Revoke ${phone.workerName}’s ${phone.deviceName}`;
  const syncText =
    phone.lastSyncAt === null
      ? `paired ${formatRelativeTime(phone.pairedAt, now)}, not synced yet`
      : `synced ${formatRelativeTime(phone.lastSyncAt, now)}`;

  function confirmRevoke(): void {
    confirmAction({
      title: `${revokeLabel}?`,
      message:
        "It stops syncing straight away. Anything it hasn’t sent stays on the phone until you pair it again.",
      confirmLabel: "Revoke",
      tone: "danger",
      onConfirm: () => revokePhone.mutate({ params: { path: { id: phone.id } } }),
    });
  }

  return (
    <Row
      icon={DeviceMobileIcon}
      title={phone.workerName}
      subtitle={joinDetails(phone.deviceName, syncText)}
    >
      <Button
        variant="default"
        size="sm"
        aria-label={revokeLabel}
        loading={revokePhone.isPending}
        onClick={confirmRevoke}
      >
        Revoke
      </Button>
    </Row>
  );
}
