import { Text, Timeline } from "@mantine/core";
import { upperFirst } from "@mantine/hooks";
import type { ReactNode } from "react";

import { api } from "../api/client";
import { formatRelativeTime } from "../ui/formats";
import { QueryBoundary } from "../ui/QueryBoundary";
import { getHistoryTitle, listChangedDetails } from "./historyDescriptions";

export function ShiftHistory({ shiftId }: { shiftId: string }): ReactNode {
  const query = api.useQuery("get", "/api/shifts/{id}/history", {
    params: { path: { id: shiftId } },
  });
  return (
    <QueryBoundary query={query}>
      {(entries) => (
        <Timeline role="list" aria-label="History" bulletSize={14} lineWidth={2} mt={4}>
          {entries.map((entry, index) => (
            <Timeline.Item key={entry.id} role="listitem" mt={index > 0 ? "md" : 0}>
              <Text fw={600} lh={1} mb={4}>
                {getHistoryTitle(entry)}
              </Text>
              <Text size="xs" c="dimmed">
                {upperFirst(formatRelativeTime(entry.recordedAt))}
              </Text>
              {listChangedDetails(entry, entries[index - 1]).map((detail) => (
                <Text key={detail} size="sm">
                  {detail}
                </Text>
              ))}
              {entry.reason && (
                <Text size="sm" fw={600}>
                  Reason: {entry.reason}
                </Text>
              )}
            </Timeline.Item>
          ))}
        </Timeline>
      )}
    </QueryBoundary>
  );
}
