import { Stack } from "@mantine/core";
import type { FormErrors, UseFormReturnType } from "@mantine/form";
import { WarningCircleIcon } from "@phosphor-icons/react";
import { type FocusEvent, type FormEvent, type ReactNode, useState } from "react";

import { mapFormErrors } from "./formErrors";
import { Notice } from "./Notice";

export interface FormProps<TValues> {
  form: UseFormReturnType<TValues>;
  /** A rejection is shown beside the fields that it names, and the values are kept. */
  onSubmit: (values: TValues) => Promise<unknown>;
  footer: ReactNode;
  children: ReactNode;
}

function scrollIntoView(element: Element | null): void {
  element?.scrollIntoView({ block: "nearest" });
}

/** A modal focuses its initial field without scrolling, and a short window can hide that field. */
function scrollToAutofocusField({ target }: FocusEvent): void {
  scrollIntoView(target.closest("[data-autofocus]"));
}

export function Form<TValues extends object>({
  form,
  onSubmit,
  footer,
  children,
}: FormProps<TValues>): ReactNode {
  const [formError, setFormError] = useState<string | null>(null);

  function focusFirstInvalidField(errors: FormErrors): void {
    const [path] = Object.keys(errors);
    if (path) {
      form.getInputNode(path)?.focus();
    }
  }

  async function submitValues(values: TValues): Promise<void> {
    setFormError(null);
    try {
      await onSubmit(values);
    } catch (error) {
      const errors = mapFormErrors(error, Object.keys(values));
      form.setErrors(errors.fieldErrors);
      setFormError(errors.formError);
      focusFirstInvalidField(errors.fieldErrors);
    }
  }

  function handleSubmit(event: FormEvent<HTMLFormElement>): void {
    // A `data-unparsed` field reports an empty value, which would clear an optional date.
    const unparsedField = event.currentTarget.querySelector<HTMLElement>("[data-unparsed]");
    if (unparsedField) {
      event.preventDefault();
      unparsedField.focus();
    } else {
      form.onSubmit(submitValues, focusFirstInvalidField)(event);
    }
  }

  return (
    <form noValidate onFocus={scrollToAutofocusField} onSubmit={handleSubmit}>
      <Stack>
        {children}
        {formError && (
          <div ref={scrollIntoView}>
            <Notice tone="danger" icon={WarningCircleIcon} role="alert">
              {formError}
            </Notice>
          </div>
        )}
        {footer}
      </Stack>
    </form>
  );
}
