import { router } from "expo-router";
import { useEffect } from "react";

import { useServices } from "../device/ServicesContext";
import { useSession } from "../session/contexts";
import { FORM_HREF_PATH } from "./usePhotoDraft";

/** Reopens the form that was waiting for a photo when the app was killed. */
export function useInterruptedPhotoForm(): void {
  const { logError } = useServices();
  const { files } = useSession().namespace;
  useEffect(() => {
    files
      .readText(FORM_HREF_PATH)
      .then((formHref) => formHref && router.navigate(formHref), logError);
  }, [files, logError]);
}
