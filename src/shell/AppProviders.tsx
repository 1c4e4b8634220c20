import { type ReactNode, useEffect } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { ServicesContext } from "../device/ServicesContext";
import { RuntimeContext } from "../session/contexts";
import type { AppRuntime } from "../session/runtime";
import { PromptProvider } from "../ui/PromptProvider";
import { PaletteContext } from "../ui/theme";
import { ToastProvider } from "../ui/Toast";

interface AppProvidersProps {
  runtime: AppRuntime;
  children: ReactNode;
}

export function AppProviders({ runtime, children }: AppProvidersProps): ReactNode {
  useEffect(() => void runtime.start(), [runtime]);
  const paletteName = useColorScheme() === "dark" ? "dark" : "light";
  return (
    <ServicesContext value={runtime.services}>
      <RuntimeContext value={runtime}>
        <PaletteContext value={paletteName}>
          <GestureHandlerRootView>
            <KeyboardProvider>
              <ToastProvider>
                <PromptProvider>{children}</PromptProvider>
              </ToastProvider>
            </KeyboardProvider>
          </GestureHandlerRootView>
        </PaletteContext>
      </RuntimeContext>
    </ServicesContext>
  );
}
