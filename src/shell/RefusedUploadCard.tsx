import type { ReactNode } from "react";

import type { Rejection } from "../api/types";
import { useSession } from "../session/contexts";
import type { Upload } from "../sync/uploadQueue";
import { Button } from "../ui/Button";
import { Columns } from "../ui/Columns";
import { usePrompt } from "../ui/PromptProvider";
import { useAction } from "../ui/useAction";
import { getPresenter } from "./recordPresenters";
import { StatusCard } from "./StatusCard";

export function RefusedUploadCard({
  upload,
  rejection,
}: {
  upload: Upload;
  rejection: Rejection;
}): ReactNode {
  const { records, uploadQueue } = useSession();
  const runAction = useAction();
  const showPrompt = usePrompt();
  const presenter = getPresenter(upload.entity);
  const { icon, title, subtitle } = presenter.summarizeRecord(upload.record, records);

  function confirmDiscard(): void {
    const deleteRecord = (): Promise<boolean> =>
      runAction(() => records.deleteRecord(presenter.entity, upload.entityId));
    showPrompt({
      title: "Discard this file?",
      message: "The office has no copy, so it can’t be brought back.",
      actions: [
        { label: "Keep it for now" },
        { label: "Discard file", variant: "destructive", onPress: deleteRecord },
      ],
    });
  }

  return (
    <StatusCard
      icon={icon}
      tone="warning"
      title={title}
      subtitle={subtitle}
      message={rejection.message}
    >
      <Columns minWidth={110}>
        <Button
          label="Send again"
          variant="secondary"
          size="compact"
          onPress={() => uploadQueue.retryUpload(upload)}
        />
        <Button label="Discard" variant="destructive" size="compact" onPress={confirmDiscard} />
      </Columns>
    </StatusCard>
  );
}
