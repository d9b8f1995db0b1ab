/** Kept for the tab alone, so two tabs can be two people and a closed tab leaves nothing behind. */
export const secretStorage = window.sessionStorage;
