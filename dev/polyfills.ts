import { AccessibilityInfo, TextInput } from "react-native";

// The bottom sheet's input calls this on blur, and react-native-web lacks it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

// react-native-web always reports a screen reader, and cannot send it events.
Object.assign(AccessibilityInfo, {
  isScreenReaderEnabled: async () => false,
  sendAccessibilityEvent: () => {},
});
