import { useEffect } from 'react';
import { attend } from '../services/activity';

/** Keeps the session alive without touches while the person is in a call, waiting for one, or on duty. */
export function useAttending(active: boolean): void {
  useEffect(() => (active ? attend() : undefined), [active]);
}
