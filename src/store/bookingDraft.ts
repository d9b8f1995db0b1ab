import type { FreeSlot, Offer, Specialist, Specialty } from '@hemstund/contract';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { secretStorage } from '../services/storage/secretStorage';
import { onSessionEnd, useSession } from './session';

interface Choices {
  userId?: string;
  specialty?: Specialty;
  specialist?: Specialist;
  slot?: FreeSlot;
}

interface TypedRequest {
  reason: string;
  payer: 'card' | 'agreement';
  agreementCode?: string | null;
}

const NOTHING_CHOSEN: Choices = {};

// A specialty says something of a person's health, so the choices outlast a reload here and not in the address.
const useChoices = create(
  persist(() => NOTHING_CHOSEN, { name: 'booking', storage: createJSONStorage(() => secretStorage) }),
);

/** What was typed in the last step. It is health text, so it stays in memory. */
export const typedRequest = create<Partial<TypedRequest>>(() => ({}));

const currentUserId = () => useSession.getState().user?.id;

export const useBookingChoices = () =>
  useChoices((choices) => (choices.userId === currentUserId() ? choices : NOTHING_CHOSEN));

/** Choosing the same thing again keeps the later choices; anything else drops them. */
function choose(choices: Choices, isUnchanged: (before: Choices) => boolean): void {
  const before = useChoices.getState();
  const userId = currentUserId();
  if (before.userId !== userId || !isUnchanged(before)) useChoices.setState({ ...choices, userId }, true);
}

export const chooseSpecialty = (specialty: Specialty) =>
  choose({ specialty }, (before) => before.specialty === specialty);

export const chooseSpecialist = (specialist: Specialist) =>
  choose(
    { specialty: specialist.specialty, specialist },
    (before) => before.specialist?.id === specialist.id,
  );

export const chooseOffer = ({ specialist, ...slot }: Offer) =>
  choose({ specialty: specialist.specialty, specialist, slot }, (before) => before.slot?.id === slot.id);

export function clearBookingDraft(): void {
  useChoices.setState(NOTHING_CHOSEN, true);
  typedRequest.setState({}, true);
}

onSessionEnd(clearBookingDraft);
