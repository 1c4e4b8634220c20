import { useForm } from "@mantine/form";
import type { ReactNode } from "react";

import { api } from "../api/client";
import { FormModal } from "../ui/FormModal";
import { DirectoryPicker } from "./DirectoryPicker";

interface LocationModalProps {
  onSaved: () => void;
  onClose: () => void;
}

export function LocationModal({ onSaved, onClose }: LocationModalProps): ReactNode {
  const form = useForm({ initialValues: { directory: "" } });
  const setLocation = api.useMutation("put", "/api/backups/location", { onSuccess: onSaved });
  return (
    <FormModal
      title="Choose where backups go"
      submitLabel="Back up here"
      form={form}
      onSubmit={(body) => setLocation.mutateAsync({ body })}
      onClose={onClose}
    >
      <DirectoryPicker
        description="Pick a drive that stays plugged in. Earlier backups stay where they are."
        value={form.values.directory}
        error={form.errors.directory}
        onChange={(directory) => form.setFieldValue("directory", directory)}
      />
    </FormModal>
  );
}
