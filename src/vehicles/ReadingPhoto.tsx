import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { getPhotoFileName } from "../entities/photo";
import { PhotoField } from "../photos/PhotoField";
import type { PhotoDraft } from "../photos/usePhotoDraft";
import { useAttachmentUri } from "../session/useAttachmentUri";
import { RADIUS } from "../ui/theme";

interface ReadingPhotoProps {
  photoId: string | null;
  draft: PhotoDraft;
  getFormHref: () => string;
}

function SavedPhoto({ photoId }: { photoId: string }): ReactNode {
  const uri = useAttachmentUri(getPhotoFileName(photoId));
  return uri ? <Image source={{ uri }} alt="Odometer photo" style={styles.photo} /> : null;
}

/** A saved photo is the evidence for a correction, so it cannot be replaced. */
export function ReadingPhoto({ photoId, ...fieldProps }: ReadingPhotoProps): ReactNode {
  return photoId === null ? (
    <PhotoField hint="Optional" {...fieldProps} />
  ) : (
    <SavedPhoto photoId={photoId} />
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 4 / 3, borderRadius: RADIUS.card },
});
