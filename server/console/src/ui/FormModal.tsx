import { Button, Modal, Text } from "@mantine/core";
import { type ReactNode, useState } from "react";

import { DialogFooter } from "./DialogFooter";
import { Form, type FormProps } from "./Form";
import { UnsavedChangesGuard } from "./UnsavedChangesGuard";

interface FormModalProps<TValues> extends Omit<FormProps<TValues>, "footer"> {
  title: string;
  submitLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** A CSS length. */
  width?: string;
  onClose: () => void;
}

/** Open while mounted. It closes after a successful submit, and asks before discarding changes. */
export function FormModal<TValues extends object>({
  title,
  submitLabel,
  cancelLabel = "Cancel",
  isDestructive = false,
  width = "34rem",
  form,
  onSubmit,
  onClose,
  children,
}: FormModalProps<TValues>): ReactNode {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose(): void {
    if (form.isDirty()) {
      setIsConfirmingDiscard(true);
    } else {
      onClose();
    }
  }

  async function submitAndClose(values: TValues): Promise<void> {
    await onSubmit(values);
    onClose();
  }

  const discardFooter = (
    <DialogFooter key="discard">
      <Text role="alert" fw={600} flex={1}>
        Discard your changes?
      </Text>
      <Button variant="default" onClick={onClose}>
        Discard
      </Button>
      <Button autoFocus onClick={() => setIsConfirmingDiscard(false)}>
        Keep editing
      </Button>
    </DialogFooter>
  );
  const submitFooter = (
    <DialogFooter key="submit">
      <Button variant="default" onClick={requestClose}>
        {cancelLabel}
      </Button>
      <Button type="submit" variant={isDestructive ? "danger" : "filled"} loading={form.submitting}>
        {submitLabel}
      </Button>
    </DialogFooter>
  );

  return (
    <Modal opened title={title} size={width} onClose={requestClose}>
      <Form
        form={form}
        onSubmit={submitAndClose}
        footer={isConfirmingDiscard ? discardFooter : submitFooter}
      >
        {children}
      </Form>
      {/* The router obeys only its newest blocker, and `onSubmit` may navigate. */}
      {form.isDirty() && !form.submitting && <UnsavedChangesGuard hasChanges={() => true} />}
    </Modal>
  );
}
