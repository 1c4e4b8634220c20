import { Button, Group, Modal, SimpleGrid, Stack, Text } from "@mantine/core";
import { useInputState } from "@mantine/hooks";
import { DownloadSimpleIcon } from "@phosphor-icons/react";
import { getLocalDate } from "@utebook/domain/localDate";
import { formatCount } from "@utebook/domain/textFormats";
import dayjs from "dayjs";
import type { ReactNode } from "react";

import { api } from "../api/client";
import { DateInput } from "../ui/DateInput";
import { useFocusRestore } from "../ui/useFocusRestore";

export function XeroExportModal({ onClose }: { onClose: () => void }): ReactNode {
  const [fromDate, setFromDate] = useInputState(getLocalDate(dayjs().startOf("month").toDate()));
  const [toDate, setToDate] = useInputState(getLocalDate(new Date()));
  const query = { fromDate, toDate };
  const { data, error } = api.useQuery("get", "/api/invoices/export/count", { params: { query } });
  const downloadUrl = data?.count
    ? `/api/invoices/export?${new URLSearchParams(query)}`
    : undefined;
  useFocusRestore();
  return (
    <Modal opened title="Export to Xero" onClose={onClose}>
      <Stack>
        <Text c="dimmed">
          Import the file into Xero as sales invoices, with prices set to tax exclusive. Void
          invoices are left out.
        </Text>
        <SimpleGrid cols={2}>
          <DateInput label="From" data-autofocus value={fromDate} onChange={setFromDate} />
          <DateInput label="To" value={toDate} onChange={setToDate} />
        </SimpleGrid>
        <Group justify="space-between" mt={8}>
          <Text role="status" size="sm" c="dimmed" flex={1}>
            {error?.message ?? (data && `${formatCount(data.count, "invoice")} in these dates`)}
          </Text>
          <Button
            component="a"
            href={downloadUrl}
            download
            disabled={!downloadUrl}
            leftSection={<DownloadSimpleIcon weight="bold" />}
          >
            Download CSV
          </Button>
        </Group>
      </Stack>
    </Modal>
  );
}
