import { createContext, useContext, useImperativeHandle, useLayoutEffect, useState } from "react";
import { ScrollView, TextInput } from "react-native";

const SetContentContext = createContext(null);

/** Renders the open sheet beside `children`, as the library's portal does. */
export function BottomSheetModalProvider({ children }) {
  const [content, setContent] = useState(null);
  return (
    <SetContentContext value={setContent}>
      {children}
      {content}
    </SetContentContext>
  );
}

/** The library's own mock is always open. This one follows `present` and `dismiss`. */
export function BottomSheetModal({ ref, children, onDismiss }) {
  const setContent = useContext(SetContentContext);
  const [isOpen, setIsOpen] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsOpen(true),
    dismiss() {
      setIsOpen(false);
      onDismiss();
    },
  }));
  useLayoutEffect(() => {
    if (isOpen) {
      setContent(children);
      return () => setContent(null);
    }
  }, [children, isOpen, setContent]);
  return null;
}

export const BottomSheetScrollView = (props) => <ScrollView {...props} />;
export const BottomSheetTextInput = TextInput;
export const useBottomSheetScrollableCreator = () => BottomSheetScrollView;
