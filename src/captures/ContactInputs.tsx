import { MAX_CONTACT_PHONE_COUNT } from "@utebook/domain/contactRules";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { XCircleIcon } from "phosphor-react-native/src/icons/XCircle";
import type { ReactNode } from "react";
import { useFieldArray, type UseFormReturn } from "react-hook-form";
import { StyleSheet } from "react-native";

import { Button } from "../ui/Button";
import { Columns } from "../ui/Columns";
import { FormTextField } from "../ui/FormTextField";
import { IconButton } from "../ui/IconButton";
import type { ContactFormValues } from "./contactForm";

export function ContactInputs({ form }: { form: UseFormReturn<ContactFormValues> }): ReactNode {
  const { control, setFocus } = form;
  const phones = useFieldArray({ control, name: "phones" });
  // Autofill would offer the worker's own details, and these are someone else's.
  const inputProps = { control, autoComplete: "off", autoCorrect: false } as const;
  const nameProps = { ...inputProps, autoCapitalize: "words" } as const;

  function focusPhoneOrEmail(phoneIndex: number): void {
    setFocus(phoneIndex < phones.fields.length ? `phones.${phoneIndex}.number` : "email");
  }

  return (
    <>
      <FormTextField {...nameProps} name="name" label="Name" onNext={() => setFocus("company")} />
      <Columns minWidth={160}>
        <FormTextField
          {...nameProps}
          name="company"
          label="Company"
          onNext={() => setFocus("role")}
        />
        <FormTextField
          {...nameProps}
          name="role"
          label="Role"
          onNext={() => focusPhoneOrEmail(0)}
        />
      </Columns>
      {phones.fields.map(({ id }, index) => (
        <FormTextField
          key={id}
          {...inputProps}
          name={`phones.${index}.number`}
          label={index === 0 ? "Phone" : `Phone ${index + 1}`}
          inputMode="tel"
          onNext={() => focusPhoneOrEmail(index + 1)}
          trailing={
            phones.fields.length > 1 && (
              <IconButton
                icon={XCircleIcon}
                label={`Remove number ${index + 1}`}
                variant="plain"
                onPress={() => phones.remove(index)}
              />
            )
          }
        />
      ))}
      {phones.fields.length < MAX_CONTACT_PHONE_COUNT && (
        <Button
          label="Add a phone number"
          variant="plain"
          size="compact"
          icon={PlusIcon}
          style={styles.addButton}
          onPress={() => phones.append({ number: "" })}
        />
      )}
      <FormTextField
        {...inputProps}
        name="email"
        label="Email"
        inputMode="email"
        autoCapitalize="none"
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margins keep the button with the number above it.
  addButton: { alignSelf: "flex-start", marginTop: -10, marginBottom: -6, paddingHorizontal: 2 },
});
