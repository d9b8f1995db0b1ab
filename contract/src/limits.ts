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

/** Text as it is stored: one form of å, ä and ö, one kind of line break, and nothing PostgreSQL refuses. */
export function tidyText(text: string): string {
  return text.replaceAll('\0', '').replace(/\r\n?/g, '\n').normalize('NFC').trim();
}

/** The length that every limit and counter uses: code points of the stored text, as PostgreSQL counts. */
export function countCharacters(text: string): number {
  return Array.from(tidyText(text)).length;
}
