import type { TextInputProps } from "react-native";

/** Keeps a typed number out of autofill services and the keyboard's dictionary. */
export const SECRET_INPUT_PROPS = {
  inputMode: "numeric",
  autoComplete: "off",
  autoCorrect: false,
  importantForAutofill: "no",
} satisfies TextInputProps;
