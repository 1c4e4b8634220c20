import { CameraSlashIcon } from "phosphor-react-native/src/icons/CameraSlash";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { CameraPermission } from "../device/useCameraPermission";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { useOpenSettings } from "./useOpenSettings";

interface CameraDeniedProps {
  permission: CameraPermission;
  /** Says what the camera is needed for. */
  message: string;
}

export function CameraDenied({ permission, message }: CameraDeniedProps): ReactNode {
  const openSettings = useOpenSettings();
  return (
    <View>
      <EmptyState icon={CameraSlashIcon} title="The camera is turned off" message={message} />
      {permission.state === "requestable" ? (
        <Button label="Allow camera" onPress={permission.requestPermission} />
      ) : (
        <Button label="Open settings" onPress={openSettings} />
      )}
    </View>
  );
}
