import { useIsFocused } from "expo-router";
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import { createContext, type ReactNode, useContext, useEffect, useState } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { useServices } from "../device/ServicesContext";
import type { LabelledAction } from "./Banner";
import { Button } from "./Button";
import { SummaryCard } from "./Card";
import { FIXED_AREA_MAX_FONT_SCALE, MaxFontScaleContext } from "./fontScale";
import { Icon } from "./Icon";
import { layout } from "./layout";
import { Text } from "./Text";

interface Toast {
  message: string;
  isError?: boolean;
  action?: LabelledAction;
}

type SetToast = (toast: Toast | null) => void;

const NOTICE_DURATION_MS = 4_000;
const ACTION_DURATION_MS = 10_000;

const ToastContext = createContext<Toast | null>(null);
const SetToastContext = createContext<SetToast | null>(null);

function describeToast({ message, action }: Toast): string {
  return action ? `${message}, ${action.label} available` : message;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const { clock } = useServices();
  const [toast, setToast] = useState<Toast | null>(null);
  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(describeToast(toast));
      const durationMs = toast.action || toast.isError ? ACTION_DURATION_MS : NOTICE_DURATION_MS;
      return clock.setTimer(() => setToast(null), durationMs);
    }
  }, [clock, toast]);

  return (
    <SetToastContext value={setToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </SetToastContext>
  );
}

/** Returns a function that shows a brief message above the screen's footer, or hides it for null. */
export function useToast(): SetToast {
  const setToast = useContext(SetToastContext);
  if (!setToast) {
    throw new Error("useToast requires a ToastProvider");
  }
  return setToast;
}

/** Draws the current toast. Every `Screen` has one, so a toast follows navigation. */
export function ToastOutlet(): ReactNode {
  const toast = useContext(ToastContext);
  const setToast = useToast();
  if (!useIsFocused() || !toast) {
    return null;
  }
  const { message, isError, action } = toast;

  function runAction(): void {
    setToast(null);
    action?.onPress();
  }

  return (
    <MaxFontScaleContext value={FIXED_AREA_MAX_FONT_SCALE}>
      <Animated.View entering={FadeIn}>
        <SummaryCard style={[layout.row, styles.toast]}>
          <Icon
            icon={isError ? WarningCircleIcon : CheckCircleIcon}
            color={isError ? "danger" : "accentText"}
            weight="fill"
          />
          <Text variant="label" style={styles.message}>
            {message}
          </Text>
          {action && (
            <Button label={action.label} variant="secondary" size="compact" onPress={runAction} />
          )}
        </SummaryCard>
      </Animated.View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: 56,
    paddingVertical: 6,
    paddingRight: 6,
    borderWidth: 1,
    borderColor: "rgba(255, 255, 255, 0.18)",
    boxShadow: "0 4px 20px rgba(0, 0, 0, 0.35)",
  },
  message: { flex: 1, paddingVertical: 4, paddingRight: 6 },
});
