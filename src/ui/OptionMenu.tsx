import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Dropdown, type IDropdownRef } from "react-native-element-dropdown";

import { Button } from "./Button";
import { Dialog } from "./Dialog";
import { FIELD_PADDING } from "./Field";
import { Icon } from "./Icon";
import { layout } from "./layout";
import { SearchField } from "./SearchField";
import { Text } from "./Text";
import { RADIUS, useColors } from "./theme";

export interface Option<TValue extends string> {
  label: string;
  value: TValue;
}

interface OptionMenuProps<TValue extends string> {
  label: string;
  options: Option<TValue>[];
  value: TValue | null;
  onSelect: (option: Option<TValue>) => void;
  onClose: () => void;
}

function OptionRow<TValue extends string>({
  option,
  value,
  onSelect,
}: OptionMenuProps<TValue> & { option: Option<TValue> }): ReactNode {
  const colors = useColors();
  const isSelected = option.value === value;
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect(option)}
      style={({ pressed }) => [
        layout.row,
        styles.option,
        pressed && { backgroundColor: colors.raised },
      ]}
    >
      <Text variant={isSelected ? "rowTitle" : "body"} style={layout.fill}>
        {option.label}
      </Text>
      {isSelected && <Icon icon={CheckIcon} color="accentText" weight="bold" />}
    </Pressable>
  );
}

function OptionSearch({ onSearch }: { onSearch: (query: string) => void }): ReactNode {
  const [query, setQuery] = useState("");

  function changeQuery(text: string): void {
    setQuery(text);
    onSearch(text);
  }

  return (
    <View style={styles.search}>
      <SearchField label="Search" placeholder="Search" value={query} onChangeText={changeQuery} />
    </View>
  );
}

const MAX_UNSEARCHED_OPTION_COUNT = 8;

/** A list that is anchored to its parent view, and open for as long as it is mounted. */
export function OptionDropdown<TValue extends string>(props: OptionMenuProps<TValue>): ReactNode {
  const { label, options, onSelect, onClose } = props;
  const colors = useColors();
  const dropdownRef = useRef<IDropdownRef>(null);
  useEffect(() => dropdownRef.current?.open(), []);
  const emptyState = (
    <Text color="muted" style={styles.option}>
      Nothing matches that search.
    </Text>
  );
  return (
    <Dropdown
      ref={dropdownRef}
      data={options}
      labelField="label"
      valueField="value"
      placeholder=""
      search={options.length > MAX_UNSEARCHED_OPTION_COUNT}
      autoScroll={false}
      inverted={false}
      style={StyleSheet.absoluteFill}
      containerStyle={[
        styles.dropdown,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
      flatListProps={{
        role: "radiogroup",
        accessibilityLabel: label,
        ListEmptyComponent: emptyState,
      }}
      renderInputSearch={(onSearch) => <OptionSearch onSearch={onSearch} />}
      renderItem={(option: Option<TValue>) => <OptionRow {...props} option={option} />}
      renderRightIcon={() => null}
      onChange={onSelect}
      onBlur={onClose}
    />
  );
}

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

const styles = StyleSheet.create({
  dropdown: {
    marginVertical: 4,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    overflow: "hidden",
    boxShadow: "0 8px 28px rgba(0, 0, 0, 0.28)",
  },
  search: { padding: 8 },
  option: { paddingHorizontal: FIELD_PADDING, paddingVertical: 13 },
});
