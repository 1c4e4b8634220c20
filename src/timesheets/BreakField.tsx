import { type ReactNode, useState } from "react";

import { Field } from "../ui/Field";
import { SegmentedControl } from "../ui/SegmentedControl";
import { TextField } from "../ui/TextField";

interface BreakFieldProps {
  /** Minutes, as typed. */
  value: string;
  error: string | undefined;
  onChange: (value: string) => void;
  onBlur: () => void;
}

const PRESET_MINUTES = ["0", "15", "30", "60"];
const OTHER = "Other";
const OPTIONS = [...PRESET_MINUTES, OTHER].map((value) => ({ label: value, value }));

export function BreakField({ value, error, onChange, onBlur }: BreakFieldProps): ReactNode {
  const [hasChosenOther, setHasChosenOther] = useState(false);
  const isOther = hasChosenOther || !PRESET_MINUTES.includes(value);

  function selectOption(option: string): void {
    setHasChosenOther(option === OTHER);
    if (option !== OTHER) {
      onChange(option);
    }
  }

  return (
    <>
      <Field label="Break (minutes)" error={isOther ? undefined : error}>
        <SegmentedControl
          label="Break (minutes)"
          options={OPTIONS}
          value={isOther ? OTHER : value}
          onChange={selectOption}
        />
      </Field>
      {isOther && (
        <TextField
          label="Minutes of break"
          value={value}
          error={error}
          inputMode="numeric"
          selectTextOnFocus
          onFocus={() => setHasChosenOther(true)}
          onChangeText={onChange}
          onBlur={onBlur}
        />
      )}
    </>
  );
}
