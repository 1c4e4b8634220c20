import { AccessibilityInfo, TextInput } from "react-native";

// The bottom sheet's input calls this on blur, and react-native-web lacks it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

// react-native-web always reports a screen reader, and cannot send it events.
Object.assign(AccessibilityInfo, {
  isScreenReaderEnabled: async () => false,
  announceForAccessibilityWithOptions: () => {},
  sendAccessibilityEvent: () => {},
});

// react-native-web makes every Modal a dialog, which needs a name. The dropdown library passes its
// Modal no props, so that dialog takes the name of its list.
document.addEventListener("focusin", () => {
  const dialog = document.querySelector("[aria-modal]:not([aria-label])");
  const listLabel = dialog?.querySelector("[role=radiogroup]")?.ariaLabel;
  if (dialog && listLabel) {
    dialog.ariaLabel = listLabel;
  }
});
