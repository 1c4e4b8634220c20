import { Button, Group } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { CopyIcon, PencilSimpleIcon } from "@phosphor-icons/react";
import type { MouseEvent, ReactNode } from "react";
import { Link } from "react-router";

import type { Schemas } from "../api/types";
import { confirmAction } from "../ui/confirmAction";
import { Form } from "../ui/Form";
import { Notice } from "../ui/Notice";
import { PageHeader } from "../ui/PageHeader";
import { StatusChip } from "../ui/StatusChip";
import { UnsavedChangesGuard } from "../ui/UnsavedChangesGuard";
import { AmountsNotice } from "./AmountsNotice";
import { formatBillSource, getBillTexts } from "./billLabels";
import { BillLayout } from "./BillLayout";
import { BookkeepingInputs } from "./BookkeepingInputs";
import { DocketInputs } from "./DocketInputs";
import { DuplicateModal } from "./DuplicateModal";
import { useDraftBill } from "./useDraftBill";
import { useDuplicateBill } from "./useDuplicateBill";

export function DraftBill({ review }: { review: Schemas["BillReview"] }): ReactNode {
  const { bill, draftIndex, draftCount, nextDraftId } = review;
  const { form, isDeciding, saveDraft, approveBill, discardBill } = useDraftBill(review);
  const duplicate = useDuplicateBill(bill.id, form.values);
  const [isComparing, comparison] = useDisclosure();

  /** The second click of a double-click can reach the next draft's button. */
  function handleApproveClick({ detail: clickCount }: MouseEvent): void {
    if (clickCount <= 1) {
      void approveBill();
    }
  }

  function confirmDiscard(): void {
    confirmAction({
      title: "Discard this bill?",
      message: "It won’t be charged or exported. You can reopen it from Discarded.",
      confirmLabel: "Discard bill",
      tone: "danger",
      onConfirm: () => void discardBill(),
    });
  }

  const formFooter = (
    <Group gap="sm" justify="flex-end">
      {nextDraftId !== null && (
        <Button variant="subtle" component={Link} to={`/bills/${nextDraftId}`}>
          Skip for now
        </Button>
      )}
      <Button type="submit" variant="default" loading={form.submitting}>
        Save draft
      </Button>
    </Group>
  );
  return (
    <>
      <PageHeader
        parentPath="/bills"
        title={`Draft ${getBillTexts(form.values).noun}`}
        subtitle={formatBillSource(bill)}
        status={
          <StatusChip
            tone="info"
            icon={PencilSimpleIcon}
            label={`${draftIndex + 1} of ${draftCount} to check`}
          />
        }
      >
        <Button variant="default" disabled={isDeciding} onClick={confirmDiscard}>
          Discard
        </Button>
        <Button
          variant={duplicate ? "default" : "filled"}
          loading={isDeciding}
          onClick={handleApproveClick}
        >
          Approve
        </Button>
        {duplicate && <Button onClick={comparison.open}>Compare duplicate</Button>}
      </PageHeader>
      <BillLayout bill={bill}>
        <Form form={form} onSubmit={saveDraft} footer={formFooter}>
          <DocketInputs form={form} doubtfulFields={bill.doubtfulFields} />
          <AmountsNotice values={form.values} />
          {duplicate && (
            <Notice tone="warning" icon={CopyIcon} role="status">
              This looks like the same purchase as a bill from {duplicate.workerName}.
            </Notice>
          )}
          <BookkeepingInputs form={form} workerName={bill.workerName} />
        </Form>
      </BillLayout>
      <UnsavedChangesGuard hasChanges={() => form.isDirty()} />
      {isComparing && duplicate && (
        <DuplicateModal
          bill={bill}
          duplicate={duplicate}
          onDiscard={() => {
            comparison.close();
            void discardBill();
          }}
          onClose={comparison.close}
        />
      )}
    </>
  );
}
