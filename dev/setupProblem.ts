/** Something on this computer that the developer must put right. The message says how. */
export class SetupProblem extends Error {}

/** Ends a command with a setup problem's one sentence, or with any other error's stack. */
export function exitWith(error: unknown): never {
  console.error(error instanceof SetupProblem ? `\n${error.message}\n` : error);
  process.exit(1);
}
