import type { LocalDate } from "@utebook/domain/localDate";
import { router } from "expo-router";
import moment from "moment";
import { CaretLeftIcon } from "phosphor-react-native/src/icons/CaretLeft";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatLongDate } from "../ui/dateFormats";
import { IconButton } from "../ui/IconButton";
import { layout } from "../ui/layout";
import { ScalePressable } from "../ui/ScalePressable";
import { DayRing } from "./DayRing";
import type { DaySummary } from "./daySummary";

interface WeekStripProps {
  days: DaySummary[];
  today: LocalDate;
  onChangeWeek: (weekCount: -1 | 1) => void;
}

export function WeekStrip({ days, today, onChangeWeek }: WeekStripProps): ReactNode {
  return (
    <View style={styles.strip}>
      <IconButton
        icon={CaretLeftIcon}
        label="Previous week"
        variant="plain"
        onPress={() => onChangeWeek(-1)}
      />
      {days.map(({ date, centihours }) => {
        const weekdayName = moment(date).format("dddd");
        return (
          <ScalePressable
            key={weekdayName}
            accessibilityLabel={formatLongDate(date)}
            onPress={() => router.navigate(`/day/${date}`)}
            style={[layout.center, styles.day]}
          >
            <DayRing
              initial={weekdayName.charAt(0)}
              centihours={centihours}
              isToday={date === today}
            />
          </ScalePressable>
        );
      })}
      <IconButton
        icon={CaretRightIcon}
        label="Next week"
        variant="plain"
        onPress={() => onChangeWeek(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", alignItems: "center", marginHorizontal: -4 },
  // Nine 44 point targets do not fit across a phone. Each ring is a shortcut to its row below.
  day: { flex: 1, height: 56 },
});
