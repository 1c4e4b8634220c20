import type { ReactNode } from "react";

import type { Rejection } from "../api/types";
import { useSession } from "../session/contexts";
import type { Upload } from "../sync/uploadQueue";
import { Button } from "../ui/Button";
import { Columns } from "../ui/Columns";
import { DiscardButton } from "./DiscardButton";
import { getPresenter } from "./recordPresenters";
import { StatusCard } from "./StatusCard";

interface RejectedUploadCardProps {
  upload: Upload;
  rejection: Rejection;
}

export function RejectedUploadCard({ upload, rejection }: RejectedUploadCardProps): ReactNode {
  const { records, uploadQueue } = useSession();
  const presenter = getPresenter(upload.entity);
  const { icon, title, subtitle } = presenter.summarizeRecord(upload.record, records);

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
        <DiscardButton
          noun="file"
          hasOfficeVersion={false}
          onDiscard={() => records.deleteRecord(presenter.entity, upload.entityId)}
        />
      </Columns>
    </StatusCard>
  );
}
