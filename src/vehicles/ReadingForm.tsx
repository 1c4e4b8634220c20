import { formatKm } from "@utebook/domain/odometer";
import { joinDetails } from "@utebook/domain/textFormats";
import { router } from "expo-router";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import { type ReactNode, useState } from "react";
import { Keyboard, StyleSheet } from "react-native";

import { useCurrentTime } from "../device/useCurrentTime";
import { type LocalReading, readingEntity } from "../entities/vehicles";
import { PhotoField } from "../photos/PhotoField";
import { SavedPhoto } from "../photos/SavedPhoto";
import { useSession } from "../session/contexts";
import { DeleteRecordButton } from "../session/DeleteRecordButton";
import { RejectionBanner } from "../session/RejectionBanner";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { SummaryCard } from "../ui/Card";
import { formatRecentInstant } from "../ui/dateFormats";
import { FormTextField } from "../ui/FormTextField";
import { StackHeader } from "../ui/Header";
import { navigateBack } from "../ui/navigation";
import { Screen, ScrollBody } from "../ui/Screen";
import { SyncStateChip } from "../ui/SyncStateChip";
import { Text } from "../ui/Text";
import { OdometerInput } from "./OdometerInput";
import { describePreviousReading, isLowerDraft, type NewReading } from "./readingDraft";
import { useReadingForm } from "./useReadingForm";
import { useVehicle } from "./useVehicleRecords";

interface ReadingFormProps {
  reading: NewReading | LocalReading;
  /** True when the clock opened the form, rather than the worker. */
  isPrompted?: boolean;
}

/** Corrects a stored reading, or logs one that has not been saved yet. */
export function ReadingForm({ reading, isPrompted = false }: ReadingFormProps): ReactNode {
  const { workerId } = useSession();
  const now = useCurrentTime();
  const vehicle = useVehicle(reading.vehicleId);
  const { form, photo, previousReading, getFormHref, submitForm, closeScreen } =
    useReadingForm(reading);
  const storedReading = "syncState" in reading ? reading : null;
  // Every number is lower until it is fully typed, so the warning waits for the worker to move on.
  const [isTyping, setIsTyping] = useState(false);
  const kmText = form.watch("km");
  const isLower = isLowerDraft(kmText, previousReading);
  const hasWarning = isLower && !isTyping;

  function startTyping(): void {
    setIsTyping(true);
    form.clearErrors("note");
  }

  function editNumber(): void {
    startTyping();
    form.setFocus("km");
  }

  async function saveReading(): Promise<void> {
    Keyboard.dismiss();
    setIsTyping(false);
    // A note that was written before the warning appeared does not answer it.
    await (isLower && !hasWarning ? form.trigger() : submitForm());
  }

  const header = (
    <StackHeader title={storedReading ? "Edit reading" : "Log odometer"}>
      {storedReading && <SyncStateChip syncState={storedReading.syncState} />}
      {isPrompted && (
        <Button label="Not now" variant="plain" size="compact" onPress={navigateBack} />
      )}
    </StackHeader>
  );
  const footer = (
    <>
      {hasWarning && <Button label="Fix the number" size="large" onPress={editNumber} />}
      <Button
        label={hasWarning ? "Save with note" : "Save reading"}
        variant={hasWarning ? "secondary" : "primary"}
        size={hasWarning ? "regular" : "large"}
        isBusy={form.formState.isSubmitting}
        onPress={saveReading}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <ScrollBody>
        {storedReading && <RejectionBanner rejection={storedReading.rejection} />}
        <SummaryCard style={styles.card}>
          <Text variant="secondary" color="muted">
            {joinDetails(vehicle?.model, formatRecentInstant(reading.at, now))}
          </Text>
          <OdometerInput
            control={form.control}
            autoFocus={!storedReading}
            onChange={startTyping}
            onBlur={() => setIsTyping(false)}
          />
          <Text variant="secondary" color="muted">
            {describePreviousReading(kmText, previousReading)}
          </Text>
        </SummaryCard>
        {hasWarning && (
          <Banner message="New vehicle/odometer replaced?" icon={WarningIcon} tone="warning" />
        )}
        <FormTextField
          control={form.control}
          name="note"
          label="Note"
          placeholder={hasWarning ? "What happened?" : "Optional"}
          autoComplete="off"
        />
        {/* A saved photo is the evidence for a correction, so it cannot be replaced. */}
        {reading.photoId === null ? (
          <PhotoField draft={photo} hint="Optional" getFormHref={getFormHref} />
        ) : (
          <SavedPhoto photoId={reading.photoId} label="Odometer photo" />
        )}
        {hasWarning && previousReading?.workerId === workerId && (
          <Button
            label="Edit the previous reading"
            variant="plain"
            icon={PencilSimpleIcon}
            size="compact"
            onPress={() => router.push(`/odometer/${previousReading.id}`)}
          />
        )}
        {storedReading && (
          <DeleteRecordButton
            entity={readingEntity}
            recordId={reading.id}
            noun="reading"
            message={`${formatKm(storedReading.km)} comes out of the log book.`}
            onDeleted={closeScreen}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
});
