import { Autocomplete, FileInput } from "@mantine/core";
import { isNotEmpty, useForm } from "@mantine/form";
import { FileCsvIcon } from "@phosphor-icons/react";
import { MAX_PRICE_FILE_BYTES } from "@utebook/domain/limits";
import type { ReactNode } from "react";
import { useNavigate } from "react-router";

import { api } from "../api/client";
import { FormModal } from "../ui/FormModal";

interface UploadModalProps {
  supplierName: string;
  knownNames: string[];
  onUploaded?: () => void;
  onClose: () => void;
}

interface UploadValues {
  supplierName: string;
  file: File | null;
}

const MAX_SIZE_TEXT = `${MAX_PRICE_FILE_BYTES / 1024 ** 2} MB`;

function getFileError(file: File | null): string | null {
  if (!file) {
    return "Choose a price file.";
  }
  return file.size > MAX_PRICE_FILE_BYTES
    ? `That file is over the limit of ${MAX_SIZE_TEXT}.`
    : null;
}

export function UploadModal({
  supplierName,
  knownNames,
  onUploaded,
  onClose,
}: UploadModalProps): ReactNode {
  const navigate = useNavigate();
  const uploadFile = api.useMutation("post", "/api/price-files");
  const form = useForm<UploadValues>({
    initialValues: { supplierName, file: null },
    validate: { supplierName: isNotEmpty("Enter the supplier’s name."), file: getFileError },
  });

  async function submitFile({ file, ...query }: UploadValues): Promise<void> {
    const body = new FormData();
    body.append("file", file ?? "");
    const { id } = await uploadFile.mutateAsync({ params: { query }, body });
    await navigate(`/catalogues/${id}`);
    onUploaded?.();
  }

  return (
    <FormModal
      title="Import a price file"
      submitLabel="Preview"
      form={form}
      onSubmit={submitFile}
      onClose={onClose}
    >
      <Autocomplete
        label="Supplier"
        description="A new file for the same supplier replaces their list."
        data={knownNames}
        openOnFocus={false}
        data-autofocus
        {...form.getInputProps("supplierName")}
      />
      <FileInput
        label="Price file"
        description={`CSV or XLSX, up to ${MAX_SIZE_TEXT}. Nothing changes until you’ve checked the preview.`}
        placeholder="Choose a file"
        accept=".csv,.tsv,.txt,.xlsx"
        leftSection={<FileCsvIcon />}
        leftSectionPointerEvents="none"
        {...form.getInputProps("file")}
      />
    </FormModal>
  );
}
