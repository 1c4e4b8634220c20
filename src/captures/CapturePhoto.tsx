import { Image } from "expo-image";
import { ImageIcon } from "phosphor-react-native/src/icons/Image";
import { type ReactNode, useState } from "react";

import { type Capture, getCaptureFileName } from "../entities/captures";
import { findSampleImageUri } from "../sample/sampleCaptures";
import { useSession } from "../session/contexts";
import { useAttachmentUri } from "../session/useAttachmentUri";
import { Card } from "../ui/Card";
import { IconTile } from "../ui/IconTile";
import { Row } from "../ui/Row";

interface CapturePhotoProps {
  capture: Capture;
  fileIndex: number;
  label: string;
  /** Shows only the middle of a photo that is taller than this width-to-height ratio. */
  minAspectRatio?: number;
}

export function CapturePhoto({
  capture,
  fileIndex,
  label,
  minAspectRatio = 0,
}: CapturePhotoProps): ReactNode {
  const { attachments } = useSession();
  const fileName = getCaptureFileName(capture, fileIndex);
  const uri = useAttachmentUri(fileName) ?? findSampleImageUri(capture);
  const [aspectRatio, setAspectRatio] = useState(3 / 4);
  return (
    <Card isFlush>
      {uri !== null || attachments.hasFile(fileName) ? (
        <Image
          source={uri}
          accessible
          accessibilityLabel={label}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          style={{ aspectRatio: Math.max(aspectRatio, minAspectRatio) }}
        />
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
