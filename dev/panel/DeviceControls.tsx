import type { ReactNode } from "react";

import { SectionLabel } from "../../src/ui/SectionLabel";
import { ToggleControl } from "./ToggleControl";

export function DeviceControls(): ReactNode {
  return (
    <>
      <SectionLabel title="Phone" />
      <ToggleControl
        label="Network"
        offLabel="Office Wi-Fi"
        onLabel="Offline"
        onChange={(isOffline) => window.previewControls?.setOffline(isOffline)}
      />
      <ToggleControl
        label="Text size"
        offLabel="Standard text"
        onLabel="200% text"
        onChange={(isLarge) => window.previewControls?.setFontScale(isLarge ? 2 : 1)}
      />
      <ToggleControl
        label="Camera permission"
        offLabel="Camera allowed"
        onLabel="Denied"
        onChange={(isDenied) =>
          window.previewControls?.setCameraPermission(isDenied ? "blocked" : "granted")
        }
      />
      <ToggleControl
        label="Notification permission"
        offLabel="Notifications allowed"
        onLabel="Not asked yet"
        onChange={(isUnasked) =>
          window.previewControls?.setNotificationPermission(isUnasked ? "requestable" : "granted")
        }
      />
    </>
  );
}
