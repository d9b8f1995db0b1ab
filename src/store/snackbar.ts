import { create } from 'zustand';

export const useSnackbar = create<{ text: string | null }>(() => ({ text: null }));

/** Says briefly that something is done. It outlives the screen that said it. */
export const showSnackbar = (text: string) => useSnackbar.setState({ text });
export const hideSnackbar = () => useSnackbar.setState({ text: null });
