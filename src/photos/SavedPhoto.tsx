import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { getPhotoFileName } from "../entities/photo";
import { useAttachmentUri } from "../session/useAttachmentUri";
import { RADIUS } from "../ui/theme";

/** Renders nothing when the photo's file is not on this phone. */
export function SavedPhoto({ photoId, label }: { photoId: string; label: string }): ReactNode {
  const uri = useAttachmentUri(getPhotoFileName(photoId));
  return (
    uri !== null && (
      <Image source={{ uri }} accessible accessibilityLabel={label} style={styles.photo} />
    )
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 4 / 3, borderRadius: RADIUS.card },
});
