import { Button } from "@mantine/core";
import { DownloadSimpleIcon } from "@phosphor-icons/react";
import { formatCount } from "@utebook/domain/textFormats";
import type { ReactNode } from "react";

import { api } from "../api/client";
import { confirmAction } from "../ui/confirmAction";
import { showError } from "../ui/notifications";

export function ExportBillsButton(): ReactNode {
  const unexportedCount = api.useQuery("get", "/api/bills/counts").data?.unexportedCount ?? 0;
  const createExport = api.useMutation("post", "/api/bill-exports", {
    onSuccess: ({ id }) => window.location.assign(`/api/bill-exports/${id}`),
    onError: showError,
  });

  function confirmExport(): void {
    confirmAction({
      title: `Export ${formatCount(unexportedCount, "approved bill")}?`,
      message:
        "Each bill is exported once. Import the file as bills in Xero, with amounts as tax exclusive. You can download it again from any of its bills.",
      confirmLabel: "Download CSV",
      onConfirm: () => createExport.mutate({}),
    });
  }

  return (
    <Button
      variant="default"
      leftSection={<DownloadSimpleIcon weight="bold" />}
      disabled={unexportedCount === 0}
      loading={createExport.isPending}
      onClick={confirmExport}
    >
      {unexportedCount === 0
        ? "Nothing to export"
        : `Export ${formatCount(unexportedCount, "bill")} to Xero`}
    </Button>
  );
}
