import { zodResolver } from "@hookform/resolvers/zod";
import { getCashOutAdvice } from "@utebook/domain/leaveRules";
import { InfoIcon } from "phosphor-react-native/src/icons/Info";
import { type ReactNode, useEffect } from "react";
import { useForm, useWatch } from "react-hook-form";

import { useErrorHaptic } from "../device/useErrorHaptic";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { FormTextField } from "../ui/FormTextField";
import { StackHeader } from "../ui/Header";
import { Screen, ScrollBody } from "../ui/Screen";
import { BalancePreview } from "./BalancePreview";
import { type CashOutValues, createCashOutSchema, getEnteredCentihours } from "./leaveForms";
import { projectBalance } from "./leaveRequests";
import { LeaveTypeField } from "./LeaveTypeField";
import { useLeaveBalances } from "./useLeave";
import { useNewLeaveRequest } from "./useNewLeaveRequest";

export function CashOutScreen(): ReactNode {
  const playErrorHaptic = useErrorHaptic();
  const balances = useLeaveBalances();
  const { control, formState, getFieldState, handleSubmit, setValue, trigger } =
    useForm<CashOutValues>({
      defaultValues: { type: "annual", hours: "" },
      resolver: zodResolver(createCashOutSchema((type) => balances.get(type)?.centihours ?? 0)),
      mode: "onTouched",
    });
  const { otherRequests, sendRequest } = useNewLeaveRequest(formState.isDirty);
  const [type, hours] = useWatch({ control, name: ["type", "hours"] });
  const centihours = getEnteredCentihours(hours);
  const balance = balances.get(type);
  const balanceCentihours = balance?.centihours ?? 0;
  const projection = balance && projectBalance(balance, otherRequests, centihours);
  const advice = getCashOutAdvice(type, projection?.remainingCentihours ?? 0);

  // The button is disabled as soon as the hours pass the balance, so the reason cannot wait for blur.
  useEffect(() => {
    if (centihours > 0 || getFieldState("hours").invalid) {
      void trigger("hours");
    }
  }, [balanceCentihours, centihours, getFieldState, trigger]);

  const sendButton = (
    <Button
      label="Send request"
      size="large"
      isDisabled={centihours > balanceCentihours}
      isBusy={formState.isSubmitting}
      onPress={handleSubmit(
        () =>
          sendRequest({
            kind: "cashOut",
            type,
            fromDate: null,
            toDate: null,
            centihours,
            note: "",
          }),
        playErrorHaptic,
      )}
    />
  );
  return (
    <Screen header={<StackHeader title="Cash out leave" />} footer={sendButton}>
      <ScrollBody>
        <LeaveTypeField
          value={type}
          onChange={(value) => setValue("type", value, { shouldDirty: true })}
        />
        <FormTextField
          control={control}
          name="hours"
          label="Hours"
          inputMode="decimal"
          autoComplete="off"
        />
        <BalancePreview projection={projection} remainingLabel="Left after cash-out" />
        <Banner
          icon={InfoIcon}
          tone={advice.isWarning && centihours > 0 ? "warning" : "neutral"}
          message={`${advice.message} The office decides.`}
        />
      </ScrollBody>
    </Screen>
  );
}
