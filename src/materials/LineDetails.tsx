import { formatBarcode } from "@utebook/domain/barcodes";
import { Image } from "expo-image";
import { BarcodeIcon } from "phosphor-react-native/src/icons/Barcode";
import { UserIcon } from "phosphor-react-native/src/icons/User";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { MaterialLine } from "../entities/materials";
import { getPhotoFileName } from "../entities/photo";
import { JobRow } from "../jobs/JobRow";
import { useJobLookup } from "../jobs/useJobs";
import { useAttachmentUri } from "../session/useAttachmentUri";
import { formatShortDate, formatTime } from "../ui/dateFormats";
import { IconTile } from "../ui/IconTile";
import { Row, RowGroup } from "../ui/Row";
import { SectionLabel } from "../ui/SectionLabel";
import { RADIUS } from "../ui/theme";
import { formatLineAuthor } from "./lineLabels";

function LinePhoto({ photoId }: { photoId: string }): ReactNode {
  const uri = useAttachmentUri(getPhotoFileName(photoId));
  return uri !== null && <Image source={{ uri }} alt="Photo of the part" style={styles.photo} />;
}

export function LineDetails({ line }: { line: MaterialLine }): ReactNode {
  const job = useJobLookup()(line.jobId);
  return (
    <>
      {line.photoId !== null && <LinePhoto photoId={line.photoId} />}
      <SectionLabel title="Details" />
      <RowGroup>
        <JobRow job={job} />
        <Row
          title={`Added by ${formatLineAuthor(line)}`}
          subtitle={`${formatShortDate(line.addedAt)}, ${formatTime(line.addedAt)}`}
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

const styles = StyleSheet.create({
  photo: { aspectRatio: 4 / 3, borderRadius: RADIUS.card },
});
