import { useMutationObserver, useWindowEvent } from "@mantine/hooks";
import { useCallback, useRef } from "react";

const OBSERVER_OPTIONS = { subtree: true, childList: true, attributeFilter: ["disabled"] };

function isAvailable(element: HTMLElement): boolean {
  return element.isConnected && !element.matches(":disabled");
}

/**
 * Browsers move focus to the body when the focused element is removed or disabled. This moves it
 * to the opener of a closed dialog, or to the nearest ancestor.
 */
export function useFocusRecovery(): void {
  // In order of preference.
  const candidatesRef = useRef<HTMLElement[]>([]);

  useWindowEvent("focusin", (event) => {
    const path = event.composedPath().filter((target) => target instanceof HTMLElement);
    const [element] = path;
    candidatesRef.current = element?.closest("[data-portal]")
      ? [element, ...candidatesRef.current]
      : path;
  });

  const recoverFocus = useCallback(() => {
    const element = candidatesRef.current.find(isAvailable);
    if (element && document.activeElement === document.body) {
      if (element.tabIndex < 0) {
        element.setAttribute("tabindex", "-1");
      }
      element.focus({ preventScroll: true });
    }
  }, []);
  useMutationObserver(recoverFocus, OBSERVER_OPTIONS, document.body);
}
