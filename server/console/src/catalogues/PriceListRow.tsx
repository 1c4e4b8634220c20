import { Button } from "@mantine/core";
import { FileCsvIcon, StorefrontIcon } from "@phosphor-icons/react";
import { formatCount, joinDetails } from "@utebook/domain/textFormats";
import type { ReactNode } from "react";
import { Link } from "react-router";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { confirmAction } from "../ui/confirmAction";
import { formatRelativeTime } from "../ui/formats";
import { showError } from "../ui/notifications";
import { Row } from "../ui/RowGroup";
import { ImportStatusChip } from "./ImportStatusChip";

interface PriceListRowProps {
  priceList: Schemas["PriceList"];
  onUpdate: (supplierName: string) => void;
}

export function PriceListRow({ priceList, onUpdate }: PriceListRowProps): ReactNode {
  const { importId, supplierName, fileName, status } = priceList;
  const removeList = api.useMutation("delete", "/api/price-files/{id}", { onError: showError });
  const timeText = formatRelativeTime(priceList.updatedAt);
  const linkProps = { component: Link, to: `/catalogues/${importId}` };

  function confirmRemoval(): void {
    confirmAction({
      title: `Remove the ${supplierName} price list?`,
      message: "Its items stop matching scans. Materials already on jobs keep their prices.",
      confirmLabel: "Remove",
      tone: "danger",
      onConfirm: () => removeList.mutate({ params: { path: { id: importId } } }),
    });
  }

  if (status !== "imported") {
    return (
      <Row icon={FileCsvIcon} title={supplierName} subtitle={joinDetails(fileName, timeText)}>
        <ImportStatusChip status={status} />
        <Button {...linkProps} variant="default" size="sm" aria-label={`Open ${fileName}`}>
          Open
        </Button>
      </Row>
    );
  }
  return (
    <Row
      icon={StorefrontIcon}
      title={supplierName}
      subtitle={joinDetails(formatCount(priceList.itemCount, "item"), `imported ${timeText}`)}
    >
      <Button
        variant="subtle"
        size="sm"
        aria-label={`Remove ${supplierName}`}
        loading={removeList.isPending}
        onClick={confirmRemoval}
      >
        Remove
      </Button>
      <Button
        {...linkProps}
        variant="subtle"
        size="sm"
        aria-label={`Last import of ${supplierName}`}
      >
        Last import
      </Button>
      <Button
        variant="default"
        size="sm"
        aria-label={`Update prices of ${supplierName}`}
        onClick={() => onUpdate(supplierName)}
      >
        Update prices
      </Button>
    </Row>
  );
}
