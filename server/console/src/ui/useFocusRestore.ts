import { useEffect, useState } from "react";

/** On unmount, returns focus to the element that had it at the first render. */
export function useFocusRestore(): void {
  const [previousElement] = useState(document.activeElement);
  useEffect(() => {
    return () => {
      if (previousElement instanceof HTMLElement) {
        previousElement.focus();
      }
    };
  }, [previousElement]);
}
