import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";

import { navigateBack } from "./navigation";
import { usePrompt } from "./PromptProvider";

/**
 * Asks before the worker leaves a form that has changes, by button, swipe or Android's back.
 * Returns a function that leaves without asking, for use after a save.
 */
export function useUnsavedChangesGuard(hasChanges: boolean): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const showPrompt = usePrompt();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    const continueNavigation = (): void => navigation.dispatch(data.action);
    if (isLeavingAllowed.current) {
      continueNavigation();
      return;
    }
    showPrompt({
      title: "Discard your changes?",
      message: "What you entered here hasn’t been saved.",
      actions: [
        { label: "Keep editing" },
        { label: "Discard changes", variant: "destructive", onPress: continueNavigation },
      ],
    });
  });

  return (navigate = navigateBack) => {
    // A second tap, or Back during a slow save, has already closed this screen.
    if (!isLeavingAllowed.current && navigation.isFocused()) {
      isLeavingAllowed.current = true;
      navigate();
    }
  };
}
