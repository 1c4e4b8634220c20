import { Image, type ImageProps } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useAttachmentUri } from "../session/useAttachmentUri";
import type { IconComponent } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";
import { MIN_TOUCH_SIZE, RADIUS } from "../ui/theme";

interface AttachmentThumbnailProps extends Pick<ImageProps, "contentPosition"> {
  fileName: string;
  /** Shown when the file is not on this phone. */
  fallbackUri?: string | null;
  /** Shown when there is no image at all. */
  fallbackIcon: IconComponent;
}

/** An attached image at the start of a row. */
export function AttachmentThumbnail({
  fileName,
  fallbackUri,
  fallbackIcon,
  contentPosition,
}: AttachmentThumbnailProps): ReactNode {
  const uri = useAttachmentUri(fileName) ?? fallbackUri;
  return uri ? (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      contentPosition={contentPosition}
      recyclingKey={fileName}
      style={styles.thumbnail}
    />
  ) : (
    <IconTile icon={fallbackIcon} />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, borderRadius: RADIUS.field },
});
