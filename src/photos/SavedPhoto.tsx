import type { ReactNode } from "react";

import { getPhotoFileName } from "../entities/photo";
import { useAttachmentUri } from "../session/useAttachmentUri";
import { Card } from "../ui/Card";
import { FullWidthImage } from "./FullWidthImage";

/** Renders nothing when the photo's file is not on this phone. */
export function SavedPhoto({ photoId, label }: { photoId: string; label: string }): ReactNode {
  const uri = useAttachmentUri(getPhotoFileName(photoId));
  return (
    uri !== null && (
      <Card isFlush>
        <FullWidthImage uri={uri} label={label} />
      </Card>
    )
  );
}
