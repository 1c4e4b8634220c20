import type { ComponentType, Ref } from "react";

import type { ImageFile } from "./images";
import type { PermissionState } from "./permission";

export type CodeFormat = "qr" | "ean13" | "ean8" | "upc_a" | "upc_e" | "itf14" | "code128";

export interface ScannedCode {
  text: string;
  format: string;
  /** False when the code is in the part of the camera's image that the view crops off. */
  isVisible: boolean;
}

export interface CameraHandle {
  /** Returns a full-size temporary file. It works only after `onReady`. */
  takePicture(): Promise<ImageFile>;
}

export interface CameraViewProps {
  ref?: Ref<CameraHandle>;
  isTorchOn?: boolean;
  /** The magnification, from 1. */
  zoomRatio?: number;
  onReady?: () => void;
  /** Called when the camera cannot be opened, for example while another app holds it. */
  onStartFailure?: () => void;
  codeFormats?: CodeFormat[];
  /** Repeats for as long as a code is in view. */
  onCodeScanned?: (code: ScannedCode) => void;
}

export interface Camera {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Fills its parent, and holds the camera while it is mounted on the focused screen. */
  View: ComponentType<CameraViewProps>;
}
