import { MAX_CONTACT_PHONE_COUNT } from "@utebook/domain/contactRules";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { XCircleIcon } from "phosphor-react-native/src/icons/XCircle";
import type { ReactNode } from "react";
import { type Control, useFieldArray } from "react-hook-form";

import { Button } from "../ui/Button";
import { Columns } from "../ui/Columns";
import { FormTextField } from "../ui/FormTextField";
import { IconButton } from "../ui/IconButton";
import type { ContactFormValues } from "./contactForm";

export function ContactInputs({ control }: { control: Control<ContactFormValues> }): ReactNode {
  const phones = useFieldArray({ control, name: "phones" });
  // Autofill would offer the worker's own details, and these are someone else's.
  const inputProps = { control, autoComplete: "off", autoCorrect: false } as const;
  return (
    <>
      <FormTextField {...inputProps} name="name" label="Name" autoCapitalize="words" />
      <Columns minWidth={160}>
        <FormTextField {...inputProps} name="company" label="Company" autoCapitalize="words" />
        <FormTextField {...inputProps} name="role" label="Role" autoCapitalize="words" />
      </Columns>
      {phones.fields.map(({ id }, index) => (
        <FormTextField
          key={id}
          {...inputProps}
          name={`phones.${index}.number`}
          label={index === 0 ? "Phone" : `Phone ${index + 1}`}
          inputMode="tel"
          trailing={
            <IconButton
              icon={XCircleIcon}
              label={`Remove number ${index + 1}`}
              variant="plain"
              onPress={() => phones.remove(index)}
            />
          }
        />
      ))}
      <FormTextField
        {...inputProps}
        name="email"
        label="Email"
        inputMode="email"
        autoCapitalize="none"
      />
      {phones.fields.length < MAX_CONTACT_PHONE_COUNT && (
        <Button
          label="Add a number"
          variant="plain"
          size="compact"
          icon={PlusIcon}
          onPress={() => phones.append({ number: "" })}
        />
      )}
    </>
  );
}
