export interface ImageFile {
  uri: string;
  width: number;
  height: number;
}

/** Each edge as a fraction, from 0 to 1, of the rotated image. */
export interface CropArea {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface ImageEdits {
  /** Clockwise, in multiples of 90. It applies before `crop`. */
  rotationDegrees?: number;
  crop?: CropArea;
}

export const NO_EDITS: Required<ImageEdits> = {
  rotationDegrees: 0,
  crop: { left: 0, top: 0, right: 1, bottom: 1 },
};

export interface ImageEditor {
  /** Returns a temporary JPEG, at most 1600 px on its long edge, without the source's metadata. */
  exportJpeg(sourceUri: string, edits?: ImageEdits): Promise<ImageFile>;
}

/** The system's camera screen. Each method resolves with a temporary file's URI, or null. */
export interface PhotoPicker {
  /** Requires the camera permission. Resolves with null when the worker cancels. */
  takePhoto(): Promise<string | null>;
  /** Returns the photo that was taken while Android had killed the app, if any. */
  getPendingPhoto(): Promise<string | null>;
}
