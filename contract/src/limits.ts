export const REASON_MIN_CHARACTERS = 10;
export const REASON_MAX_CHARACTERS = 1000;
export const NOTE_MAX_CHARACTERS = 10_000;
export const SUBJECT_MAX_CHARACTERS = 100;
export const MESSAGE_MAX_CHARACTERS = 2000;
export const MESSAGE_MAX_PHOTOS = 3;
export const PHOTO_MAX_BYTES = 8 * 1024 * 1024;
/** Sharp enough to judge a rash by, and small enough to send over a poor connection. */
export const PHOTO_LONGEST_SIDE_PX = 2000;
export const PAGE_SIZE = 30;
