/** Text as it is stored: one form of å, ä and ö, one kind of line break, and nothing PostgreSQL refuses. */
export function tidyText(text: string): string {
  return text.replaceAll('\0', '').replace(/\r\n?/g, '\n').normalize('NFC').trim();
}

/** The length that every limit and counter uses: code points of the stored text, as PostgreSQL counts. */
export function countCharacters(text: string): number {
  return Array.from(tidyText(text)).length;
}

/** Twelve digits as people write them, with a dash before the last four. */
export const formatPersonalNumber = (digits: string) => `${digits.slice(0, -4)}-${digits.slice(-4)}`;
