import { formatCount, joinDetails } from "@utebook/domain/textFormats";

import type { Schemas } from "../api/types";

const TRIGGER_LABELS = { daily: "Automatic", manual: "Made by you", restore: "Before a restore" };

function formatSize(byteCount: number): string {
  const megabytes = Math.ceil(byteCount / 1e6);
  return megabytes < 1_000 ? `${megabytes} MB` : `${(megabytes / 1_000).toFixed(1)} GB`;
}

export function describeBackup({
  trigger,
  fileCount,
  byteCount,
  needsOtherPassword,
}: Schemas["BackupList"]["backups"][number]): string {
  return joinDetails(
    TRIGGER_LABELS[trigger],
    fileCount > 0 ? formatCount(fileCount, "file") : null,
    formatSize(byteCount),
    needsOtherPassword ? "Needs an old password" : null,
  );
}
