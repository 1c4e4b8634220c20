import { Anchor, Button, Card, Group, Text } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { CaretDownIcon, CaretUpIcon } from "@phosphor-icons/react";
import { Fragment, type ReactNode } from "react";

import type { Schemas } from "../api/types";
import { RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";
import type { LineSelection } from "./useLineSelection";

/** Above this count, a section's invoiced items start collapsed. */
const MAX_EXPANDED_INVOICED_COUNT = 3;

interface BillingSectionProps<TItem> {
  title: string;
  detail?: string;
  emptyMessage?: string;
  items: TItem[];
  selection: LineSelection;
  renderItem: (item: TItem) => ReactNode;
}

export function BillingSection<TItem extends Schemas["BillingItem"]>({
  title,
  detail,
  emptyMessage,
  items,
  selection,
  renderItem,
}: BillingSectionProps<TItem>): ReactNode {
  const [isExpanded, expansion] = useDisclosure();
  const readyItems = items.filter((item) => item.status === "ready");
  const invoicedItems = items.filter((item) => item.status === "invoiced");
  const isCollapsible = invoicedItems.length > MAX_EXPANDED_INVOICED_COUNT;
  const isAllSelected = readyItems.every(selection.isSelected);
  const visibleItems = [
    ...items.filter((item) => item.status !== "invoiced"),
    ...(isCollapsible && !isExpanded ? [] : invoicedItems),
  ];
  const CaretIcon = isExpanded ? CaretUpIcon : CaretDownIcon;
  const headerDetail = (
    <Group>
      {detail}
      {selection.isEnabled && readyItems.length > 1 && (
        <Anchor
          component="button"
          inherit
          underline="always"
          data-print="hidden"
          onClick={() => selection.setSelected(readyItems, !isAllSelected)}
        >
          {isAllSelected ? "Untick all" : "Tick all"}
        </Anchor>
      )}
    </Group>
  );
  return (
    <Section title={title} detail={headerDetail}>
      {visibleItems.length === 0 ? (
        <Card>
          <Text c="dimmed">{items.length === 0 ? emptyMessage : "All invoiced."}</Text>
        </Card>
      ) : (
        <RowGroup label={title}>
          {visibleItems.map((item) => (
            <Fragment key={item.line.sourceId}>{renderItem(item)}</Fragment>
          ))}
        </RowGroup>
      )}
      {isCollapsible && (
        <Button
          variant="subtle"
          size="sm"
          mr="auto"
          aria-expanded={isExpanded}
          rightSection={<CaretIcon size={14} weight="bold" />}
          onClick={expansion.toggle}
        >
          {isExpanded ? "Hide" : "Show"} {invoicedItems.length} invoiced
        </Button>
      )}
    </Section>
  );
}
