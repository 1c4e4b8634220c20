import { formatQuantity } from "@utebook/domain/quantity";
import { useLocalSearchParams } from "expo-router";
import { LockKeyIcon } from "phosphor-react-native/src/icons/LockKey";
import type { ReactNode } from "react";

import { useErrorHaptic } from "../device/useErrorHaptic";
import { type LocalMaterialLine, materialLineEntity } from "../entities/materials";
import { useSession } from "../session/contexts";
import { RejectionBanner } from "../session/RejectionBanner";
import { useDiscardCount } from "../session/useDiscardCount";
import { useFormSaver } from "../session/useFormSaver";
import { useRecordMap } from "../session/useRecords";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { SummaryCard } from "../ui/Card";
import { Field } from "../ui/Field";
import { StackHeader } from "../ui/Header";
import { MissingRecordScreen } from "../ui/MissingRecordScreen";
import { Screen, ScrollBody } from "../ui/Screen";
import { SyncStateChip } from "../ui/SyncStateChip";
import { useAction } from "../ui/useAction";
import { useRetainedValue } from "../ui/useRetainedValue";
import { useTapGuard } from "../ui/useTapGuard";
import { useUnsavedChangesGuard } from "../ui/useUnsavedChangesGuard";
import { LineDetails } from "./LineDetails";
import { LineFields } from "./LineFields";
import { LineSummary } from "./LineSummary";
import { canEditLine } from "./materialLines";
import { QuantityStepper } from "./QuantityStepper";
import { useLineActions } from "./useLineActions";
import { type LineFormOutput, useLineForm } from "./useLineForm";

function getReadOnlyMessage(line: LocalMaterialLine): string {
  return line.status === "invoiced"
    ? "Invoiced. Ask the office if it needs changing."
    : "You can change only the lines that you added.";
}

function LineEditor({ line }: { line: LocalMaterialLine }): ReactNode {
  const isEditable = canEditLine(line, useSession().workerId);
  const saveRecord = useFormSaver(materialLineEntity, line.id);
  const { removeLine } = useLineActions();
  const runAction = useAction();
  const playErrorHaptic = useErrorHaptic();
  const guardTap = useTapGuard();
  const form = useLineForm({ description: line.description, qty: formatQuantity(line.qty) });
  const closeScreen = useUnsavedChangesGuard(form.formState.isDirty && isEditable);

  async function closeAfterWrite(write: Promise<boolean>): Promise<void> {
    if (await write) {
      closeScreen();
    }
  }

  async function saveValues(values: LineFormOutput): Promise<void> {
    if (!form.formState.isDirty) {
      closeScreen();
      return;
    }
    // Only an unpriced line has a description field.
    const changes = line.unitPriceCents === null ? values : { qty: values.qty };
    await closeAfterWrite(runAction(() => saveRecord({ ...line, ...changes })));
  }

  const header = (
    <StackHeader title="Material">
      <SyncStateChip syncState={line.syncState} />
    </StackHeader>
  );
  const footer = (
    <>
      <Button
        label="Save"
        size="large"
        isDisabled={!isEditable}
        isBusy={form.formState.isSubmitting}
        onPress={form.handleSubmit(saveValues, playErrorHaptic)}
      />
      <Button
        label="Remove from job"
        variant="destructive"
        size="compact"
        isDisabled={!isEditable}
        onPress={() => guardTap(() => closeAfterWrite(removeLine(line)))}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <ScrollBody>
        <RejectionBanner rejection={line.rejection} />
        <SummaryCard>
          <LineSummary line={line} />
        </SummaryCard>
        {isEditable ? (
          <LineFields control={form.control} product={line} />
        ) : (
          <>
            <Banner message={getReadOnlyMessage(line)} icon={LockKeyIcon} />
            <Field label="Quantity">
              <QuantityStepper text={formatQuantity(line.qty)} product={line} />
            </Field>
          </>
        )}
        <LineDetails line={line} />
      </ScrollBody>
    </Screen>
  );
}

export function LineScreen(): ReactNode {
  const { lineId } = useLocalSearchParams<{ lineId: string }>();
  const line = useRetainedValue(useRecordMap(materialLineEntity).get(lineId));
  const discardCount = useDiscardCount(line);
  return line ? (
    <LineEditor key={`${line.id} ${discardCount}`} line={line} />
  ) : (
    <MissingRecordScreen noun="Material" />
  );
}
