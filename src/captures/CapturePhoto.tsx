import { ImageIcon } from "phosphor-react-native/src/icons/Image";
import { type ReactNode } from "react";

import { type Capture, getCaptureFileName } from "../entities/captures";
import { FullWidthImage, type FullWidthImageProps } from "../photos/FullWidthImage";
import { findSampleImageUri } from "../sample/sampleCaptures";
import { useSession } from "../session/contexts";
import { useAttachmentUri } from "../session/useAttachmentUri";
import { Card } from "../ui/Card";
import { IconTile } from "../ui/IconTile";
import { Row } from "../ui/Row";

interface CapturePhotoProps extends Omit<FullWidthImageProps, "uri"> {
  capture: Capture;
  fileIndex: number;
}

export function CapturePhoto({
  capture,
  fileIndex,
  label,
  minAspectRatio,
}: CapturePhotoProps): ReactNode {
  const { attachments } = useSession();
  const fileName = getCaptureFileName(capture, fileIndex);
  const uri = useAttachmentUri(fileName) ?? findSampleImageUri(capture);
  return (
    <Card isFlush>
      {uri !== null || attachments.hasFile(fileName) ? (
        <FullWidthImage uri={uri} label={label} minAspectRatio={minAspectRatio} />
      ) : (
        <Row
          title={label}
          subtitle="The photo isn’t on this phone."
          leading={<IconTile icon={ImageIcon} />}
        />
      )}
    </Card>
  );
}
