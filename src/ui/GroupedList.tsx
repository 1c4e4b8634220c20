import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useContext, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { Divider } from "./Divider";
import { ContentInsetContext } from "./Screen";
import { SectionLabel } from "./SectionLabel";
import { GAP, PAGE_MARGIN, RADIUS, useColors } from "./theme";

export interface ListSection<TItem> {
  title: string;
  detail?: string;
  items: readonly TItem[];
}

type Entry<TItem> =
  | { type: "label"; key: string; section: ListSection<TItem> }
  | { type: "row"; key: string; item: TItem; isFirst: boolean; isLast: boolean };

interface GroupedListProps<TItem> extends Pick<
  FlashListProps<TItem>,
  "refreshControl" | "renderScrollComponent"
> {
  /** A section with no items is left out. */
  sections: ListSection<TItem>[];
  getKey: (item: TItem) => string;
  renderRow: (item: TItem) => ReactNode;
  header?: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
}

function listEntries<TItem>(
  section: ListSection<TItem>,
  getKey: (item: TItem) => string,
): Entry<TItem>[] {
  const rows = section.items.map((item, index): Entry<TItem> => ({
    type: "row",
    key: `${section.title}/${getKey(item)}`,
    item,
    isFirst: index === 0,
    isLast: index === section.items.length - 1,
  }));
  return rows.length === 0 ? [] : [{ type: "label", key: section.title, section }, ...rows];
}

/** A virtualised list whose sections look like `RowGroup` cards. */
export function GroupedList<TItem>({
  sections,
  getKey,
  renderRow,
  header,
  footer,
  emptyState,
  ...listProps
}: GroupedListProps<TItem>): ReactNode {
  const colors = useColors();
  const contentInset = useContext(ContentInsetContext);
  const entries = useMemo(
    () => sections.flatMap((section) => listEntries(section, getKey)),
    [sections, getKey],
  );

  function renderEntry({ item: entry }: { item: Entry<TItem> }): ReactElement {
    if (entry.type === "label") {
      return (
        <View style={styles.label}>
          <SectionLabel title={entry.section.title} detail={entry.section.detail} />
        </View>
      );
    }
    const colorStyle = { backgroundColor: colors.surface, borderColor: colors.border };
    return (
      <View
        style={[
          styles.row,
          colorStyle,
          entry.isFirst && styles.firstRow,
          entry.isLast && styles.lastRow,
        ]}
      >
        {!entry.isFirst && <Divider inset={PAGE_MARGIN} />}
        {renderRow(entry.item)}
      </View>
    );
  }

  return (
    <FlashList
      data={entries}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      renderItem={renderEntry}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: PAGE_MARGIN, paddingBottom: contentInset + 4 }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: GAP },
  label: { paddingBottom: GAP },
  row: { borderLeftWidth: 1, borderRightWidth: 1, overflow: "hidden" },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: {
    marginBottom: GAP,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});
