import { type ReactNode, useState } from "react";

import { SegmentedControl } from "../../src/ui/SegmentedControl";

interface ToggleControlProps {
  label: string;
  offLabel: string;
  onLabel: string;
  onChange: (isOn: boolean) => void;
}

/** A two-way switch that starts off. */
export function ToggleControl({
  label,
  offLabel,
  onLabel,
  onChange,
}: ToggleControlProps): ReactNode {
  const [selectedLabel, setSelectedLabel] = useState(offLabel);

  function selectOption(value: string): void {
    setSelectedLabel(value);
    onChange(value === onLabel);
  }

  const options = [offLabel, onLabel].map((value) => ({ label: value, value }));
  return (
    <SegmentedControl
      label={label}
      options={options}
      value={selectedLabel}
      onChange={selectOption}
    />
  );
}
