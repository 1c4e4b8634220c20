import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import type { ReactNode } from "react";

import { useSession } from "../session/contexts";
import { RejectionBanner } from "../session/RejectionBanner";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { StackHeader } from "../ui/Header";
import { IconButton } from "../ui/IconButton";
import { Screen, ScrollBody } from "../ui/Screen";
import { SyncStateChip } from "../ui/SyncStateChip";
import { Text } from "../ui/Text";
import { type CaptureEntry, isAwaitingOffice } from "./captureState";
import { CardPhoto } from "./CardPhoto";
import { ContactInputs } from "./ContactInputs";
import { SampleResultBanner } from "./SampleResultBanner";
import { useCaptureActions } from "./useCaptureActions";
import { useContactForm } from "./useContactForm";

export function ContactFormScreen({ entry }: { entry: CaptureEntry }): ReactNode {
  const isSample = useSession().mode === "sample";
  const { form, isSaving, saveRecordOnly, saveRecordAndPhoneContact, closeScreen } =
    useContactForm(entry);
  const { confirmDiscard } = useCaptureActions(entry, closeScreen);
  const { capture, contact } = entry;
  const hasReadFields = Object.values(capture.card ?? {}).some((value) => value.length > 0);
  const isUnreadable = !contact && !isAwaitingOffice(entry) && !hasReadFields;

  const header = (
    <StackHeader title={contact ? "Contact" : "Check contact"}>
      {contact ? (
        <SyncStateChip syncState={contact.syncState} />
      ) : (
        <IconButton icon={TrashIcon} label="Discard" onPress={confirmDiscard} />
      )}
    </StackHeader>
  );
  const footer =
    contact && !isSaving ? (
      <>
        <Button label="Save changes" size="large" onPress={saveRecordOnly} />
        {!isSample && (
          <Button
            label="Add to phone contacts"
            variant="plain"
            onPress={saveRecordAndPhoneContact}
          />
        )}
      </>
    ) : (
      <>
        <Text variant="secondary" color="muted" isCentered>
          {isSample
            ? "Saves to the sample books only."
            : "Saves to your contacts and the office books."}
        </Text>
        <Button
          label="Save contact"
          size="large"
          isBusy={isSaving}
          onPress={saveRecordAndPhoneContact}
        />
      </>
    );
  return (
    <Screen header={header} footer={footer}>
      <ScrollBody>
        <RejectionBanner rejection={contact?.rejection ?? null} />
        <SampleResultBanner capture={capture} />
        <CardPhoto capture={capture} />
        {isUnreadable && (
          <Banner
            message="This card couldn’t be read. Type its details below."
            icon={PencilSimpleIcon}
            tone="warning"
          />
        )}
        <ContactInputs form={form} />
      </ScrollBody>
    </Screen>
  );
}
