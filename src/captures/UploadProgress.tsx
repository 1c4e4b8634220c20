import type { ReactNode } from "react";

import type { Upload } from "../sync/uploadQueue";
import { ProgressBar } from "../ui/ProgressBar";

/** Shows nothing unless the files are being sent. */
export function UploadProgress({ upload }: { upload?: Upload }): ReactNode {
  const fraction = upload?.progress ?? null;
  return fraction !== null && <ProgressBar label="Sending to the office" fraction={fraction} />;
}
