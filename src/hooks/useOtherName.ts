import type { VisitSummary } from '@hemstund/contract';
import { useUser } from './useUser';

/** The name of the visit's other person. It is empty until a drop-in visit is known to have been taken. */
export function useOtherName(visit: VisitSummary | undefined): string {
  const { role } = useUser();
  return visit?.[role === 'patient' ? 'specialist' : 'patient']?.name ?? '';
}
