import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { XCircleIcon } from "phosphor-react-native/src/icons/XCircle";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { FIELD_PADDING, useFieldBoxStyle } from "./Field";
import { useIsLargeText } from "./fontScale";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { layout } from "./layout";
import { TextInput } from "./TextInput";
import { RADIUS } from "./theme";

interface SearchFieldProps {
  label: string;
  /** Replaced by `label` at text sizes that would clip it. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, placeholder, ...inputProps }: SearchFieldProps): ReactNode {
  return (
    <View style={[layout.row, useFieldBoxStyle(undefined), styles.box]}>
      <Icon icon={MagnifyingGlassIcon} color="muted" />
      <TextInput
        role="searchbox"
        accessibilityLabel={label}
        placeholder={useIsLargeText() ? label : placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        {...inputProps}
      />
      {inputProps.value !== "" && (
        <IconButton
          icon={XCircleIcon}
          label="Clear search"
          variant="plain"
          onPress={() => inputProps.onChangeText("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: 8, paddingLeft: FIELD_PADDING, paddingRight: 4, borderRadius: RADIUS.full },
});
