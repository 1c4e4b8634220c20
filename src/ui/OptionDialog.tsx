import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "./Button";
import { Dialog } from "./Dialog";
import { type OptionMenuProps, OptionRow } from "./OptionRow";

/** For screen readers: the dropdown library groups its whole list into one accessible element. */
export function OptionDialog<TValue extends string>(props: OptionMenuProps<TValue>): ReactNode {
  const { label, options, onClose } = props;
  return (
    <Dialog title={label} onDismiss={onClose}>
      <View role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <OptionRow key={option.value} {...props} option={option} />
        ))}
      </View>
      <Button label="Cancel" variant="secondary" onPress={onClose} />
    </Dialog>
  );
}
