import { CaretLeftIcon } from "phosphor-react-native/src/icons/CaretLeft";
import { XIcon } from "phosphor-react-native/src/icons/X";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { FIXED_AREA_MAX_FONT_SCALE } from "./fontScale";
import { IconButton } from "./IconButton";
import { layout } from "./layout";
import { navigateBack } from "./navigation";
import { Text } from "./Text";
import { GAP, PAGE_MARGIN } from "./theme";

interface HeaderProps {
  title: string;
  /** Buttons or a status at the end of the bar. */
  children?: ReactNode;
}

interface StackHeaderProps extends HeaderProps {
  /** `close` suits a task, such as a camera screen. */
  exit?: "back" | "close";
}

export function StackHeader({ title, exit = "back", children }: StackHeaderProps): ReactNode {
  return (
    <View style={[layout.row, styles.header]}>
      <IconButton
        icon={exit === "back" ? CaretLeftIcon : XIcon}
        label={exit === "back" ? "Back" : "Close"}
        onPress={navigateBack}
      />
      <Text
        role="heading"
        variant="stackTitle"
        numberOfLines={2}
        maxFontSizeMultiplier={FIXED_AREA_MAX_FONT_SCALE}
        style={styles.stackTitle}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

export function TabHeader({ title, children }: HeaderProps): ReactNode {
  return (
    <View style={[layout.row, styles.header]}>
      <Text
        role="heading"
        variant="tabTitle"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={layout.fill}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 8, paddingHorizontal: PAGE_MARGIN, paddingTop: 4, paddingBottom: GAP },
  stackTitle: { flex: 1, marginLeft: 4 },
});
