import { Button, Group, Modal, Text } from "@mantine/core";
import { type ReactNode, useState } from "react";

import { Form, type FormProps } from "./Form";
import { useFocusRestore } from "./useFocusRestore";

interface FormModalProps<TValues> extends Omit<FormProps<TValues>, "footer"> {
  title: string;
  submitLabel: string;
  isDestructive?: boolean;
  /** A CSS length. */
  width?: string;
  onClose: () => void;
}

/** Open while mounted. It closes after a successful submit, and asks before discarding changes. */
export function FormModal<TValues extends object>({
  title,
  submitLabel,
  isDestructive = false,
  width = "34rem",
  form,
  onSubmit,
  onClose,
  children,
}: FormModalProps<TValues>): ReactNode {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  useFocusRestore();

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
    <Group key="discard" gap="sm" mt={8}>
      <Text role="alert" fw={600} flex={1}>
        Discard your changes?
      </Text>
      <Button variant="default" onClick={onClose}>
        Discard
      </Button>
      <Button autoFocus onClick={() => setIsConfirmingDiscard(false)}>
        Keep editing
      </Button>
    </Group>
  );
  const submitFooter = (
    <Group key="submit" justify="flex-end" gap="sm" mt={8}>
      <Button variant="default" onClick={requestClose}>
        Cancel
      </Button>
      <Button type="submit" variant={isDestructive ? "danger" : "filled"} loading={form.submitting}>
        {submitLabel}
      </Button>
    </Group>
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
    </Modal>
  );
}
