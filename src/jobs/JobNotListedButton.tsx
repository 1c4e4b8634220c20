import { router } from "expo-router";
import { PlusCircleIcon } from "phosphor-react-native/src/icons/PlusCircle";
import type { ReactNode } from "react";

import { Button } from "../ui/Button";

export function JobNotListedButton({ onNavigate }: { onNavigate?: () => void }): ReactNode {
  function openForm(): void {
    onNavigate?.();
    router.navigate("/job/new");
  }

  return (
    <Button
      label="Job not listed"
      variant="secondary"
      icon={PlusCircleIcon}
      iconWeight="fill"
      onPress={openForm}
    />
  );
}
