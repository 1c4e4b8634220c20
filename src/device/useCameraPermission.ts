import { useCallback, useEffect, useState } from "react";

import type { PermissionState } from "./permission";
import { useServices } from "./ServicesContext";

export interface CameraPermission {
  /** Null until the system has answered. */
  state: PermissionState | null;
  isDenied: boolean;
  requestPermission: () => void;
}

/** Asks for the camera once, and reads the permission again on return from Settings. */
export function useCameraPermission(): CameraPermission {
  const { camera, events, logError } = useServices();
  const [state, setState] = useState<PermissionState | null>(null);

  const requestPermission = useCallback(() => {
    camera.requestPermission().then(setState, logError);
  }, [camera, logError]);

  useEffect(requestPermission, [requestPermission]);
  useEffect(
    () => events.subscribeToForeground(() => camera.getPermission().then(setState, logError)),
    [camera, events, logError],
  );

  return { state, isDenied: state === "blocked" || state === "requestable", requestPermission };
}
