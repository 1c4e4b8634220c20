import { Button, Group, Stack } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { PlusCircleIcon } from "@phosphor-icons/react";
import { sumBy } from "@utebook/domain/arithmetic";
import { formatHours } from "@utebook/domain/hours";
import type { ReactNode } from "react";

import type { Schemas } from "../api/types";
import { SummaryCard } from "../ui/SummaryCard";
import { BillingSection } from "./BillingSection";
import { BillingSummary } from "./BillingSummary";
import { ExtraLineModal } from "./ExtraLineModal";
import { ExtraRow } from "./ExtraRow";
import classes from "./JobBilling.module.css";
import { JobDetails } from "./JobDetails";
import { JobInvoices } from "./JobInvoices";
import { LabourRow } from "./LabourRow";
import { MaterialRow } from "./MaterialRow";
import { useLineSelection } from "./useLineSelection";

function describeHours({ labour, earlierShiftCount }: Schemas["JobBilling"]): string {
  const hours = formatHours(sumBy(labour, (item) => item.centihours));
  return earlierShiftCount > 0
    ? `${hours} in the latest ${labour.length} shifts`
    : `${hours} logged`;
}

export function JobBilling({ billing }: { billing: Schemas["JobBilling"] }): ReactNode {
  const { job, settings } = billing;
  const selection = useLineSelection(job);
  const [isAddingLine, addLineModal] = useDisclosure();
  const hasRate = settings.chargeOutRateCents !== null;
  return (
    <div className={classes.layout}>
      <Stack>
        <BillingSection
          title="Hours"
          detail={describeHours(billing)}
          emptyMessage="No hours yet. Shifts on this job appear when a phone syncs."
          items={billing.labour}
          selection={selection}
          renderItem={(item) => <LabourRow item={item} selection={selection} hasRate={hasRate} />}
        />
        <BillingSection
          title="Materials"
          detail={selection.isEnabled ? `${settings.markupBasisPoints / 100}% markup` : undefined}
          emptyMessage="No materials yet. Parts that workers scan appear when a phone syncs."
          items={billing.materials}
          selection={selection}
          renderItem={(item) => <MaterialRow item={item} selection={selection} />}
        />
        {billing.extras.length > 0 && (
          <BillingSection
            title="Other lines"
            items={billing.extras}
            selection={selection}
            renderItem={(item) => <ExtraRow jobId={job.id} item={item} selection={selection} />}
          />
        )}
        {selection.isEnabled && (
          <Group>
            <Button
              variant="default"
              leftSection={<PlusCircleIcon weight="fill" />}
              onClick={addLineModal.open}
            >
              Add a line
            </Button>
          </Group>
        )}
      </Stack>
      <div className={classes.summary}>
        <SummaryCard label="Next invoice">
          <BillingSummary billing={billing} selection={selection} />
        </SummaryCard>
      </div>
      <Stack>
        {billing.invoices.length > 0 && <JobInvoices invoices={billing.invoices} />}
        <JobDetails job={job} />
      </Stack>
      {isAddingLine && <ExtraLineModal jobId={job.id} onClose={addLineModal.close} />}
    </div>
  );
}
