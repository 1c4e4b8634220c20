import { formatBarcode } from "@utebook/domain/barcodes";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useEffect, useEffectEvent } from "react";

import { useServices } from "../device/ServicesContext";
import { useErrorHaptic } from "../device/useErrorHaptic";
import { useNewRecordId } from "../device/useNewRecordId";
import { formatShortJobTitle } from "../jobs/jobLabels";
import { PhotoField } from "../photos/PhotoField";
import { savePhoto } from "../photos/savePhoto";
import { usePhotoDraft } from "../photos/usePhotoDraft";
import { useSession } from "../session/contexts";
import { Button } from "../ui/Button";
import { StackHeader } from "../ui/Header";
import { Screen, ScrollBody } from "../ui/Screen";
import { Text } from "../ui/Text";
import { useToast } from "../ui/Toast";
import { useAction } from "../ui/useAction";
import { useUnsavedChangesGuard } from "../ui/useUnsavedChangesGuard";
import { LineFields } from "./LineFields";
import { type LineFormOutput, type LineFormValues, useLineForm } from "./useLineForm";
import { useJobMaterials, useRouteJob } from "./useMaterials";

const UNPRICED_PRODUCT = {
  supplierName: "",
  sku: "",
  unit: "each",
  unitPriceCents: null,
  unitsPerPrice: 1,
};

/** Adds a product that no catalogue has. Its route has a `qty` only when it is being reopened. */
export function PhotoLineScreen(): ReactNode {
  const parameters = useLocalSearchParams<
    Partial<LineFormValues> & { lineId?: string; barcode?: string }
  >();
  const newLineId = useNewRecordId();
  const { lineId = newLineId, barcode = "", description = "", qty } = parameters;
  const isReopened = qty !== undefined;
  const services = useServices();
  const session = useSession();
  const job = useRouteJob();
  const jobMaterials = useJobMaterials(job.id);
  const photo = usePhotoDraft();
  const form = useLineForm({ description, qty: qty ?? "1" });
  const closeScreen = useUnsavedChangesGuard(
    isReopened || form.formState.isDirty || photo.uri !== null,
  );
  const playErrorHaptic = useErrorHaptic();
  const runAction = useAction();
  const showToast = useToast();

  function getFormHref(): string {
    const query = new URLSearchParams({ jobId: job.id, lineId, barcode, ...form.getValues() });
    return `/material/photo?${query.toString()}`;
  }

  const openCameraOnEntry = useEffectEvent(async () => {
    if (!isReopened && (await services.camera.getPermission()) === "granted") {
      await photo.takePhoto(getFormHref());
    }
  });
  useEffect(() => void openCameraOnEntry().catch(services.logError), [services]);

  async function saveLine(values: LineFormOutput): Promise<void> {
    const photoId = photo.uri === null ? null : await savePhoto(session, services, photo.uri);
    await jobMaterials.saveNewLine({
      ...UNPRICED_PRODUCT,
      ...values,
      id: lineId,
      photoId,
      barcode: barcode || null,
    });
    showToast({ message: `Added ${values.description}` });
    closeScreen();
  }

  const saveButton = (
    <Button
      label="Add to job"
      size="large"
      isBusy={form.formState.isSubmitting}
      onPress={form.handleSubmit((values) => runAction(() => saveLine(values)), playErrorHaptic)}
    />
  );
  return (
    <Screen
      header={<StackHeader title={`Add to ${formatShortJobTitle(job)}`} />}
      footer={saveButton}
    >
      <ScrollBody>
        <PhotoField draft={photo} hint="Show the label if it has one" getFormHref={getFormHref} />
        <LineFields control={form.control} product={UNPRICED_PRODUCT} />
        {barcode !== "" && (
          <Text variant="secondary" color="muted">
            Barcode {formatBarcode(barcode)} goes with it, so the office can add it to the
            catalogue.
          </Text>
        )}
      </ScrollBody>
    </Screen>
  );
}
