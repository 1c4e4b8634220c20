import { formatQuantity } from "@utebook/domain/quantity";
import { Image } from "expo-image";
import { useLocalSearchParams } from "expo-router";
import { LockKeyIcon } from "phosphor-react-native/src/icons/LockKey";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { type LocalMaterialLine, materialLineEntity } from "../entities/materials";
import { getPhotoFileName } from "../entities/photo";
import { useSession } from "../session/contexts";
import { RejectionBanner } from "../session/RejectionBanner";
import { useAttachmentUri } from "../session/useAttachmentUri";
import { useRecordMap } from "../session/useRecords";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { SummaryCard } from "../ui/Card";
import { StackHeader } from "../ui/Header";
import { MissingRecordScreen } from "../ui/MissingRecordScreen";
import { Screen, ScrollBody } from "../ui/Screen";
import { SyncStateChip } from "../ui/SyncStateChip";
import { RADIUS } from "../ui/theme";
import { useUnsavedChangesGuard } from "../ui/useUnsavedChangesGuard";
import { canEditLine } from "./jobMaterials";
import { LineFields } from "./LineFields";
import { formatLineAuthor } from "./lineLabels";
import { LineSummary } from "./LineSummary";
import { QuantityStepper } from "./QuantityStepper";
import { useLineForm } from "./useLineForm";
import { useLineActions } from "./useMaterials";

function getReadOnlyMessage(line: LocalMaterialLine): string {
  return line.status === "invoiced"
    ? "Invoiced. Ask the office if it needs changing."
    : `Added by ${formatLineAuthor(line)}. You can change only your own lines.`;
}

function LinePhoto({ photoId }: { photoId: string }): ReactNode {
  const uri = useAttachmentUri(getPhotoFileName(photoId));
  return uri !== null && <Image source={{ uri }} alt="Photo of the part" style={styles.photo} />;
}

function LineEditor({ line }: { line: LocalMaterialLine }): ReactNode {
  const isEditable = canEditLine(line, useSession().workerId);
  const { updateLine, removeLine } = useLineActions();
  const form = useLineForm({ description: line.description, qty: formatQuantity(line.qty) });
  const leaveScreen = useUnsavedChangesGuard(form.formState.isDirty && isEditable);

  async function leaveAfter(change: Promise<boolean>): Promise<void> {
    if (await change) {
      leaveScreen();
    }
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
        onPress={() => leaveAfter(removeLine(line))}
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
        {line.photoId !== null && <LinePhoto photoId={line.photoId} />}
      </ScrollBody>
    </Screen>
  );
}

export function LineScreen(): ReactNode {
  const { lineId } = useLocalSearchParams<{ lineId: string }>();
  const line = useRecordMap(materialLineEntity).get(lineId);
  return line ? <LineEditor key={line.id} line={line} /> : <MissingRecordScreen noun="Material" />;
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 4 / 3, borderRadius: RADIUS.card },
});
