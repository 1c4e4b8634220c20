import { zodResolver } from "@hookform/resolvers/zod";
import { formatKm, isImplausibleJump } from "@utebook/domain/odometer";
import { useLocalSearchParams, usePathname } from "expo-router";
import { useForm, type UseFormReturn } from "react-hook-form";

import { useServices } from "../device/ServicesContext";
import { useErrorHaptic } from "../device/useErrorHaptic";
import { type LocalReading, type OdometerReading, readingEntity } from "../entities/vehicles";
import { savePhoto } from "../photos/savePhoto";
import { type PhotoDraft, usePhotoDraft } from "../photos/usePhotoDraft";
import { useSession } from "../session/contexts";
import { useFormSaver } from "../session/useFormSaver";
import { usePrompt } from "../ui/PromptProvider";
import { useToast } from "../ui/Toast";
import { useAction } from "../ui/useAction";
import { useUnsavedChangesGuard } from "../ui/useUnsavedChangesGuard";
import {
  createReadingSchema,
  findPreviousReading,
  type NewReading,
  type ReadingDraft,
  type ReadingFields,
} from "./readingDraft";
import { useReadings } from "./useVehicleRecords";

interface ReadingFormState {
  form: UseFormReturn<ReadingDraft, unknown, ReadingFields>;
  photo: PhotoDraft;
  previousReading: LocalReading | undefined;
  getFormHref: () => string;
  submitForm: () => Promise<void>;
  closeScreen: () => void;
}

export function useReadingForm(reading: NewReading | LocalReading): ReadingFormState {
  const services = useServices();
  const session = useSession();
  const saveRecord = useFormSaver(readingEntity, reading.id);
  const playErrorHaptic = useErrorHaptic();
  const runAction = useAction();
  const showPrompt = usePrompt();
  const showToast = useToast();
  const photo = usePhotoDraft();
  const pathname = usePathname();
  const previousReading = findPreviousReading(useReadings(reading.vehicleId), reading);
  const stored = "km" in reading ? reading : { km: "", note: "" };
  // The route holds the form's text when Android has killed the app behind the camera.
  const { km = String(stored.km), note = stored.note } = useLocalSearchParams<{
    km?: string;
    note?: string;
  }>();
  const form = useForm({
    defaultValues: { km, note },
    resolver: zodResolver(createReadingSchema(previousReading)),
    mode: "onChange",
  });
  const hasRestoredText = km !== String(stored.km) || note !== stored.note;
  const closeScreen = useUnsavedChangesGuard(
    hasRestoredText || form.formState.isDirty || photo.uri !== null,
  );

  function getFormHref(): string {
    return `${pathname}?${new URLSearchParams({ vehicleId: reading.vehicleId, ...form.getValues() })}`;
  }

  async function saveReading(editedReading: OdometerReading): Promise<void> {
    const isSaved = await runAction(async () => {
      const photoId =
        photo.uri === null ? reading.photoId : await savePhoto(session, services, photo.uri);
      await saveRecord({ ...editedReading, photoId });
    });
    if (isSaved) {
      services.system.playHaptic("success");
      showToast({ message: "Reading saved" });
      closeScreen();
    }
  }

  function confirmJump(editedReading: OdometerReading, previous: OdometerReading): void {
    showPrompt({
      title: `Is ${formatKm(editedReading.km)} right?`,
      message: `That’s ${formatKm(editedReading.km - previous.km)} more than the reading before it, ${formatKm(previous.km)}. Check for an extra digit.`,
      actions: [
        { label: "Fix the number", onPress: () => form.setFocus("km") },
        { label: "Save anyway", variant: "secondary", onPress: () => saveReading(editedReading) },
      ],
    });
  }

  async function submitReading(fields: ReadingFields): Promise<void> {
    const editedReading = { ...reading, ...fields };
    if (previousReading && isImplausibleJump(editedReading, previousReading)) {
      confirmJump(editedReading, previousReading);
    } else {
      await saveReading(editedReading);
    }
  }

  const submitForm = form.handleSubmit(submitReading, playErrorHaptic);
  return { form, photo, previousReading, getFormHref, submitForm, closeScreen };
}
