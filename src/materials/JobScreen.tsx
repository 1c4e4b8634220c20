import { router } from "expo-router";
import { BarcodeIcon } from "phosphor-react-native/src/icons/Barcode";
import { PlayIcon } from "phosphor-react-native/src/icons/Play";
import { TimerIcon } from "phosphor-react-native/src/icons/Timer";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useCurrentTime } from "../device/useCurrentTime";
import { shiftEntity } from "../entities/shift";
import { formatJobNumber } from "../jobs/jobLabels";
import { useJobLookup } from "../jobs/useJobs";
import { SyncRefreshControl } from "../session/SyncRefreshControl";
import { useRecords } from "../session/useRecords";
import { useSyncStatus } from "../session/useSyncStatus";
import { JobHours } from "../timesheets/JobHours";
import { useClock } from "../timesheets/useClock";
import { Button } from "../ui/Button";
import { Chip } from "../ui/Chip";
import { formatRecentInstant } from "../ui/dateFormats";
import { GroupedList } from "../ui/GroupedList";
import { StackHeader } from "../ui/Header";
import { IconTile } from "../ui/IconTile";
import { layout } from "../ui/layout";
import { Row, RowGroup } from "../ui/Row";
import { Screen } from "../ui/Screen";
import { SectionLabel } from "../ui/SectionLabel";
import { GAP } from "../ui/theme";
import { JobSummary } from "./JobSummary";
import { MaterialRow } from "./MaterialRow";
import { useJobLines, useRouteJob } from "./useMaterials";

function NoMaterials(): ReactNode {
  return (
    <View style={[layout.column, styles.noMaterials]}>
      <SectionLabel title="Materials" />
      <RowGroup>
        <Row
          title="No materials yet"
          subtitle="Scan each part as you fit it, so that it reaches the invoice."
          leading={<IconTile icon={BarcodeIcon} color="muted" />}
        />
      </RowGroup>
    </View>
  );
}

export function JobScreen(): ReactNode {
  const now = useCurrentTime();
  const { clockOn } = useClock();
  const job = useRouteJob();
  const getJob = useJobLookup();
  const lines = useJobLines(job.id);
  const shifts = useRecords(shiftEntity).filter((shift) => getJob(shift.jobId).id === job.id);
  const { lastSyncAt } = useSyncStatus();
  const syncTime = lastSyncAt && formatRecentInstant(lastSyncAt, now).replace("today, ", "");
  const priceNote = syncTime ? `Prices as of last sync, ${syncTime}` : undefined;

  const header = (
    <StackHeader title={formatJobNumber(job)}>
      {shifts.some((shift) => shift.endAt === null) ? (
        <Chip label="Clocked on" icon={TimerIcon} tone="success" />
      ) : (
        <Button
          label="Clock on"
          variant="secondary"
          size="compact"
          icon={PlayIcon}
          iconWeight="fill"
          onPress={() => clockOn(job)}
        />
      )}
    </StackHeader>
  );
  const addButton = (
    <Button
      label="Add material"
      size="large"
      icon={BarcodeIcon}
      onPress={() => router.navigate(`/material/scan?jobId=${job.id}`)}
    />
  );
  return (
    <Screen header={header} footer={addButton}>
      <GroupedList
        header={<JobSummary job={job} shifts={shifts} lines={lines} now={now} />}
        sections={[{ title: "Materials", detail: priceNote, items: lines }]}
        getKey={(line) => line.id}
        renderRow={(line) => <MaterialRow key={line.id} line={line} />}
        emptyState={<NoMaterials />}
        footer={
          <View style={layout.column}>
            <JobHours shifts={shifts} now={now} />
          </View>
        }
        refreshControl={<SyncRefreshControl />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  noMaterials: { marginBottom: GAP },
});
