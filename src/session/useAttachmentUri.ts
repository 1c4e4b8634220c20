import { useEffect, useState } from "react";

import { useServices } from "../device/ServicesContext";
import { useSession } from "./contexts";

/** Returns null while loading, and when the file is not on this phone. */
export function useAttachmentUri(fileName: string): string | null {
  const { logError } = useServices();
  const { attachments } = useSession();
  const [loadedFile, setLoadedFile] = useState<{ fileName: string; uri: string | null }>();
  useEffect(() => {
    attachments.getFileUri(fileName).then((uri) => setLoadedFile({ fileName, uri }), logError);
  }, [attachments, fileName, logError]);
  return loadedFile?.fileName === fileName ? loadedFile.uri : null;
}
