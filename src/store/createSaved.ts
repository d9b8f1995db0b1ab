import { create } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

/** A store that outlasts a restart. `useStartUp` reads it back while the splash shows. */
export function createSaved<State>(name: string, storage: StateStorage, initial: State) {
  return create(
    persist(() => initial, { name, storage: createJSONStorage(() => storage), skipHydration: true }),
  );
}
