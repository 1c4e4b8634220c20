import { Box, Button, Group, Paper, Text } from "@mantine/core";
import { WarningIcon } from "@phosphor-icons/react";
import type { ReactNode } from "react";

import { api } from "../api/client";
import { getToneProps } from "../ui/colors";
import { showError } from "../ui/notifications";

interface BankAccountChangeNoticeProps {
  workerName: string;
  changeId: string;
}

export function BankAccountChangeNotice({
  workerName,
  changeId,
}: BankAccountChangeNoticeProps): ReactNode {
  const acknowledgeChange = api.useMutation("post", "/api/bank-account-changes/{id}/acknowledge", {
    onError: showError,
  });
  return (
    <Paper px="md" py="sm" {...getToneProps("warning")}>
      <Group gap="sm">
        <WarningIcon size={24} weight="bold" />
        <Box flex="1 1 16rem" miw={0}>
          <Text fw={700}>The bank account was changed on a phone</Text>
          <Text size="sm">
            Check with {workerName} before the next pay run, then update it in your payroll
            software.
          </Text>
        </Box>
        <Button
          loading={acknowledgeChange.isPending}
          onClick={() => acknowledgeChange.mutate({ params: { path: { id: changeId } } })}
        >
          I’ve checked it
        </Button>
      </Group>
    </Paper>
  );
}
