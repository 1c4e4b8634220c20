import { SHARD_COUNT } from "@utebook/domain/catalogueShards";
import { BookOpenIcon } from "phosphor-react-native/src/icons/BookOpen";
import { DownloadSimpleIcon } from "phosphor-react-native/src/icons/DownloadSimple";
import type { ReactNode } from "react";

import { useSession } from "../session/contexts";
import { useObservable } from "../session/useObservable";
import { Banner } from "../ui/Banner";
import { useCatalogueRecord } from "./useCatalogue";

/** Explains why an item may be missing or out of date. Shows nothing for a current catalogue. */
export function CatalogueNotice(): ReactNode {
  const { catalogue, sync } = useSession();
  const { since, shardIndex } = useObservable(catalogue.cursor);
  const record = useCatalogueRecord();
  if (!record?.suppliers.some((supplier) => supplier.itemCount > 0)) {
    return <Banner message="The office hasn’t added a price list yet." icon={BookOpenIcon} />;
  }
  if (since === record.revision) {
    return null;
  }
  const percent = Math.floor((100 * shardIndex) / SHARD_COUNT);
  return (
    <Banner
      message={`New prices are ${percent}% downloaded. They need the office Wi-Fi and free space.`}
      icon={DownloadSimpleIcon}
      actions={[{ label: "Retry", onPress: () => sync.retrySync() }]}
    />
  );
}
