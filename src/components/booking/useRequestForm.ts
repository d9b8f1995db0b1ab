import { problem, visitRequestForm } from '@hemstund/contract/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useUser } from '../../hooks/useUser';
import { typedRequest } from '../../store/bookingDraft';

const schema = visitRequestForm
  .extend({ payer: z.enum(['card', 'agreement']) })
  .refine(({ payer, agreementCode }) => payer === 'card' || agreementCode, {
    ...problem('required'),
    path: ['agreementCode'],
  })
  .transform(({ payer, reason, agreementCode }) => ({
    reason,
    agreementCode: payer === 'card' ? null : agreementCode,
  }));

export type VisitRequest = z.output<typeof schema>;
export type RequestForm = ReturnType<typeof useRequestForm>;

/** The reason and the payer, for a booking or for drop-in. What is typed outlives the screen. */
export function useRequestForm() {
  const { agreementCode } = useUser();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      reason: '',
      payer: agreementCode ? 'agreement' : 'card',
      agreementCode,
      ...typedRequest.getState(),
    },
  });
  const { subscribe } = form;

  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => typedRequest.setState(values) }),
    [subscribe],
  );

  return form;
}
