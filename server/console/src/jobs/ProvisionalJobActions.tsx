import { Button } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import type { ReactNode } from "react";

import type { Schemas } from "../api/types";
import { JobFormModal } from "./JobFormModal";
import { MergeJobModal } from "./MergeJobModal";

interface ProvisionalJobActionsProps {
  job: Schemas["Job"];
  size?: "sm" | "md";
}

export function ProvisionalJobActions({ job, size }: ProvisionalJobActionsProps): ReactNode {
  const [isMerging, mergeModal] = useDisclosure();
  const [isConfirming, confirmModal] = useDisclosure();
  return (
    <>
      <Button
        variant="default"
        size={size}
        aria-label={`Merge ${job.customerName}`}
        onClick={mergeModal.open}
      >
        Merge
      </Button>
      <Button size={size} aria-label={`Confirm ${job.customerName}`} onClick={confirmModal.open}>
        Confirm
      </Button>
      {isMerging && <MergeJobModal job={job} onClose={mergeModal.close} />}
      {isConfirming && <JobFormModal job={job} onClose={confirmModal.close} />}
    </>
  );
}
