import { useBottomSheetScrollableCreator } from "@gorhom/bottom-sheet";
import { formatCount, joinDetails } from "@utebook/domain/textFormats";
import { CameraIcon } from "phosphor-react-native/src/icons/Camera";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import { type ReactNode, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { MAX_RESULT_COUNT } from "../catalogue/catalogueSearch";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { GroupedList } from "../ui/GroupedList";
import { layout } from "../ui/layout";
import { Row } from "../ui/Row";
import { SearchField } from "../ui/SearchField";
import { Sheet } from "../ui/Sheet";
import { PAGE_MARGIN, useColors } from "../ui/theme";
import { useAnnouncement } from "../ui/useAnnouncement";
import { CatalogueNotice } from "./CatalogueNotice";
import { ItemPrice } from "./ItemPrice";
import { formatDescription } from "./lineLabels";
import { type CatalogueItem, getProductKey } from "./products";
import { type SearchStatus, useCatalogueSearch } from "./useCatalogue";

interface SearchProps {
  onSelect: (item: CatalogueItem) => void;
  /** `description` is the text that was searched for. */
  onTakePhoto: (description: string) => void;
}

interface NoItemsProps extends Pick<SearchProps, "onTakePhoto"> {
  query: string;
  status: SearchStatus;
}

const FAILURE_TITLE = "The catalogues didn’t open";
const NO_MATCH_TITLE = "Nothing matches";

function describeResult(query: string, status: SearchStatus, itemCount: number): string | null {
  if (status === "failed") {
    return FAILURE_TITLE;
  }
  if (status === "loading" || query.trim() === "") {
    return null;
  }
  if (itemCount === 0) {
    return NO_MATCH_TITLE;
  }
  const countLabel = formatCount(itemCount, "result");
  return itemCount < MAX_RESULT_COUNT ? countLabel : `First ${countLabel}`;
}

function NoItems({ query, status, onTakePhoto }: NoItemsProps): ReactNode {
  const color = useColors().muted;
  if (status === "failed") {
    return (
      <EmptyState
        icon={WarningIcon}
        tone="warning"
        title={FAILURE_TITLE}
        message="Close the search and try again."
      />
    );
  }
  const photoButton = (
    <Button
      label="Take a photo"
      variant="secondary"
      icon={CameraIcon}
      onPress={() => onTakePhoto(query.trim())}
    />
  );
  if (query.trim() === "") {
    return (
      <EmptyState
        icon={MagnifyingGlassIcon}
        title="Search the catalogues"
        message="Type a few words, like “copper 15”, or a product code. It works without signal."
      >
        {photoButton}
      </EmptyState>
    );
  }
  if (status === "loading") {
    return <ActivityIndicator aria-label="Searching" size="large" color={color} />;
  }
  return (
    <EmptyState
      icon={MagnifyingGlassIcon}
      title={NO_MATCH_TITLE}
      message="Try fewer words, or take a photo and the office will price it."
    >
      {photoButton}
    </EmptyState>
  );
}

function CatalogueSearch({ onSelect, onTakePhoto }: SearchProps): ReactNode {
  const [query, setQuery] = useState("");
  const { status, items } = useCatalogueSearch(query);
  useAnnouncement(describeResult(query, status, items.length));
  const detail =
    items.length < MAX_RESULT_COUNT ? String(items.length) : `First ${items.length}. Add a word.`;
  return (
    <>
      <View style={[layout.column, styles.field]}>
        <SearchField
          label="Search catalogues"
          placeholder="Name or code"
          value={query}
          onChangeText={setQuery}
          autoFocus
        />
        <CatalogueNotice />
      </View>
      <GroupedList
        sections={[{ title: "Ex GST, as of last sync", detail, items }]}
        getKey={getProductKey}
        renderRow={(item) => (
          <Row
            title={formatDescription(item.description)}
            subtitle={joinDetails(item.supplierName, item.sku)}
            value={<ItemPrice item={item} />}
            onPress={() => onSelect(item)}
          />
        )}
        emptyState={<NoItems query={query} status={status} onTakePhoto={onTakePhoto} />}
        renderScrollComponent={useBottomSheetScrollableCreator()}
      />
    </>
  );
}

export function CatalogueSearchSheet({
  isOpen,
  onClose,
  ...searchProps
}: SearchProps & { isOpen: boolean; onClose: () => void }): ReactNode {
  return (
    <Sheet title="Find a part" size="tall" isOpen={isOpen} onClose={onClose}>
      <CatalogueSearch {...searchProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: PAGE_MARGIN },
});
