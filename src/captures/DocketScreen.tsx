import { joinDetails } from "@utebook/domain/textFormats";
import { FilePdfIcon } from "phosphor-react-native/src/icons/FilePdf";
import { LockSimpleIcon } from "phosphor-react-native/src/icons/LockSimple";
import type { ReactNode } from "react";

import type { Capture } from "../entities/captures";
import { formatJobTitle } from "../jobs/jobLabels";
import { useJobLookup } from "../jobs/useJobs";
import { RejectionBanner } from "../session/RejectionBanner";
import { SyncRefreshControl } from "../session/SyncRefreshControl";
import { Button } from "../ui/Button";
import { StackHeader } from "../ui/Header";
import { IconTile } from "../ui/IconTile";
import { Row, RowGroup } from "../ui/Row";
import { Screen, ScrollBody } from "../ui/Screen";
import { SectionLabel } from "../ui/SectionLabel";
import { CapturePhoto } from "./CapturePhoto";
import { type CaptureEntry, findUploadFailureMessage, getCaptureState } from "./captureState";
import { DocketOptionButtons } from "./DocketOptionButtons";
import { DocketSummary } from "./DocketSummary";
import { SampleResultBanner } from "./SampleResultBanner";
import { useCaptureActions } from "./useCaptureActions";

function LockedOptions({ capture: { jobId, isPaidByWorker } }: { capture: Capture }): ReactNode {
  const getJob = useJobLookup();
  return (
    <RowGroup>
      <Row
        title={jobId === null ? "Not for a job" : formatJobTitle(getJob(jobId))}
        subtitle={joinDetails(
          isPaidByWorker && "You paid for this",
          "Only the office can change it now",
        )}
        leading={<IconTile icon={LockSimpleIcon} />}
      />
    </RowGroup>
  );
}

function DocketFiles({ capture }: { capture: Capture }): ReactNode {
  if (capture.mime === "application/pdf") {
    return (
      <>
        <SectionLabel title="File" />
        <RowGroup>
          <Row title={capture.documentName} leading={<IconTile icon={FilePdfIcon} />} />
        </RowGroup>
      </>
    );
  }
  const fileIndexes = [...Array(capture.fileCount).keys()];
  return (
    <>
      <SectionLabel title="Pages" detail={String(capture.fileCount)} />
      {fileIndexes.map((fileIndex) => (
        <CapturePhoto
          key={fileIndex}
          capture={capture}
          fileIndex={fileIndex}
          label={`Page ${fileIndex + 1}`}
        />
      ))}
    </>
  );
}

export function DocketScreen({ entry }: { entry: CaptureEntry }): ReactNode {
  const { setOptions, retryCapture, confirmDiscard } = useCaptureActions(entry);
  const { capture } = entry;
  const state = getCaptureState(entry);
  const canRetry = state === "failed" || findUploadFailureMessage(entry) !== null;
  const footer = (state === "failed" || state === "queued") && (
    <>
      {canRetry && <Button label="Retry" size="large" onPress={retryCapture} />}
      <Button label="Discard" variant="destructive" onPress={confirmDiscard} />
    </>
  );
  return (
    <Screen header={<StackHeader title="Docket" />} footer={footer}>
      <ScrollBody refreshControl={<SyncRefreshControl />}>
        {state !== "failed" && <RejectionBanner rejection={capture.rejection} />}
        <SampleResultBanner capture={capture} />
        <DocketSummary entry={entry} />
        {state === "approved" || state === "discarded" ? (
          <LockedOptions capture={capture} />
        ) : (
          <DocketOptionButtons options={capture} onChange={setOptions} />
        )}
        <DocketFiles capture={capture} />
      </ScrollBody>
    </Screen>
  );
}
