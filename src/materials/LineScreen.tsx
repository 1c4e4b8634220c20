import { formatQuantity } from "@utebook/domain/quantity";
import { useLocalSearchParams } from "expo-router";
import { LockKeyIcon } from "phosphor-react-native/src/icons/LockKey";
import { type ReactNode, useState } from "react";

import { type LocalMaterialLine, materialLineEntity } from "../entities/materials";
import { useSession } from "../session/contexts";
import { RejectionBanner } from "../session/RejectionBanner";
import { useRecordMap } from "../session/useRecords";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { SummaryCard } from "../ui/Card";
import { StackHeader } from "../ui/Header";
import { MissingRecordScreen } from "../ui/MissingRecordScreen";
import { Screen, ScrollBody } from "../ui/Screen";
import { SyncStateChip } from "../ui/SyncStateChip";
import { useUnsavedChangesGuard } from "../ui/useUnsavedChangesGuard";
import { canEditLine } from "./jobMaterials";
import { LineDetails } from "./LineDetails";
import { LineFields } from "./LineFields";
import { LineSummary } from "./LineSummary";
import { QuantityStepper } from "./QuantityStepper";
import { useLineForm } from "./useLineForm";
import { useLineActions } from "./useMaterials";

interface LineEditorProps {
  line: LocalMaterialLine;
  onRemove: (line: LocalMaterialLine) => void;
}

function getReadOnlyMessage(line: LocalMaterialLine): string {
  return line.status === "invoiced"
    ? "Invoiced. Ask the office if it needs changing."
    : "You can change only the lines that you added.";
}

function LineEditor({ line, onRemove }: LineEditorProps): ReactNode {
  const isEditable = canEditLine(line, useSession().workerId);
  const { updateLine, removeLine } = useLineActions();
  const form = useLineForm({ description: line.description, qty: formatQuantity(line.qty) });
  const leaveScreen = useUnsavedChangesGuard(form.formState.isDirty && isEditable);

  async function leaveAfter(change: Promise<boolean>): Promise<void> {
    if (await change) {
      leaveScreen();
    }
  }

  function removeAndLeave(): Promise<void> {
    onRemove(line);
    return leaveAfter(removeLine(line));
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
        isDisabled={!isEditable}
        isBusy={form.formState.isSubmitting}
        onPress={form.handleSubmit((values) => leaveAfter(updateLine(line.id, values)))}
      />
      <Button
        label="Remove from job"
        variant="destructive"
        isDisabled={!isEditable}
        onPress={removeAndLeave}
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
            <QuantityStepper text={formatQuantity(line.qty)} product={line} />
          </>
        )}
        <LineDetails line={line} />
      </ScrollBody>
    </Screen>
  );
}

export function LineScreen(): ReactNode {
  const { lineId } = useLocalSearchParams<{ lineId: string }>();
  // A line removed here stays on screen while the screen closes.
  const [removedLine, setRemovedLine] = useState<LocalMaterialLine>();
  const line = useRecordMap(materialLineEntity).get(lineId) ?? removedLine;
  return line ? (
    <LineEditor key={line.id} line={line} onRemove={setRemovedLine} />
  ) : (
    <MissingRecordScreen noun="Material" />
  );
}
