import { formatBarcode } from "@utebook/domain/barcodes";
import { BarcodeIcon } from "phosphor-react-native/src/icons/Barcode";
import { UserIcon } from "phosphor-react-native/src/icons/User";
import type { ReactNode } from "react";

import type { MaterialLine } from "../entities/materials";
import { JobRow } from "../jobs/JobRow";
import { useJobLookup } from "../jobs/useJobs";
import { SavedPhoto } from "../photos/SavedPhoto";
import { formatInstant } from "../ui/dateFormats";
import { IconTile } from "../ui/IconTile";
import { Row, RowGroup } from "../ui/Row";
import { SectionLabel } from "../ui/SectionLabel";
import { formatLineAuthor } from "./lineLabels";

export function LineDetails({ line }: { line: MaterialLine }): ReactNode {
  const job = useJobLookup()(line.jobId);
  return (
    <>
      {line.photoId !== null && <SavedPhoto photoId={line.photoId} label="Photo of the part" />}
      <SectionLabel title="Details" />
      <RowGroup>
        <JobRow job={job} />
        <Row
          title={`Added by ${formatLineAuthor(line)}`}
          subtitle={formatInstant(line.addedAt)}
          leading={<IconTile icon={UserIcon} />}
        />
        {line.barcode !== null && (
          <Row
            title={formatBarcode(line.barcode)}
            subtitle="Barcode"
            leading={<IconTile icon={BarcodeIcon} />}
          />
        )}
      </RowGroup>
    </>
  );
}
