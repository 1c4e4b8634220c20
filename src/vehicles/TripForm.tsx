import { zodResolver } from "@hookform/resolvers/zod";
import { getLocalDate } from "@utebook/domain/localDate";
import { formatRoute, isTripSuggested } from "@utebook/domain/trips";
import moment from "moment";
import type { ReactNode } from "react";
import { useController, useForm, type UseFormReturn } from "react-hook-form";
import { View } from "react-native";

import { useCurrentTime } from "../device/useCurrentTime";
import { useErrorHaptic } from "../device/useErrorHaptic";
import type { LocalTrip, Trip } from "../entities/vehicles";
import { RejectionBanner } from "../session/RejectionBanner";
import { Button } from "../ui/Button";
import { SummaryCard } from "../ui/Card";
import { Columns } from "../ui/Columns";
import { formatShortDate } from "../ui/dateFormats";
import { DateTimeField } from "../ui/DateTimeField";
import { FormTextField } from "../ui/FormTextField";
import { StackHeader } from "../ui/Header";
import { Screen, ScrollBody } from "../ui/Screen";
import { SyncStateChip } from "../ui/SyncStateChip";
import { Text } from "../ui/Text";
import { useTapGuard } from "../ui/useTapGuard";
import { useUnsavedChangesGuard } from "../ui/useUnsavedChangesGuard";
import { applyTripDraft, createTripDraft, type TripDraft, tripDraftSchema } from "./tripDraft";
import { TripFields } from "./TripFields";
import { useTripActions } from "./useTripActions";

function SuggestedRoute({ trip }: { trip: Trip }): ReactNode {
  return (
    <SummaryCard>
      <View>
        <Text role="heading" variant="heading">
          {formatRoute(trip)}
        </Text>
        <Text variant="secondary" color="muted">
          Suggested from your shifts on {formatShortDate(trip.date)}
        </Text>
      </View>
    </SummaryCard>
  );
}

function RouteFields({ form }: { form: UseFormReturn<TripDraft> }): ReactNode {
  const { control, setFocus } = form;
  const { field, fieldState } = useController({ control, name: "date" });
  const inputProps = { control, autoCapitalize: "words", autoComplete: "off" } as const;
  return (
    <>
      <DateTimeField
        label="Date"
        mode="date"
        value={moment(field.value).toDate()}
        error={fieldState.error?.message}
        onChange={(date) => field.onChange(getLocalDate(date))}
      />
      <Columns>
        <FormTextField
          name="fromLabel"
          label="From"
          onNext={() => setFocus("toLabel")}
          {...inputProps}
        />
        <FormTextField
          name="toLabel"
          label="To"
          onNext={() => setFocus("purpose")}
          {...inputProps}
        />
      </Columns>
    </>
  );
}

/** Edits a stored trip, or adds one that has not been saved yet. */
export function TripForm({ trip }: { trip: Trip | LocalTrip }): ReactNode {
  const playErrorHaptic = useErrorHaptic();
  const { saveTrip, removeTrip } = useTripActions();
  const guardTap = useTapGuard();
  const today = getLocalDate(new Date(useCurrentTime()));
  const isSuggested = isTripSuggested(trip);
  const storedTrip = "syncState" in trip ? trip : null;
  const schema = tripDraftSchema.refine((draft) => isSuggested || draft.date <= today, {
    path: ["date"],
    message: "Choose today or an earlier day.",
  });
  const form = useForm({
    defaultValues: createTripDraft(trip),
    resolver: zodResolver(schema),
    mode: "onTouched",
  });
  const closeScreen = useUnsavedChangesGuard(form.formState.isDirty);

  async function closeAfterWrite(write: Promise<boolean>): Promise<void> {
    if (await write) {
      closeScreen();
    }
  }

  const footer = (
    <>
      <Button
        label={trip.decision === "rejected" ? "Confirm trip" : "Save trip"}
        size="large"
        isBusy={form.formState.isSubmitting}
        onPress={form.handleSubmit(
          (draft) => closeAfterWrite(saveTrip(applyTripDraft(trip, draft), "Trip saved")),
          playErrorHaptic,
        )}
      />
      {storedTrip && trip.decision !== "rejected" && (
        <Button
          label={isSuggested ? "Reject trip" : "Delete trip"}
          variant="destructive"
          size="compact"
          onPress={() => guardTap(() => closeAfterWrite(removeTrip(trip)))}
        />
      )}
    </>
  );
  const header = (
    <StackHeader title={storedTrip ? "Edit trip" : "Add a trip"}>
      {storedTrip && <SyncStateChip syncState={storedTrip.syncState} />}
    </StackHeader>
  );
  return (
    <Screen header={header} footer={footer}>
      <ScrollBody>
        {storedTrip && <RejectionBanner rejection={storedTrip.rejection} />}
        {isSuggested ? <SuggestedRoute trip={trip} /> : <RouteFields form={form} />}
        <TripFields trip={trip} control={form.control} />
      </ScrollBody>
    </Screen>
  );
}
