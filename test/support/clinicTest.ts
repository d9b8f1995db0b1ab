import { test as base } from 'vitest';
import { startClinic, type Clinic } from './clinic';

/** Vitest's `test`, with a fresh clinic for each test that asks for one. */
export const test = base.extend<{ clinic: Clinic }>({
  clinic: async ({ onTestFailed }, use) => {
    const clinic = await startClinic();
    onTestFailed(() => clinic.server.logs.forEach((line) => console.error(line)));
    await use(clinic);
    await clinic.close();
  },
});
