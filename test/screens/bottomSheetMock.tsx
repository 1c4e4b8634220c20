import { useImperativeHandle, useState } from "react";
import { ScrollView, TextInput } from "react-native";

/** The library's own mock is always open. This one follows `present` and `dismiss`. */
export function BottomSheetModal({ ref, children, onDismiss }) {
  const [isOpen, setIsOpen] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsOpen(true),
    dismiss() {
      setIsOpen(false);
      onDismiss();
    },
  }));
  return isOpen && children;
}

export const BottomSheetModalProvider = ({ children }) => children;
export const BottomSheetScrollView = (props) => <ScrollView {...props} />;
export const BottomSheetTextInput = TextInput;
export const useBottomSheetScrollableCreator = () => BottomSheetScrollView;
