import type { ReactNode } from "react";
import { View } from "react-native";

import { SearchField } from "../ui/SearchField";
import { PAGE_MARGIN } from "../ui/theme";

interface JobSearchFieldProps {
  query: string;
  onChangeQuery: (query: string) => void;
}

export function JobSearchField({ query, onChangeQuery }: JobSearchFieldProps): ReactNode {
  return (
    <View style={{ paddingHorizontal: PAGE_MARGIN }}>
      <SearchField
        label="Search jobs"
        placeholder="Number, customer or suburb"
        value={query}
        onChangeText={onChangeQuery}
      />
    </View>
  );
}
