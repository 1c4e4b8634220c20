export const MAX_NOTE_LENGTH = 2_000;
export const MAX_DESCRIPTION_LENGTH = 200;
export const MAX_NAME_LENGTH = 100;
export const MAX_SYNC_ITEM_COUNT = 500;
export const MAX_SYNC_BODY_BYTES = 2 * 1024 * 1024;
