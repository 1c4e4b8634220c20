import { Group, Pagination, Text } from "@mantine/core";
import { formatCount } from "@utebook/domain/textFormats";
import type { ReactNode } from "react";

export interface PageInfo {
  totalCount: number;
  page: number;
  pageCount: number;
}

interface PageFooterProps {
  pageInfo: PageInfo;
  /** What the list holds, in the singular. */
  noun: string;
  onPageChange: (page: number) => void;
}

/** The row count and page controls beneath a paged list. */
export function PageFooter({ pageInfo, noun, onPageChange }: PageFooterProps): ReactNode {
  if (pageInfo.totalCount === 0) {
    return null;
  }
  return (
    <Group justify="space-between" px={4}>
      <Text role="status" size="sm" c="dimmed">
        {formatCount(pageInfo.totalCount, noun)}
      </Text>
      <Pagination total={pageInfo.pageCount} value={pageInfo.page} onChange={onPageChange} />
    </Group>
  );
}
