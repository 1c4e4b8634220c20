import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  useContext,
  useEffect,
  useState,
} from "react";
import { View } from "react-native";

import { layout } from "./layout";

const SetOpenCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Renders sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetProvider({ children }: { children: ReactNode }): ReactNode {
  const [openCount, setOpenCount] = useState(0);
  return (
    <SetOpenCountContext value={setOpenCount}>
      <BottomSheetModalProvider>
        <View collapsable={false} aria-hidden={openCount > 0} style={layout.fill}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetOpenCountContext>
  );
}

/** Counts the calling sheet among the provider's open sheets while `isOpen` is true. */
export function useSheetRegistration(isOpen: boolean): void {
  const setOpenCount = useContext(SetOpenCountContext);
  if (!setOpenCount) {
    throw new Error("useSheetRegistration requires a SheetProvider");
  }
  useEffect(() => {
    if (isOpen) {
      setOpenCount((count) => count + 1);
      return () => setOpenCount((count) => count - 1);
    }
  }, [isOpen, setOpenCount]);
}
