import { zodResolver } from "@hookform/resolvers/zod";
import { DETAIL_GROUP_LABELS } from "@utebook/domain/personalDetails";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";

import { superFundEntity } from "../entities/profile";
import { FormTextField } from "../ui/FormTextField";
import { superFundSchema } from "./detailForms";
import { DetailsForm } from "./DetailsForm";
import { DetailsScreen } from "./DetailsScreen";
import { ExplanationCard } from "./ExplanationCard";
import { useDetails } from "./useDetails";

const CODE_INPUT_PROPS = {
  autoCapitalize: "characters",
  autoComplete: "off",
  autoCorrect: false,
} as const;

function SuperFundForm(): ReactNode {
  const fund = useDetails(superFundEntity);
  const form = useForm({
    defaultValues: { superUsi: fund?.superUsi ?? "", superMemberNo: fund?.superMemberNo ?? "" },
    resolver: zodResolver(superFundSchema),
    mode: "onTouched",
  });
  return (
    <DetailsForm
      title={DETAIL_GROUP_LABELS.superFund}
      entity={superFundEntity}
      form={form}
      createRecord={(values, baseRecord) => ({ ...baseRecord, ...values })}
    >
      <FormTextField
        control={form.control}
        name="superUsi"
        label="Fund USI"
        onNext={() => form.setFocus("superMemberNo")}
        {...CODE_INPUT_PROPS}
      />
      <FormTextField
        control={form.control}
        name="superMemberNo"
        label="Member number"
        {...CODE_INPUT_PROPS}
      />
      <ExplanationCard title="Where to find them">
        Your fund’s app, website or annual statement shows both. A self-managed fund has no USI:
        leave it empty and give the office your fund’s details.
      </ExplanationCard>
    </DetailsForm>
  );
}

export function SuperFundScreen(): ReactNode {
  return <DetailsScreen entity={superFundEntity} Form={SuperFundForm} />;
}
