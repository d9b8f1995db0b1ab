import { create } from 'zustand';

export const useConnection = create<{ status: 'online' | 'no_internet' | 'server_unreachable' }>(() => ({
  status: 'online',
}));
