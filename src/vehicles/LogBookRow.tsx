import { router } from "expo-router";
import { NotebookIcon } from "phosphor-react-native/src/icons/Notebook";
import type { ReactNode } from "react";

import type { Vehicle } from "../entities/vehicles";
import { IconTile } from "../ui/IconTile";
import { Row } from "../ui/Row";
import { useLogBook } from "./useLogBook";

export function LogBookRow({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { logBook, periodLabel } = useLogBook(vehicle);
  const percent = logBook.businessPercent;
  return (
    <Row
      title="Log book"
      subtitle={percent === null ? "Readings and trips" : `${percent}% business · ${periodLabel}`}
      leading={<IconTile icon={NotebookIcon} />}
      onPress={() => router.navigate(`/log-book/${vehicle.id}`)}
    />
  );
}
