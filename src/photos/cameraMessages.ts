export const CAMERA_FAILURE_MESSAGE =
  "The camera didn’t start. Close other apps that use it, then open this screen again.";
export const PHOTO_FAILURE_MESSAGE = "The photo didn’t save. Try taking it again.";
