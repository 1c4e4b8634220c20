import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { LocalShift } from "../entities/shift";
import { formatTime } from "../ui/dateFormats";
import { Text } from "../ui/Text";
import { type ColorName, PaletteContext, useColors } from "../ui/theme";
import { formatShiftEnd } from "./shiftLabels";
import { listTimelineSegments, type TimelineSegment } from "./timelineSegments";

/** Adjacent shifts alternate colours. */
function getShiftColor(shiftIndex: number): ColorName {
  return shiftIndex % 2 === 0 ? "accent" : "info";
}

function Swatch({ color }: { color: ColorName }): ReactNode {
  const colors = useColors();
  const colorStyle = { backgroundColor: colors[color], borderColor: colors.surfaceInverse };
  return <View style={[styles.swatch, colorStyle]} />;
}

/** Identifies a shift's segments, in the palette of the summary card that holds the timeline. */
export function TimelineKey({ shiftIndex }: { shiftIndex: number }): ReactNode {
  return (
    <PaletteContext value="inverse">
      <Swatch color={getShiftColor(shiftIndex)} />
    </PaletteContext>
  );
}

function getSegmentColor({ kind, shiftIndex }: TimelineSegment): ColorName {
  const colorsByKind = {
    work: getShiftColor(shiftIndex),
    break: "muted",
    gap: "raised",
  } as const;
  return colorsByKind[kind];
}

/** Hidden from screen readers, because the shift cards hold the same information as text. */
export function DayTimeline({ shifts, now }: { shifts: LocalShift[]; now: string }): ReactNode {
  const colors = useColors();
  const [firstShift, lastShift] = [shifts.at(0), shifts.at(-1)];
  if (!firstShift || !lastShift) {
    return null;
  }
  return (
    <View aria-hidden style={styles.timeline}>
      <View style={styles.bar}>
        {listTimelineSegments(shifts, now).map((segment) => (
          <View
            key={segment.startAt}
            style={{ flex: segment.minutes, backgroundColor: colors[getSegmentColor(segment)] }}
          />
        ))}
      </View>
      <View style={styles.times}>
        <Text variant="secondary" color="muted">
          {formatTime(firstShift.startAt)}
        </Text>
        <Text variant="secondary" color="muted">
          {formatShiftEnd(lastShift, now)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 12, height: 12, marginRight: 2, borderRadius: 6, borderWidth: 1 },
  timeline: { gap: 6 },
  bar: { flexDirection: "row", gap: 2, height: 18, borderRadius: 6, overflow: "hidden" },
  times: { flexDirection: "row", justifyContent: "space-between" },
});
