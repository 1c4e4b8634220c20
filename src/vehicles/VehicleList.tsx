import { VanIcon } from "phosphor-react-native/src/icons/Van";
import type { ReactNode } from "react";

import { IconTile } from "../ui/IconTile";
import { Row, RowGroup } from "../ui/Row";
import { SectionLabel } from "../ui/SectionLabel";
import type { Option } from "../ui/SelectField";
import { Text } from "../ui/Text";

interface VehicleListProps {
  options: Option<string>[];
  onSelect: (vehicleId: string) => void;
}

/** Shown until a worker with no usual vehicle chooses one. */
export function VehicleList({ options, onSelect }: VehicleListProps): ReactNode {
  return (
    <>
      <SectionLabel title="Which one are you driving?" />
      <RowGroup>
        {options.map(({ label, value }) => (
          <Row
            key={value}
            title={label}
            leading={<IconTile icon={VanIcon} />}
            onPress={() => onSelect(value)}
          />
        ))}
      </RowGroup>
      <Text variant="secondary" color="muted" isCentered>
        Utebook remembers your choice. Change it any time.
      </Text>
    </>
  );
}
