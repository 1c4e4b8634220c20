import moment from "moment";
import type { ReactNode } from "react";

import type { DateTimePicker, DateTimePickerProps } from "../../src/device/dateTimePicker";
import { FONTS } from "../../src/ui/theme";

const INPUT_FORMATS = { date: moment.HTML5_FMT.DATE, time: moment.HTML5_FMT.TIME };

function PickerView({ mode, value, onChange }: DateTimePickerProps): ReactNode {
  return (
    <input
      type={mode}
      aria-label={`Pick a ${mode}`}
      defaultValue={moment(value).format(INPUT_FORMATS[mode])}
      onChange={({ target }) =>
        target.value && onChange(moment(target.value, INPUT_FORMATS[mode]).toDate())
      }
      style={{
        padding: 12,
        border: 0,
        borderRadius: 12,
        font: `32px ${FONTS.bold}`,
        colorScheme: "light dark",
      }}
    />
  );
}

export const browserDateTimePicker: DateTimePicker = { presentation: "inline", View: PickerView };
