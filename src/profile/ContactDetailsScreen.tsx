import { zodResolver } from "@hookform/resolvers/zod";
import { AUSTRALIAN_STATES } from "@utebook/domain/personalDetailRules";
import { DETAIL_GROUP_LABELS, getContactFormValues } from "@utebook/domain/personalDetails";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";

import { contactDetailsEntity } from "../entities/profile";
import { Columns } from "../ui/Columns";
import { FormTextField } from "../ui/FormTextField";
import { SelectField } from "../ui/SelectField";
import { contactSchema } from "./detailForms";
import { DetailsForm } from "./DetailsForm";
import { DetailsScreen } from "./DetailsScreen";
import { useDetails } from "./useDetails";

const STATE_OPTIONS = AUSTRALIAN_STATES.map((state) => ({ label: state, value: state }));

function ContactDetailsForm(): ReactNode {
  const form = useForm({
    defaultValues: getContactFormValues(useDetails(contactDetailsEntity)),
    resolver: zodResolver(contactSchema),
    mode: "onTouched",
  });
  const { control, setFocus } = form;
  const stateField = useController({ control, name: "state" }).field;
  return (
    <DetailsForm
      title={DETAIL_GROUP_LABELS.contactDetails}
      entity={contactDetailsEntity}
      form={form}
      createRecord={(values, baseRecord) => ({ ...baseRecord, ...values })}
    >
      <FormTextField
        control={control}
        name="phone"
        label="Phone"
        inputMode="tel"
        autoComplete="tel"
        onNext={() => setFocus("addressLine1")}
      />
      <FormTextField
        control={control}
        name="addressLine1"
        label="Street address"
        autoCapitalize="words"
        autoComplete="address-line1"
        onNext={() => setFocus("addressLine2")}
      />
      <FormTextField
        control={control}
        name="addressLine2"
        label="Address line 2 (optional)"
        autoCapitalize="words"
        autoComplete="address-line2"
        onNext={() => setFocus("suburb")}
      />
      <FormTextField
        control={control}
        name="suburb"
        label="Suburb"
        autoCapitalize="words"
        autoComplete="postal-address-locality"
        textContentType="addressCity"
        onNext={() => setFocus("postcode")}
      />
      <Columns>
        <SelectField
          label="State"
          options={STATE_OPTIONS}
          value={stateField.value || null}
          onChange={stateField.onChange}
        />
        <FormTextField
          control={control}
          name="postcode"
          label="Postcode"
          inputMode="numeric"
          autoComplete="postal-code"
        />
      </Columns>
    </DetailsForm>
  );
}

export function ContactDetailsScreen(): ReactNode {
  return <DetailsScreen entity={contactDetailsEntity} Form={ContactDetailsForm} />;
}
