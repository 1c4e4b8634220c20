import { Anchor, Button, Text, Title } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { type InvoiceLine, listMissingSettings } from "@utebook/domain/invoice";
import { formatCount } from "@utebook/domain/textFormats";
import type { ReactNode } from "react";
import { Link } from "react-router";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { CreateInvoiceModal } from "../invoices/CreateInvoiceModal";
import { confirmAction } from "../ui/confirmAction";
import { formatList, formatRelativeTime } from "../ui/formats";
import { showError } from "../ui/notifications";
import { PreviewTotals } from "./PreviewTotals";
import type { LineSelection } from "./useLineSelection";

interface BillingSummaryProps {
  billing: Schemas["JobBilling"];
  selection: LineSelection;
}

function SummaryMessage({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <>
      <Title order={2}>{title}</Title>
      <Text c="dimmed">{children}</Text>
    </>
  );
}

function WaiveLinesButton({ lines }: { lines: InvoiceLine[] }): ReactNode {
  const updateWaivers = api.useMutation("put", "/api/waivers", { onError: showError });

  function confirmWaive(): void {
    const body = { sourceIds: lines.map((line) => line.sourceId), isWaived: true };
    confirmAction({
      title: `Don’t charge for ${formatCount(lines.length, "line")}?`,
      message:
        "Use this for warranty or quoted work. It stays on the job and in pay, but stops waiting to be invoiced. A line’s options can undo it.",
      confirmLabel: "Don’t charge",
      tone: "warning",
      onConfirm: () => updateWaivers.mutate({ body }),
    });
  }

  return (
    <Anchor component="button" size="sm" fw={600} py={4} underline="always" onClick={confirmWaive}>
      Don’t charge for ticked lines
    </Anchor>
  );
}

export function BillingSummary({ billing, selection }: BillingSummaryProps): ReactNode {
  const { job, settings } = billing;
  const [isCreating, createModal] = useDisclosure();
  const missingSettings = listMissingSettings(settings);
  const items = [...billing.labour, ...billing.materials, ...billing.extras];
  const lines = items.filter(selection.isSelected).map((item) => item.line);

  if (job.isProvisional) {
    return (
      <SummaryMessage title="Not confirmed yet">
        Confirm or merge this job to invoice its work.
      </SummaryMessage>
    );
  }
  if (!job.isBillable) {
    return (
      <SummaryMessage title="Not billable">
        To invoice this job, edit it and tick Billable.
      </SummaryMessage>
    );
  }
  if (missingSettings.length > 0) {
    return (
      <>
        <SummaryMessage title="Before you invoice">
          Add your {formatList(missingSettings)} in Settings. What you tick here is kept.
        </SummaryMessage>
        <Button component={Link} to={`/settings?jobId=${job.id}`}>
          Go to Settings
        </Button>
      </>
    );
  }
  return (
    <>
      {lines.length === 0 ? (
        <SummaryMessage title="Nothing to invoice">
          Ticked hours, materials and other lines add up here.
        </SummaryMessage>
      ) : (
        <PreviewTotals lines={lines} />
      )}
      <Button disabled={lines.length === 0} onClick={createModal.open}>
        Create invoice
      </Button>
      {lines.length > 0 && <WaiveLinesButton lines={lines} />}
      {billing.workerSyncs.map(({ workerId, workerName, lastSyncAt }) => (
        <Text key={workerId} size="sm" c="dimmed">
          {workerName}’s phone synced {formatRelativeTime(lastSyncAt)}.
        </Text>
      ))}
      {isCreating && (
        <CreateInvoiceModal
          billing={billing}
          lines={lines}
          onCreated={selection.selectAll}
          onClose={createModal.close}
        />
      )}
    </>
  );
}
