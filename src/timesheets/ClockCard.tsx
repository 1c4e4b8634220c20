import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import { type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useCurrentTime } from "../device/useCurrentTime";
import type { Job } from "../entities/job";
import { shiftEntity } from "../entities/shift";
import { formatJobSubtitle } from "../jobs/jobLabels";
import { JobNotListedButton } from "../jobs/JobNotListedButton";
import { JobPickerSheet } from "../jobs/JobPickerSheet";
import { useRecords } from "../session/useRecords";
import { SummaryCard } from "../ui/Card";
import { FIXED_AREA_MAX_FONT_SCALE, MaxFontScaleContext } from "../ui/fontScale";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { ScalePressable } from "../ui/ScalePressable";
import { Text } from "../ui/Text";
import { MIN_TOUCH_SIZE } from "../ui/theme";
import { ClockButtons } from "./ClockButtons";
import { ClockWarning } from "./ClockWarning";
import { isShiftForgotten } from "./openShift";
import { ShiftTimer } from "./ShiftTimer";
import { useClock } from "./useClock";
import { useClockJob } from "./useClockJob";
import { useOpenShift, useRecentJobIds } from "./useShifts";

// The screen width at which both buttons just fit on one line, at the standard text size.
const MIN_SCALED_WIDTH = 278;

function JobButton({ job, onPress }: { job: Job | undefined; onPress: () => void }): ReactNode {
  return (
    <ScalePressable
      accessibilityLabel={job ? `Change job, ${job.customerName}` : "Choose a job"}
      onPress={onPress}
      style={styles.jobButton}
    >
      <View style={layout.tightRow}>
        <Text variant="rowTitle" numberOfLines={1} style={layout.shrink}>
          {job?.customerName ?? "Choose a job"}
        </Text>
        <Icon icon={CaretDownIcon} size={15} weight="bold" />
      </View>
      <Text variant="secondary" color="muted" numberOfLines={1}>
        {job ? formatJobSubtitle(job) : "Your hours go on its invoice"}
      </Text>
    </ScalePressable>
  );
}

export function ClockCard(): ReactNode {
  const now = useCurrentTime();
  const controls = useClock();
  const allShifts = useRecords(shiftEntity);
  const openShift = useOpenShift();
  const recentJobIds = useRecentJobIds();
  const { job, chooseJob } = useClockJob(openShift, recentJobIds);
  const [pickerPurpose, setPickerPurpose] = useState<"choose" | "clockOn" | null>(null);
  const { width } = useWindowDimensions();
  const closePicker = (): void => setPickerPurpose(null);

  async function selectJob(selectedJob: Job): Promise<void> {
    closePicker();
    if (openShift || pickerPurpose === "clockOn") {
      await controls.startWorkOn(selectedJob);
    } else {
      chooseJob(selectedJob.id);
    }
  }

  return (
    <MaxFontScaleContext value={Math.min(width / MIN_SCALED_WIDTH, FIXED_AREA_MAX_FONT_SCALE)}>
      <SummaryCard style={styles.card}>
        <View style={[layout.row, styles.status]}>
          <JobButton job={job} onPress={() => setPickerPurpose("choose")} />
          {openShift && !isShiftForgotten(openShift, allShifts, now) && (
            <ShiftTimer shift={openShift} />
          )}
        </View>
        {openShift && <ClockWarning openShift={openShift} now={now} controls={controls} />}
        <ClockButtons
          openShift={openShift}
          now={now}
          controls={controls}
          onClockOn={() => (job ? controls.clockOn(job) : setPickerPurpose("clockOn"))}
        />
      </SummaryCard>
      <JobPickerSheet
        title={openShift ? "Switch to which job?" : "Which job?"}
        isOpen={pickerPurpose !== null}
        onClose={closePicker}
        selectedJobId={job?.id ?? null}
        recentJobIds={recentJobIds}
        onSelect={selectJob}
        renderFooter={(query) => <JobNotListedButton query={query} onNavigate={closePicker} />}
      />
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12, paddingTop: 8, gap: 6 },
  status: { minHeight: 50, paddingHorizontal: 6 },
  jobButton: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
});
