import { type ReactNode, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { CameraHandle } from "../device/camera";
import type { ImageFile } from "../device/images";
import { useServices } from "../device/ServicesContext";
import { useCameraPermission } from "../device/useCameraPermission";
import type { Capture } from "../entities/captures";
import { CAMERA_FAILURE_MESSAGE, PHOTO_FAILURE_MESSAGE } from "../photos/cameraMessages";
import { SAMPLE_IMAGES } from "../sample/sampleCaptures";
import { useSession } from "../session/contexts";
import { Button } from "../ui/Button";
import { CameraDenied } from "../ui/CameraDenied";
import { Columns } from "../ui/Columns";
import { StackHeader } from "../ui/Header";
import { layout } from "../ui/layout";
import { Screen, ScrollBody } from "../ui/Screen";
import { Text } from "../ui/Text";
import { RADIUS, useColors } from "../ui/theme";
import { useToast } from "../ui/Toast";
import { TorchButton } from "../ui/TorchButton";
import { CARD_ASPECT_RATIO } from "./CardPhoto";
import { ShutterButton } from "./ShutterButton";
import { useExclusiveAction } from "./useExclusiveAction";

interface CameraScreenProps {
  kind: Capture["kind"];
  title: string;
  onPhoto: (photo: ImageFile) => Promise<void>;
  /** Present when there are pages to return to. */
  onCancel?: () => void;
}

const HINTS = {
  docket: "Lay it flat and fit the whole page in.",
  card: "Centre the card and check that it’s sharp.",
};

export function CameraScreen({ kind, title, onPhoto, onCancel }: CameraScreenProps): ReactNode {
  const { camera, imageEditor, system } = useServices();
  const colors = useColors();
  const isSample = useSession().mode === "sample";
  const permission = useCameraPermission();
  const cameraRef = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { isBusy, runExclusiveAction } = useExclusiveAction();
  const showToast = useToast();
  const { isDenied } = permission;

  function submitPhoto(getPhoto: () => Promise<ImageFile | undefined>): Promise<boolean> {
    return runExclusiveAction(async () => {
      const photo = await getPhoto();
      if (photo) {
        await onPhoto(photo);
        system.playHaptic("success");
      }
    }, PHOTO_FAILURE_MESSAGE);
  }

  /** A sample image is a data URL, and `onPhoto` requires a file. */
  function exportSamplePhoto(): Promise<ImageFile> {
    return imageEditor.exportJpeg(SAMPLE_IMAGES[kind].uri);
  }

  const header = (
    <StackHeader title={title} exit="close">
      {!isDenied && <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />}
    </StackHeader>
  );
  const footer = (
    <>
      {!isDenied && (
        <ShutterButton
          isReady={isReady}
          isBusy={isBusy}
          onPress={() => submitPhoto(async () => cameraRef.current?.takePicture())}
        />
      )}
      <Columns minWidth={160}>
        {onCancel && (
          <Button label="Back to pages" variant="secondary" size="compact" onPress={onCancel} />
        )}
        {isSample && (
          <Button
            label={`Use sample ${kind}`}
            variant="secondary"
            size="compact"
            onPress={() => submitPhoto(exportSamplePhoto)}
          />
        )}
      </Columns>
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <ScrollBody>
        {isDenied ? (
          <View style={styles.denied}>
            <CameraDenied
              permission={permission}
              message={`Utebook needs it to photograph the ${kind}.`}
            />
          </View>
        ) : (
          <>
            <View style={[layout.center, styles.viewfinder, { backgroundColor: colors.surface }]}>
              {permission.state === "granted" && (
                <camera.View
                  ref={cameraRef}
                  isTorchOn={isTorchOn}
                  onReady={() => setIsReady(true)}
                  onStartFailure={() =>
                    showToast({ message: CAMERA_FAILURE_MESSAGE, isError: true })
                  }
                />
              )}
              {kind === "card" && (
                <View style={[styles.cardFrame, { borderColor: colors.accent }]} />
              )}
            </View>
            <Text variant="secondary" color="muted" isCentered>
              {HINTS[kind]}
            </Text>
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  denied: { flexGrow: 1, justifyContent: "center" },
  viewfinder: { flex: 1, minHeight: 200, borderRadius: RADIUS.card, overflow: "hidden" },
  cardFrame: {
    width: "88%",
    aspectRatio: CARD_ASPECT_RATIO,
    borderWidth: 4,
    borderRadius: RADIUS.card,
  },
});
