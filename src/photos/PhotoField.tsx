import { Image } from "expo-image";
import { CameraIcon } from "phosphor-react-native/src/icons/Camera";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { FIXED_AREA_MAX_FONT_SCALE, MaxFontScaleContext } from "../ui/fontScale";
import { IconButton } from "../ui/IconButton";
import { IconTile } from "../ui/IconTile";
import { layout } from "../ui/layout";
import { Row } from "../ui/Row";
import { GAP } from "../ui/theme";
import type { PhotoDraft } from "./usePhotoDraft";

interface PhotoFieldProps {
  draft: PhotoDraft;
  hint: string;
  /** Returns the route of the form with its current values. */
  getFormHref: () => string;
}

export function PhotoField({ draft, hint, getFormHref }: PhotoFieldProps): ReactNode {
  const takePhoto = (): Promise<void> => draft.takePhoto(getFormHref());
  return (
    <Card isFlush>
      {draft.uri === null ? (
        <Row
          title="Add a photo"
          subtitle={hint}
          leading={<IconTile icon={CameraIcon} />}
          onPress={takePhoto}
        />
      ) : (
        <>
          <Image
            source={{ uri: draft.uri }}
            accessible
            accessibilityLabel="Your photo"
            style={styles.photo}
          />
          <View style={[layout.tightRow, styles.actions]}>
            <MaxFontScaleContext value={FIXED_AREA_MAX_FONT_SCALE}>
              <Button
                label="Retake"
                variant="secondary"
                size="compact"
                icon={CameraIcon}
                onPress={takePhoto}
              />
            </MaxFontScaleContext>
            <IconButton icon={TrashIcon} label="Remove photo" onPress={draft.removePhoto} />
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { height: 200 },
  actions: { position: "absolute", right: GAP, bottom: GAP },
});
