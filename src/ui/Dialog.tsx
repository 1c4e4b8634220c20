import { type ReactNode, useEffect } from "react";
import { Keyboard, Modal, ScrollView, StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { Card } from "./Card";
import { Text } from "./Text";
import { PAGE_MARGIN, RADIUS, useColors } from "./theme";

interface DialogProps {
  title: string;
  /** Called by Android's back button and VoiceOver's escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}

/** A centred modal card, open for as long as it is mounted. */
export function Dialog({ title, onDismiss, children }: DialogProps): ReactNode {
  // An open keyboard would cover the buttons.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={useReducedMotion() ? "none" : "fade"}
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={{ backgroundColor: useColors().scrim }}
        contentContainerStyle={styles.backdrop}
      >
        <Card onAccessibilityEscape={onDismiss} style={styles.card}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {children}
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 60,
  },
  card: { padding: 20, borderRadius: RADIUS.sheet },
});
