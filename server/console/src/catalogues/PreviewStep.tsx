import { Button } from "@mantine/core";
import { WarningIcon } from "@phosphor-icons/react";
import { keepPreviousData } from "@tanstack/react-query";
import { formatCount } from "@utebook/domain/textFormats";
import { type ReactNode, useState } from "react";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { Notice } from "../ui/Notice";
import { showError } from "../ui/notifications";
import { PageHeader } from "../ui/PageHeader";
import { QueryBoundary } from "../ui/QueryBoundary";
import { DiscardButton } from "./DiscardButton";
import { MappingFields } from "./MappingFields";
import { PreviewTable } from "./PreviewTable";
import { WarningTable } from "./WarningTable";

function getPreviewWarning(
  { itemCount, mapping }: Schemas["PriceFilePreview"],
  currentItemCount: number,
): string | null {
  if (mapping.columns.description === null || mapping.columns.price === null) {
    return "Choose the columns that hold the description and the price.";
  }
  if (itemCount === 0) {
    return "No row has both a description and a price in those columns.";
  }
  if (itemCount < currentItemCount / 2) {
    return `This replaces a list of ${formatCount(currentItemCount, "item")}. Any that aren’t in this file will be removed.`;
  }
  return null;
}

export function PreviewStep({ priceFile }: { priceFile: Schemas["PriceFileImport"] }): ReactNode {
  const params = { path: { id: priceFile.id } };
  const [choice, setChoice] = useState<Schemas["MappingChoiceInput"] | null>(null);
  // The file never changes, so each mapping is previewed once.
  const previewQuery = api.useQuery(
    "post",
    "/api/price-files/{id}/preview",
    { params, body: { mapping: choice } },
    { staleTime: "static", refetchInterval: false, placeholderData: keepPreviousData },
  );
  const startImport = api.useMutation("post", "/api/price-files/{id}/import", {
    onError: showError,
  });
  const { itemCount = 0, mapping } = previewQuery.data ?? {};

  return (
    <>
      <PageHeader
        parentPath="/catalogues"
        title={priceFile.supplierName}
        subtitle={`Check ${priceFile.fileName} before importing it.`}
      >
        <DiscardButton importId={priceFile.id} />
        <Button
          disabled={itemCount === 0}
          loading={previewQuery.isFetching || startImport.isPending}
          onClick={() => mapping && startImport.mutate({ params, body: { mapping } })}
        >
          Import {formatCount(itemCount, "item")}
        </Button>
      </PageHeader>
      <QueryBoundary query={previewQuery}>
        {(preview) => {
          const warning = getPreviewWarning(preview, priceFile.currentItemCount);
          return (
            <>
              <MappingFields
                columnNames={preview.columnNames}
                mapping={{ ...preview.mapping, ...choice }}
                onChange={setChoice}
              />
              {warning && (
                <Notice tone="warning" icon={WarningIcon} role="status">
                  {warning}
                </Notice>
              )}
              {preview.itemCount > 0 && <PreviewTable preview={preview} />}
              <WarningTable warnings={preview.warnings} warningCount={preview.warningCount} />
            </>
          );
        }}
      </QueryBoundary>
    </>
  );
}
