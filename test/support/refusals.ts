import { expect } from 'vitest';
import type { Clinic } from './clinic';
import { rowsOf } from './database';

const TABLES = ['slots', 'visits', 'charges', 'payments', 'pending_emails', 'tasks', 'queue_entries'];

/** Expects the refusal, and that it left slots, visits, money, mail, tasks and the queue as they were. */
export async function expectRefusal(clinic: Clinic, code: string, person, key, input) {
  const everything = () => Promise.all(TABLES.map((table) => rowsOf(clinic, table)));
  const before = await everything();
  expect(await person.refusal(key, input)).toBe(code);
  expect(await everything()).toEqual(before);
}
