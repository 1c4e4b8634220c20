import { router } from "expo-router";
import { PlusCircleIcon } from "phosphor-react-native/src/icons/PlusCircle";
import type { ReactNode } from "react";

import { Button } from "../ui/Button";

interface JobNotListedButtonProps {
  /** The search text, which becomes the form's initial customer name. */
  query: string;
  onNavigate?: () => void;
}

export function JobNotListedButton({ query, onNavigate }: JobNotListedButtonProps): ReactNode {
  function openForm(): void {
    onNavigate?.();
    router.navigate({ pathname: "/job/new", params: { customerName: query.trim() } });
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
