import { FlashlightIcon } from "phosphor-react-native/src/icons/Flashlight";
import type { ReactNode } from "react";

import { IconButton } from "./IconButton";

interface TorchButtonProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function TorchButton({ isOn, onChange }: TorchButtonProps): ReactNode {
  return (
    <IconButton
      icon={FlashlightIcon}
      label={isOn ? "Turn torch off" : "Turn torch on"}
      variant={isOn ? "accent" : "filled"}
      onPress={() => onChange(!isOn)}
    />
  );
}
