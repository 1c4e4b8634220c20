import { router, useNavigation } from "expo-router";
import { type ReactNode } from "react";

import type { ImageFile } from "../device/images";
import { useServices } from "../device/ServicesContext";
import { useNewRecordId } from "../device/useNewRecordId";
import { useSession } from "../session/contexts";
import { PaletteContext } from "../ui/theme";
import { CameraScreen } from "./CameraScreen";
import { queueCapture } from "./queueCapture";

export function CardScanScreen(): ReactNode {
  const { clock, imageEditor } = useServices();
  const session = useSession();
  const navigation = useNavigation();
  const id = useNewRecordId();

  async function sendCard(photo: ImageFile): Promise<void> {
    const { uri } = await imageEditor.exportJpeg(photo.uri);
    await queueCapture(session, { id, kind: "card", capturedAt: clock.getCurrentTime() }, [uri]);
    // After Close, this would replace the tabs instead.
    if (navigation.isFocused()) {
      router.replace(`/captures/${id}`);
    }
  }

  return (
    <PaletteContext value="dark">
      <CameraScreen kind="card" title="Scan business card" onPhoto={sendCard} />
    </PaletteContext>
  );
}
