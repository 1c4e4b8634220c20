import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { CircleIcon } from "phosphor-react-native/src/icons/Circle";
import { WrenchIcon } from "phosphor-react-native/src/icons/Wrench";
import { type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { formatJobTitle, formatShortJobTitle } from "../jobs/jobLabels";
import { JobPickerSheet } from "../jobs/JobPickerSheet";
import { useJobLookup } from "../jobs/useJobs";
import { useRecentJobIds } from "../timesheets/useShifts";
import { Button } from "../ui/Button";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { ScalePressable } from "../ui/ScalePressable";
import { Text } from "../ui/Text";
import { MIN_TOUCH_SIZE, RADIUS, useColors } from "../ui/theme";
import type { DocketOptions } from "./scanStore";

interface DocketOptionButtonsProps {
  options: DocketOptions;
  onChange: (changes: Partial<DocketOptions>) => void;
}

const MIN_JOB_BUTTON_WIDTH = 120;

export function DocketOptionButtons({
  options: { jobId, isPaidByWorker },
  onChange,
}: DocketOptionButtonsProps): ReactNode {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const getJob = useJobLookup();
  const recentJobIds = useRecentJobIds();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const job = jobId === null ? null : getJob(jobId);

  function selectJob(selectedJobId: string | null): void {
    setIsPickerOpen(false);
    onChange({ jobId: selectedJobId });
  }

  return (
    <View style={layout.wrappingRow}>
      <Button
        label={job ? formatShortJobTitle(job) : "Add job"}
        accessibilityLabel={job ? `Job, ${formatJobTitle(job)}` : "Add job"}
        variant="secondary"
        size="compact"
        icon={WrenchIcon}
        iconWeight="fill"
        numberOfLines={1}
        onPress={() => setIsPickerOpen(true)}
        style={[styles.option, { flexBasis: MIN_JOB_BUTTON_WIDTH * fontScale }]}
      />
      <ScalePressable
        role="checkbox"
        accessibilityLabel="I paid for this"
        aria-checked={isPaidByWorker}
        onPress={() => onChange({ isPaidByWorker: !isPaidByWorker })}
        style={[
          layout.tightRow,
          layout.center,
          styles.option,
          styles.checkbox,
          { backgroundColor: colors.raised },
        ]}
      >
        {isPaidByWorker ? (
          <Icon icon={CheckCircleIcon} size={22} color="accentText" weight="fill" />
        ) : (
          <Icon icon={CircleIcon} size={22} color="muted" weight="bold" />
        )}
        <Text variant="strong">I paid for this</Text>
      </ScalePressable>
      <JobPickerSheet
        title="Which job is it for?"
        isOpen={isPickerOpen}
        selectedJobId={job?.id ?? null}
        recentJobIds={recentJobIds}
        onSelect={({ id }) => selectJob(id)}
        onClose={() => setIsPickerOpen(false)}
        renderFooter={() => (
          <Button label="Not for a job" variant="secondary" onPress={() => selectJob(null)} />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1, maxWidth: "100%", paddingHorizontal: 8 },
  checkbox: { minHeight: MIN_TOUCH_SIZE, paddingVertical: 7, borderRadius: RADIUS.full },
});
