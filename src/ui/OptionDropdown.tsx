import { type ReactNode, useEffect, useRef, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Dropdown, type IDropdownRef } from "react-native-element-dropdown";

import { FIELD_PADDING } from "./Field";
import { layout } from "./layout";
import { type Option, type OptionMenuProps, OptionRow } from "./OptionRow";
import { SearchField } from "./SearchField";
import { Text } from "./Text";
import { RADIUS, useColors } from "./theme";

const MAX_UNSEARCHED_OPTION_COUNT = 8;
const MAX_DROPDOWN_HEIGHT = 310;

/** A list that is anchored to its parent view, and open for as long as it is mounted. */
export function OptionDropdown<TValue extends string>(props: OptionMenuProps<TValue>): ReactNode {
  const { label, options, onSelect, onClose } = props;
  const colors = useColors();
  const dropdownRef = useRef<IDropdownRef>(null);
  const anchorRef = useRef<View>(null);
  const windowSize = useWindowDimensions();
  const [isAbove, setIsAbove] = useState(false);
  const [query, setQuery] = useState("");
  const hasSearch = options.length > MAX_UNSEARCHED_OPTION_COUNT;

  // The library's own choice is to open downwards whenever there is room for one row.
  useEffect(() => {
    anchorRef.current?.measureInWindow((_left, top, _width, height) => {
      setIsAbove(windowSize.height - top - height < Math.min(top, MAX_DROPDOWN_HEIGHT));
      dropdownRef.current?.open();
    });
  }, [windowSize]);

  const emptyState = (
    <Text color="muted" style={styles.emptyState}>
      Nothing matches that search.
    </Text>
  );
  return (
    <View ref={anchorRef} collapsable={false} style={StyleSheet.absoluteFill}>
      <Dropdown
        ref={dropdownRef}
        data={options}
        labelField="label"
        valueField="value"
        placeholder=""
        search={hasSearch}
        dropdownPosition={isAbove ? "top" : "auto"}
        maxHeight={MAX_DROPDOWN_HEIGHT}
        // A list above its anchor would otherwise shrink towards the keyboard during a search.
        minHeight={hasSearch && isAbove ? MAX_DROPDOWN_HEIGHT : 0}
        autoScroll={false}
        inverted={false}
        style={layout.fill}
        containerStyle={[
          styles.dropdown,
          { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
        flatListProps={{
          role: "radiogroup",
          accessibilityLabel: label,
          ListEmptyComponent: emptyState,
        }}
        renderInputSearch={(onSearch) => (
          <View style={styles.search}>
            <SearchField
              label="Search"
              placeholder="Search"
              value={query}
              onChangeText={onSearch}
            />
          </View>
        )}
        renderItem={(option: Option<TValue>) => <OptionRow {...props} option={option} />}
        renderRightIcon={() => null}
        onChangeText={setQuery}
        onChange={onSelect}
        onBlur={onClose}
      />
    </View>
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
  emptyState: { padding: FIELD_PADDING },
});
