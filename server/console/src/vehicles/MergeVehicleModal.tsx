import { NativeSelect, Text } from "@mantine/core";
import { useForm } from "@mantine/form";
import { formatVehicleName } from "@utebook/domain/vehicles";
import type { ReactNode } from "react";
import { useNavigate } from "react-router";

import { api } from "../api/client";
import { FormModal } from "../ui/FormModal";
import { showSuccess } from "../ui/notifications";
import { useVehicleOptions } from "./useVehicleOptions";

interface MergeVehicleModalProps {
  vehicleId: string;
  onClose: () => void;
}

export function MergeVehicleModal({ vehicleId, onClose }: MergeVehicleModalProps): ReactNode {
  const form = useForm({ initialValues: { targetVehicleId: "" } });
  const options = useVehicleOptions((vehicle) => !vehicle.isPlaceholder);
  const mergeVehicle = api.useMutation("post", "/api/vehicles/{id}/merge");
  const navigate = useNavigate();

  async function submitMerge(body: typeof form.values): Promise<void> {
    const target = await mergeVehicle.mutateAsync({ params: { path: { id: vehicleId } }, body });
    showSuccess(`Merged into ${formatVehicleName(target)}.`);
    await navigate(`/vehicles/${target.id}`);
  }

  return (
    <FormModal
      title="Merge unknown vehicle"
      submitLabel="Merge vehicle"
      form={form}
      onSubmit={submitMerge}
      onClose={onClose}
    >
      <Text>Its readings and trips move to the vehicle you choose. This can’t be undone.</Text>
      <NativeSelect
        label="Merge into"
        data={[{ value: "", label: "Choose a vehicle" }, ...options]}
        data-autofocus
        {...form.getInputProps("targetVehicleId")}
      />
    </FormModal>
  );
}
