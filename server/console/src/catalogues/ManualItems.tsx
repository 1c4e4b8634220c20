import { Button, Text } from "@mantine/core";
import { BarcodeIcon } from "@phosphor-icons/react";
import { formatUnitPrice } from "@utebook/domain/unitPrice";
import type { ReactNode } from "react";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { confirmAction } from "../ui/confirmAction";
import { showError } from "../ui/notifications";
import { PageFooter } from "../ui/PageFooter";
import { Row, RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";
import { usePagedItems } from "./usePagedItems";

const LABEL = "Priced by you on a job";

export function ManualItems({ items }: { items: Schemas["PriceListItem"][] }): ReactNode {
  const removeItem = api.useMutation("delete", "/api/catalogue/manual-items", {
    onError: showError,
  });
  const { pageItems, pageInfo, setPage } = usePagedItems(items);

  function confirmRemoval({ barcode, description }: Schemas["PriceListItem"]): void {
    confirmAction({
      title: `Remove ${description}?`,
      message: "The next scan of it asks for a photo, and you can price it again then.",
      confirmLabel: "Remove",
      tone: "danger",
      onConfirm: () => removeItem.mutate({ params: { query: { barcode: barcode ?? "" } } }),
    });
  }

  return (
    <Section title={LABEL}>
      <RowGroup label={LABEL}>
        {pageItems.map((item) => (
          <Row key={item.barcode} icon={BarcodeIcon} title={item.description} subtitle={item.sku}>
            <Text fw={600}>{formatUnitPrice(item)}</Text>
            <Button
              variant="subtle"
              size="sm"
              aria-label={`Remove ${item.description}`}
              onClick={() => confirmRemoval(item)}
            >
              Remove
            </Button>
          </Row>
        ))}
      </RowGroup>
      <PageFooter pageInfo={pageInfo} noun="item" onPageChange={setPage} />
    </Section>
  );
}
