import { LockSimpleIcon } from "phosphor-react-native/src/icons/LockSimple";
import type { ReactNode } from "react";
import { type FieldValues, type UseFormReturn, useFormState } from "react-hook-form";
import { View } from "react-native";

import { useServices } from "../device/ServicesContext";
import { useErrorHaptic } from "../device/useErrorHaptic";
import { useSession } from "../session/contexts";
import { RejectionBanner } from "../session/RejectionBanner";
import { useFormSaver } from "../session/useFormSaver";
import { usePairing } from "../session/usePairing";
import type { EntityDefinition } from "../sync/entityDefinition";
import { Button } from "../ui/Button";
import { StackHeader } from "../ui/Header";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { Screen, ScrollBody } from "../ui/Screen";
import { Text } from "../ui/Text";
import { useToast } from "../ui/Toast";
import { useAction } from "../ui/useAction";
import { useUnsavedChangesGuard } from "../ui/useUnsavedChangesGuard";
import { useDetails } from "./useDetails";

export interface DetailsRecord {
  id: string;
  updatedAt: string;
}

interface DetailsFormProps<TValues extends FieldValues, TRecord extends DetailsRecord> {
  title: string;
  entity: EntityDefinition<TRecord>;
  form: UseFormReturn<TValues>;
  createRecord: (values: TValues, baseRecord: DetailsRecord) => TRecord;
  children: ReactNode;
}

/** The screen around one group's fields, which saves that group alone. */
export function DetailsForm<TValues extends FieldValues, TRecord extends DetailsRecord>({
  title,
  entity,
  form,
  createRecord,
  children,
}: DetailsFormProps<TValues, TRecord>): ReactNode {
  const { clock } = useServices();
  const { workerId } = useSession();
  const saveRecord = useFormSaver(entity, workerId);
  const pairing = usePairing();
  const playErrorHaptic = useErrorHaptic();
  const runAction = useAction();
  const showToast = useToast();
  const rejection = useDetails(entity)?.rejection ?? null;
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const closeScreen = useUnsavedChangesGuard(isDirty);

  async function saveValues(values: TValues): Promise<void> {
    // The office would flag an unchanged bank account as changed.
    if (!isDirty) {
      closeScreen();
      return;
    }
    const record = createRecord(values, { id: workerId, updatedAt: clock.getCurrentTime() });
    if (await runAction(() => saveRecord(record))) {
      showToast({ message: `${title} saved` });
      closeScreen();
    }
  }

  const footer = (
    <>
      <View style={[layout.tightRow, layout.center]}>
        <Icon icon={LockSimpleIcon} size={16} color="muted" />
        <Text variant="secondary" color="muted" numberOfLines={2} style={layout.shrink}>
          {pairing ? `Goes only to ${pairing.computerName}` : "Sample only. It stays on this phone"}
        </Text>
      </View>
      <Button
        label="Save details"
        size="large"
        isBusy={isSubmitting}
        onPress={form.handleSubmit(saveValues, playErrorHaptic)}
      />
    </>
  );
  return (
    <Screen header={<StackHeader title={title} />} footer={footer}>
      <ScrollBody>
        <RejectionBanner rejection={rejection} />
        {children}
      </ScrollBody>
    </Screen>
  );
}
