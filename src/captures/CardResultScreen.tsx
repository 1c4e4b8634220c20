import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { type ReactNode, useState } from "react";

import { useSession } from "../session/contexts";
import { useDiscardCount } from "../session/useDiscardCount";
import { useObservable } from "../session/useObservable";
import { Button } from "../ui/Button";
import { Columns } from "../ui/Columns";
import { StackHeader } from "../ui/Header";
import { IconButton } from "../ui/IconButton";
import { navigateBack } from "../ui/navigation";
import { Screen, ScrollBody } from "../ui/Screen";
import { type CaptureEntry, findUploadFailureMessage, isAwaitingOffice } from "./captureState";
import { CardPhoto } from "./CardPhoto";
import { CardStatus } from "./CardStatus";
import { ContactFormScreen } from "./ContactFormScreen";
import { useCaptureActions } from "./useCaptureActions";

/** Waits for the office to read a card, then shows its form. */
export function CardResultScreen({ entry }: { entry: CaptureEntry }): ReactNode {
  const recordFailure = useObservable(useSession().sync.recordLoop.status).failure;
  const isDelayed = Boolean(recordFailure ?? entry.upload?.failure);
  const failureMessage = findUploadFailureMessage(entry);
  const { retryCapture, confirmDiscard } = useCaptureActions(entry);
  const [isFormOpen, setIsFormOpen] = useState(false);
  const discardCount = useDiscardCount(entry.contact);
  // The form then stays open, with what is typed in it, even if the card is uploaded again.
  if (!isFormOpen && !isAwaitingOffice(entry)) {
    setIsFormOpen(true);
  }
  if (isFormOpen) {
    return <ContactFormScreen key={discardCount} entry={entry} />;
  }

  const header = (
    <StackHeader title="Business card">
      <IconButton icon={TrashIcon} label="Discard" onPress={confirmDiscard} />
    </StackHeader>
  );
  const footer = (
    <Columns minWidth={80}>
      {failureMessage === null ? (
        <Button label="Later" variant="secondary" onPress={navigateBack} />
      ) : (
        <Button label="Retry" variant="secondary" onPress={retryCapture} />
      )}
      <Button
        label="Type it now"
        variant={isDelayed ? "primary" : "secondary"}
        onPress={() => setIsFormOpen(true)}
      />
    </Columns>
  );
  return (
    <Screen header={header} footer={footer}>
      <ScrollBody>
        <CardPhoto capture={entry.capture} />
        <CardStatus isDelayed={isDelayed} failureMessage={failureMessage} />
      </ScrollBody>
    </Screen>
  );
}
