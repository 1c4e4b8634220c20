import { MAX_DOCKET_PAGE_COUNT } from "@utebook/domain/limits";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { type ReactNode, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { ScalePressable } from "../ui/ScalePressable";
import { Text } from "../ui/Text";
import { RADIUS, useColors } from "../ui/theme";
import { PageImage } from "./PageImage";
import type { ScanPage } from "./scanStore";

interface PageStripProps {
  pages: ScanPage[];
  selectedIndex: number;
  onSelect: (pageIndex: number) => void;
  onAdd: () => void;
}

const THUMBNAIL_SIZE = { width: 50, height: 66 };
const BORDER_WIDTH = 2;

export function PageStrip({ pages, selectedIndex, onSelect, onAdd }: PageStripProps): ReactNode {
  const colors = useColors();
  const scrollRef = useRef<ScrollView>(null);

  function revealLastPage(): void {
    if (selectedIndex === pages.length - 1) {
      scrollRef.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <View style={[layout.tightRow, layout.fill]}>
      <ScrollView
        ref={scrollRef}
        role="radiogroup"
        aria-label="Pages"
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={revealLastPage}
        style={styles.list}
        contentContainerStyle={layout.tightRow}
      >
        {pages.map((page, pageIndex) => (
          <ScalePressable
            key={page.id}
            accessibilityLabel={`Page ${pageIndex + 1}`}
            role="radio"
            aria-checked={pageIndex === selectedIndex}
            onPress={() => onSelect(pageIndex)}
            style={[
              styles.tile,
              { borderColor: pageIndex === selectedIndex ? colors.accent : colors.border },
            ]}
          >
            <PageImage page={page} size={THUMBNAIL_SIZE} />
            <Text
              variant="caption"
              allowFontScaling={false}
              style={[styles.pageNumber, { backgroundColor: colors.scrim }]}
            >
              {pageIndex + 1}
            </Text>
          </ScalePressable>
        ))}
      </ScrollView>
      {pages.length < MAX_DOCKET_PAGE_COUNT && (
        <ScalePressable
          accessibilityLabel="Add page"
          onPress={onAdd}
          style={[styles.tile, styles.addTile, { borderColor: colors.muted }]}
        >
          <View style={[layout.center, THUMBNAIL_SIZE]}>
            <Icon icon={PlusIcon} size={22} weight="bold" />
          </View>
        </ScalePressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  tile: { borderWidth: BORDER_WIDTH, borderRadius: RADIUS.field, overflow: "hidden" },
  addTile: { borderStyle: "dashed" },
  pageNumber: { position: "absolute", left: 0, right: 0, bottom: 0, textAlign: "center" },
});
