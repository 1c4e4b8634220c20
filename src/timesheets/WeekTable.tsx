import { formatCentihours, formatMinutes } from "@utebook/domain/hours";
import { router } from "expo-router";
import moment from "moment";
import { LockSimpleIcon } from "phosphor-react-native/src/icons/LockSimple";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { formatTime } from "../ui/dateFormats";
import { useScaledWidth } from "../ui/fontScale";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { SyncStateIcon } from "../ui/SyncStateChip";
import { Text, type TextProps } from "../ui/Text";
import { MIN_TOUCH_SIZE, PAGE_MARGIN, useColors } from "../ui/theme";
import type { DaySummary } from "./daySummary";
import { formatShiftEnd } from "./shiftLabels";

const COLUMNS = [
  { name: "Start", flex: 6 },
  { name: "Finish", flex: 7 },
  { name: "Break", flex: 6.5 },
  { name: "Hours", flex: 7 },
] as const;

type CellTexts = Record<(typeof COLUMNS)[number]["name"], string>;

const STATUS_LABELS = { pending: "not sent yet", rejected: "not accepted", synced: "" };
// Screen widths, at normal text size, below which the figures shrink and then take their own line.
const MIN_WIDTH_FOR_BODY_TEXT = 380;
const MIN_WIDTH_FOR_ONE_LINE = 320;

function getCellTexts(
  { shifts, breakMinutes, centihours }: DaySummary,
  now: string,
): CellTexts | null {
  const [firstShift, lastShift] = [shifts.at(0), shifts.at(-1)];
  if (!firstShift || !lastShift) {
    return null;
  }
  return {
    Start: formatTime(firstShift.startAt),
    Finish: formatShiftEnd(lastShift, now),
    Break: formatMinutes(breakMinutes),
    Hours: formatCentihours(centihours),
  };
}

interface TableLineProps {
  heading: ReactNode;
  getCellProps: (columnName: keyof CellTexts) => TextProps;
}

function TableLine({ heading, getCellProps }: TableLineProps): ReactNode {
  const isStacked = useScaledWidth() < MIN_WIDTH_FOR_ONE_LINE;
  return (
    <View style={[styles.line, !isStacked && styles.cells]}>
      <View style={[layout.tightRow, !isStacked && styles.heading]}>{heading}</View>
      <View style={[styles.cells, !isStacked && layout.fill]}>
        {COLUMNS.map(({ name, flex }) => (
          <Text
            key={name}
            maxFontSizeMultiplier={1.5}
            style={{ flex, textAlign: "right" }}
            {...getCellProps(name)}
          />
        ))}
      </View>
    </View>
  );
}

function DayRow({ day, now }: { day: DaySummary; now: string }): ReactNode {
  const colors = useColors();
  const isCompact = useScaledWidth() < MIN_WIDTH_FOR_BODY_TEXT;
  const [regularVariant, boldVariant] = isCompact
    ? (["secondary", "label"] as const)
    : (["body", "rowTitle"] as const);
  const cellTexts = getCellTexts(day, now);
  const workedColor = day.hasOpenShift ? "accentText" : "text";
  const color = cellTexts ? workedColor : "muted";
  const dayName = moment(day.date).format("ddd D");
  const figures = cellTexts
    ? COLUMNS.map(({ name }) => `${name.toLowerCase()} ${cellTexts[name]}`)
    : ["no shifts"];
  const labelParts = [dayName, ...figures, day.isLocked ? "locked" : STATUS_LABELS[day.syncState]];
  return (
    <Pressable
      role="button"
      accessibilityLabel={labelParts.filter(Boolean).join(", ")}
      onPress={() => router.navigate(`/day/${day.date}`)}
      style={({ pressed }) => [
        styles.row,
        { borderColor: colors.border },
        pressed && { backgroundColor: colors.raised },
      ]}
    >
      <TableLine
        heading={
          <>
            <Text variant={boldVariant} color={color}>
              {dayName}
            </Text>
            <SyncStateIcon syncState={day.syncState} />
            {day.isLocked && <Icon icon={LockSimpleIcon} size={15} color="muted" weight="bold" />}
          </>
        }
        getCellProps={(name) => ({
          variant: name === "Hours" ? boldVariant : regularVariant,
          color,
          children: cellTexts?.[name] ?? "–",
        })}
      />
    </Pressable>
  );
}

interface WeekTableProps {
  title: string;
  days: DaySummary[];
  now: string;
}

export function WeekTable({ title, days, now }: WeekTableProps): ReactNode {
  return (
    <>
      <TableLine
        heading={
          <Text variant="caption" style={layout.shrink}>
            {title}
          </Text>
        }
        getCellProps={(name) => ({ variant: "caption", color: "muted", children: name })}
      />
      {days.map((day) => (
        <Animated.View key={day.date} entering={FadeIn}>
          <DayRow day={day} now={now} />
        </Animated.View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center", borderTopWidth: 1 },
  line: { paddingHorizontal: PAGE_MARGIN, paddingVertical: 5 },
  heading: { width: "30%" },
  cells: { flexDirection: "row", alignItems: "center" },
});
