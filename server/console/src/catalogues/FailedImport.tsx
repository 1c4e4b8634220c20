import { Button, Group } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { WarningCircleIcon } from "@phosphor-icons/react";
import type { ReactNode } from "react";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { EmptyState } from "../ui/EmptyState";
import { showError } from "../ui/notifications";
import { DiscardButton } from "./DiscardButton";
import { UploadModal } from "./UploadModal";

interface FailedImportProps {
  priceFile: Schemas["PriceFileImport"];
  errorMessage: string;
}

export function FailedImport({ priceFile, errorMessage }: FailedImportProps): ReactNode {
  const [isUploading, uploadModal] = useDisclosure();
  const discardFile = api.useMutation("delete", "/api/price-files/{id}", { onError: showError });
  return (
    <EmptyState
      icon={WarningCircleIcon}
      tone="danger"
      title="Nothing was changed"
      message={errorMessage}
    >
      <Group justify="center" gap="sm">
        <DiscardButton importId={priceFile.id} />
        <Button onClick={uploadModal.open}>Try another file</Button>
      </Group>
      {isUploading && (
        <UploadModal
          supplierName={priceFile.supplierName}
          knownNames={[]}
          onUploaded={() => discardFile.mutate({ params: { path: { id: priceFile.id } } })}
          onClose={uploadModal.close}
        />
      )}
    </EmptyState>
  );
}
