import { Button } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { CheckIcon, DeviceMobileIcon, UsersIcon, WrenchIcon } from "@phosphor-icons/react";
import type { ReactNode } from "react";
import { Link } from "react-router";

import { api } from "../api/client";
import { JobFormModal } from "../jobs/JobFormModal";
import { useHasOnlyDefaultJobs } from "../jobs/queries";
import { Row, RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";
import { StatusChip } from "../ui/StatusChip";
import { WorkerFormModal } from "../workers/WorkerFormModal";

const DONE_CHIP = <StatusChip tone="success" icon={CheckIcon} label="Done" />;

/** Shown until the business has a worker, a job of its own and a paired phone. */
export function FirstSteps({ hasPhone }: { hasPhone: boolean }): ReactNode {
  const [isAddingWorker, workerModal] = useDisclosure();
  const [isAddingJob, jobModal] = useDisclosure();
  const { data: workers } = api.useQuery("get", "/api/workers");
  const hasJob = !useHasOnlyDefaultJobs();
  const hasWorker = (workers?.length ?? 0) > 0;
  const stepStates = [hasWorker, hasJob, hasPhone];
  const doneCount = stepStates.filter(Boolean).length;
  if (!workers || doneCount === stepStates.length) {
    return null;
  }
  const onlyWorker = workers.length === 1 ? workers[0] : undefined;
  return (
    <Section title="First steps" detail={`${doneCount} of ${stepStates.length} done`}>
      <RowGroup label="First steps">
        <Row icon={UsersIcon} title="Your crew" subtitle="A name and an hourly rate">
          {hasWorker ? DONE_CHIP : <Button onClick={workerModal.open}>Add a worker</Button>}
        </Row>
        <Row icon={WrenchIcon} title="Your jobs" subtitle="What they clock on to">
          {hasJob ? (
            DONE_CHIP
          ) : (
            <Button variant={hasWorker ? "filled" : "default"} onClick={jobModal.open}>
              Add a job
            </Button>
          )}
        </Row>
        <Row icon={DeviceMobileIcon} title="Their phones" subtitle="One scan on the office Wi-Fi">
          {hasPhone ? (
            DONE_CHIP
          ) : (
            <Button
              component={Link}
              to={onlyWorker ? `/phones?workerId=${onlyWorker.id}` : "/phones"}
              variant={hasWorker && hasJob ? "filled" : "default"}
            >
              Pair a phone
            </Button>
          )}
        </Row>
      </RowGroup>
      {isAddingWorker && <WorkerFormModal onClose={workerModal.close} />}
      {isAddingJob && <JobFormModal onClose={jobModal.close} />}
    </Section>
  );
}
