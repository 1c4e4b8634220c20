import { ActionIcon, Anchor, Box, Center, Checkbox, Group, Menu, Text } from "@mantine/core";
import { DotsThreeIcon, LockKeyIcon, ProhibitIcon } from "@phosphor-icons/react";
import { formatCents } from "@utebook/domain/money";
import type { ReactNode } from "react";
import { Link } from "react-router";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { Caption } from "../ui/Caption";
import { showError } from "../ui/notifications";
import rowClasses from "../ui/RowGroup.module.css";
import { StatusChip } from "../ui/StatusChip";
import type { LineSelection } from "./useLineSelection";

const MENU_BUTTON_SIZE = 44;

interface BillingRowProps {
  item: Schemas["BillingItem"];
  selection: LineSelection;
  title: string;
  subtitle: string;
  isAmountKnown?: boolean;
  menuItems?: ReactNode;
  /** A photo, chip or button that precedes the amount. */
  children?: ReactNode;
}

function RowMenu({
  item,
  title,
  menuItems,
}: Pick<BillingRowProps, "item" | "title" | "menuItems">): ReactNode {
  const updateWaivers = api.useMutation("put", "/api/waivers", { onError: showError });
  const isWaived = item.status === "waived";

  function toggleWaiver(): void {
    updateWaivers.mutate({ body: { sourceIds: [item.line.sourceId], isWaived: !isWaived } });
  }

  return (
    <Menu>
      <Menu.Target>
        <ActionIcon
          variant="subtle"
          radius="xl"
          size={MENU_BUTTON_SIZE}
          aria-label={`Options for ${title}`}
        >
          <DotsThreeIcon size={24} weight="bold" />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown>
        {menuItems}
        <Menu.Item onClick={toggleWaiver}>
          {isWaived ? "Charge for this" : "Don’t charge"}
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}

export function BillingRow({
  item,
  selection,
  title,
  subtitle,
  isAmountKnown = true,
  menuItems,
  children,
}: BillingRowProps): ReactNode {
  const { status, line, invoice } = item;
  const hasAmount =
    invoice !== null || (selection.isEnabled && status === "ready" && isAmountKnown);
  return (
    <li className={rowClasses.row}>
      {invoice && (
        <Center w={24} c="dimmed">
          <LockKeyIcon size={24} />
        </Center>
      )}
      {!invoice && selection.isEnabled && (
        <Checkbox
          aria-label={title}
          disabled={status !== "ready"}
          checked={selection.isSelected(item)}
          onChange={(event) => selection.setSelected([item], event.currentTarget.checked)}
        />
      )}
      <Box flex="1 1 12rem" miw={0}>
        <Text fw={600}>{title}</Text>
        <Caption>
          {invoice && (
            <>
              <Anchor component={Link} to={`/invoices/${invoice.id}`} inherit underline="always">
                On invoice {invoice.number}
              </Anchor>
              {" · "}
            </>
          )}
          {subtitle}
        </Caption>
      </Box>
      <Group gap="sm" ml="auto">
        {children}
        {status === "waived" && <StatusChip tone="neutral" icon={ProhibitIcon} label="No charge" />}
        {hasAmount && (
          <Text fw={700} c={selection.isSelected(item) ? undefined : "dimmed"}>
            {formatCents(line.amountCents)}
          </Text>
        )}
        {selection.isEnabled && (
          <Box w={MENU_BUTTON_SIZE} ml={-4} mr={-8} data-print="hidden">
            {!invoice && status !== "running" && (
              <RowMenu item={item} title={title} menuItems={menuItems} />
            )}
          </Box>
        )}
      </Group>
    </li>
  );
}
