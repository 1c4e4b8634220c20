import { useEffect, useEffectEvent, useState } from "react";

import { useServices } from "../device/ServicesContext";
import { useSession } from "../session/contexts";
import { usePrompt } from "../ui/PromptProvider";
import { useAction } from "../ui/useAction";
import { useOpenSettings } from "../ui/useOpenSettings";
import { PHOTO_FAILURE_MESSAGE } from "./cameraMessages";

export interface PhotoDraft {
  /** A temporary JPEG. `savePhoto` keeps it. */
  uri: string | null;
  /** `formHref` reopens the form with its values, if Android kills the app meanwhile. */
  takePhoto: (formHref: string) => Promise<void>;
  removePhoto: () => void;
}

/** The file that holds the form's route while the system's camera is open. */
export const FORM_HREF_PATH = "interrupted-photo-form";

/** Holds a form's photo, taken with the system's camera. */
export function usePhotoDraft(): PhotoDraft {
  const { camera, imageEditor, photoPicker } = useServices();
  const { files } = useSession().namespace;
  const openSettings = useOpenSettings();
  const runAction = useAction();
  const showPrompt = usePrompt();
  const [uri, setUri] = useState<string | null>(null);

  async function receivePhoto(photo: Promise<string | null>): Promise<void> {
    const sourceUri = await photo.finally(() => files.deleteFile(FORM_HREF_PATH));
    if (sourceUri !== null) {
      setUri((await imageEditor.exportJpeg(sourceUri)).uri);
    }
  }

  async function openCamera(formHref: string): Promise<void> {
    if ((await camera.requestPermission()) !== "granted") {
      showPrompt({
        title: "The camera is turned off",
        message: "Allow it in Settings to add a photo.",
        actions: [
          { label: "Open settings", onPress: openSettings },
          { label: "Not now", variant: "plain" },
        ],
      });
      return;
    }
    await files.writeText(FORM_HREF_PATH, formHref);
    await receivePhoto(photoPicker.takePhoto());
  }

  const recoverPhoto = useEffectEvent(() =>
    runAction(async () => {
      if ((await files.readText(FORM_HREF_PATH)) !== null) {
        await receivePhoto(photoPicker.getPendingPhoto());
      }
    }, PHOTO_FAILURE_MESSAGE),
  );
  useEffect(() => void recoverPhoto(), []);

  async function takePhoto(formHref: string): Promise<void> {
    await runAction(() => openCamera(formHref), PHOTO_FAILURE_MESSAGE);
  }

  return { uri, takePhoto, removePhoto: () => setUri(null) };
}
