import { zodResolver } from "@hookform/resolvers/zod";
import { DETAIL_GROUP_LABELS } from "@utebook/domain/personalDetails";
import { formatMaskedTfn, getTfnLastDigits } from "@utebook/domain/tfn";
import { EyeIcon } from "phosphor-react-native/src/icons/Eye";
import { EyeSlashIcon } from "phosphor-react-native/src/icons/EyeSlash";
import { type ReactNode, useState } from "react";
import { useForm, useWatch } from "react-hook-form";

import { useServices } from "../device/ServicesContext";
import { type TaxDetails, taxDetailsEntity } from "../entities/profile";
import { FormTextField } from "../ui/FormTextField";
import { IconButton } from "../ui/IconButton";
import { createTaxSchema, findRecordWithNumber } from "./detailForms";
import { DetailsForm, type DetailsRecord } from "./DetailsForm";
import { DetailsScreen } from "./DetailsScreen";
import { ExplanationCard } from "./ExplanationCard";
import { SECRET_INPUT_PROPS } from "./secretInput";
import { useDetails } from "./useDetails";

function TaxDetailsForm(): ReactNode {
  const { random } = useServices();
  const maskedDetails = findRecordWithNumber(useDetails(taxDetailsEntity));
  const [isHidden, setIsHidden] = useState(false);
  const form = useForm({
    defaultValues: { tfn: "" },
    resolver: zodResolver(createTaxSchema(maskedDetails !== undefined)),
    mode: "onTouched",
  });
  const hasText = useWatch({ control: form.control, name: "tfn" }) !== "";

  function createRecord({ tfn }: { tfn: string }, baseRecord: DetailsRecord): TaxDetails {
    if (maskedDetails && tfn === "") {
      return maskedDetails;
    }
    return { ...baseRecord, tfn, lastDigits: getTfnLastDigits(tfn), numberId: random.createUuid() };
  }

  const visibilityButton = (
    <IconButton
      icon={isHidden ? EyeIcon : EyeSlashIcon}
      label={isHidden ? "Show the digits" : "Hide the digits"}
      variant="plain"
      onPress={() => setIsHidden(!isHidden)}
    />
  );
  return (
    <DetailsForm
      title={DETAIL_GROUP_LABELS.taxDetails}
      entity={taxDetailsEntity}
      form={form}
      createRecord={createRecord}
    >
      <FormTextField
        control={form.control}
        name="tfn"
        label="Your TFN"
        placeholder={maskedDetails && formatMaskedTfn(maskedDetails.lastDigits)}
        hint={
          maskedDetails
            ? "Type all 9 digits to replace it."
            : "9 digits. Find it in myGov or on a letter from the ATO."
        }
        secureTextEntry={isHidden}
        trailing={hasText && visibilityButton}
        {...SECRET_INPUT_PROPS}
      />
      <ExplanationCard title="Why you’re asked">
        Tax law authorises your employer to ask for your TFN, to withhold the right tax and pay your
        super. It isn’t an offence to decline, but more tax may then be withheld from your pay.
      </ExplanationCard>
    </DetailsForm>
  );
}

export function TaxDetailsScreen(): ReactNode {
  return <DetailsScreen entity={taxDetailsEntity} Form={TaxDetailsForm} />;
}
