import { create } from 'zustand';

const SHOWN_MS = 4000;

export const useSnackbar = create<{ text: string | null }>(() => ({ text: null }));

let timer: ReturnType<typeof setTimeout> | undefined;

/** Says briefly that something is done. It outlives the screen that said it. */
export function showSnackbar(text: string) {
  clearTimeout(timer);
  timer = setTimeout(hideSnackbar, SHOWN_MS);
  useSnackbar.setState({ text });
}

export const hideSnackbar = () => useSnackbar.setState({ text: null });
