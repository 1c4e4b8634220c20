import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import { Children, type ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { Card } from "./Card";
import { Divider } from "./Divider";
import { useIsLargeText } from "./fontScale";
import { Icon } from "./Icon";
import { layout } from "./layout";
import { Text } from "./Text";
import { type ColorName, CONTROL_HEIGHT, PAGE_MARGIN, useColors } from "./theme";

export interface RowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  leading?: ReactNode;
  /** An amount or status after the text. With large text it moves beneath it. */
  value?: ReactNode;
  /** Defaults to a chevron when the row has `onPress` and no `value`. Pass null for nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** Screen readers announce a row's visible text, so it takes no separate label. */
export function Row({
  title,
  subtitle,
  titleColor,
  leading,
  value,
  trailing,
  onPress,
}: RowProps): ReactNode {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {leading}
      <View style={layout.fill}>
        <Text variant="rowTitle" color={titleColor} numberOfLines={isLargeText ? 4 : 2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="muted" numberOfLines={isLargeText ? 6 : 3}>
            {subtitle}
          </Text>
        ) : null}
        {isLargeText && value ? <View style={styles.stackedValue}>{value}</View> : null}
      </View>
      {!isLargeText && value}
      {trailing === undefined && !value && onPress ? (
        <Icon icon={CaretRightIcon} size={16} color="muted" weight="bold" />
      ) : (
        trailing
      )}
    </>
  );
  if (!onPress) {
    return <View style={[layout.row, styles.row]}>{content}</View>;
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [
        layout.row,
        styles.row,
        pressed && { backgroundColor: colors.raised },
      ]}
    >
      {content}
    </Pressable>
  );
}

/** A card of rows with dividers. Use `GroupedList` when the rows can number in the hundreds. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card isFlush>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider inset={PAGE_MARGIN} />}
          {row}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: CONTROL_HEIGHT, paddingHorizontal: PAGE_MARGIN, paddingVertical: 10 },
  stackedValue: { alignItems: "flex-start", marginTop: 4 },
});
