import { Button } from "@mantine/core";
import { BookOpenIcon, UploadSimpleIcon } from "@phosphor-icons/react";
import { type ReactNode, useState } from "react";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { EmptyState } from "../ui/EmptyState";
import { PageHeader } from "../ui/PageHeader";
import { QueryBoundary } from "../ui/QueryBoundary";
import { RowSection } from "../ui/RowSection";
import { ManualItems } from "./ManualItems";
import { PriceListRow } from "./PriceListRow";
import { UploadModal } from "./UploadModal";

interface PriceListSectionProps {
  label: string;
  priceLists: Schemas["PriceList"][];
  onUpdate: (supplierName: string) => void;
}

function PriceListSection({ label, priceLists, onUpdate }: PriceListSectionProps): ReactNode {
  return (
    <RowSection label={label}>
      {priceLists.map((priceList) => (
        <PriceListRow key={priceList.importId} priceList={priceList} onUpdate={onUpdate} />
      ))}
    </RowSection>
  );
}

export function CataloguesPage(): ReactNode {
  const catalogueQuery = api.useQuery("get", "/api/catalogue");
  const [uploadSupplierName, setUploadSupplierName] = useState<string | null>(null);
  const openUpload = (): void => setUploadSupplierName("");
  return (
    <>
      <PageHeader
        title="Catalogues"
        subtitle="Phones keep these prices, so scans work without signal."
      >
        <Button leftSection={<UploadSimpleIcon weight="bold" />} onClick={openUpload}>
          Import a price file
        </Button>
      </PageHeader>
      <QueryBoundary query={catalogueQuery}>
        {({ priceLists, manualItems }) => (
          <>
            {priceLists.length === 0 && (
              <EmptyState
                icon={BookOpenIcon}
                title="No price lists yet"
                message="Ask each supplier for your account’s price file, as CSV or XLSX, and import it here."
              >
                <Button variant="default" onClick={openUpload}>
                  Import your first price file
                </Button>
              </EmptyState>
            )}
            <PriceListSection
              label="Not imported yet"
              priceLists={priceLists.filter(({ status }) => status !== "imported")}
              onUpdate={setUploadSupplierName}
            />
            <PriceListSection
              label="Suppliers"
              priceLists={priceLists.filter(({ status }) => status === "imported")}
              onUpdate={setUploadSupplierName}
            />
            {manualItems.length > 0 && <ManualItems items={manualItems} />}
            {uploadSupplierName !== null && (
              <UploadModal
                supplierName={uploadSupplierName}
                knownNames={[...new Set(priceLists.map(({ supplierName }) => supplierName))]}
                onClose={() => setUploadSupplierName(null)}
              />
            )}
          </>
        )}
      </QueryBoundary>
    </>
  );
}
