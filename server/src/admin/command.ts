import { writeFile } from 'node:fs/promises';
import { SPECIALTIES } from '@hemstund/contract';
import {
  agreementCode,
  clinicDay,
  personalNumber,
  requiredText,
  specialty,
} from '@hemstund/contract/schemas';
import { Command, InvalidArgumentError } from 'commander';
import { z } from 'zod';
import type { Database } from '../db/database';
import { addAgreement, revokeAgreement, type NewAgreement } from './agreements';
import { billedVisits, readsOf } from './reports';
import { addCoordinator, addSpecialist, deactivate, type Person, type StaffRole } from './staff';

/** Runs one piece of work against the database, and prints what it answers. */
type Run = (work: (db: Database, now: Date) => Promise<string>) => Promise<void>;

function parserFor<Value>(schema: z.ZodType<Value>, hint: string) {
  return (text: string): Value => {
    const result = schema.safeParse(text.trim());
    if (!result.success) throw new InvalidArgumentError(hint);
    return result.data;
  };
}

const specialtyAsTyped = z
  .string()
  .toLowerCase()
  .overwrite((name) => name.replace(/[\s,-]+/g, '_'))
  .pipe(specialty);

const asName = parserFor(requiredText(100), 'Give 1 to 100 characters.');
const asPersonalNumber = parserFor(personalNumber, 'Give a valid personal number of 10 or 12 digits.');
const asSpecialty = parserFor(specialtyAsTyped, `Choose one of: ${SPECIALTIES.join(', ')}.`);
const asYears = parserFor(
  z
    .string()
    .regex(/^\d\d?$/)
    .transform(Number),
  'Give a whole number of years.',
);
const asCode = parserFor(agreementCode.min(6), 'Give 6 to 60 characters, so that it is hard to guess.');
const asDay = parserFor(clinicDay, 'Write the day like 2027-12-31.');
const asMonth = parserFor(z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/), 'Write the month like 2027-01.');

/** Declares `<role> deactivate`, and answers with `<role> add` for the caller to finish. */
function roleCommands(program: Command, role: StaffRole, run: Run): Command {
  const group = program.command(role).description(`add or deactivate a ${role}`);
  group
    .command('deactivate')
    .description('sign them out and refuse their e-ID')
    .argument('<personal-number>', '', asPersonalNumber)
    .action((number: string) =>
      run(async (db, now) => {
        const { name, unfinishedVisits } = await deactivate(db, role, number, now);
        const left = unfinishedVisits
          ? ` Unfinished visits for a coordinator to cancel: ${unfinishedVisits}.`
          : '';
        return `${name} is deactivated.${left}`;
      }),
    );
  return group
    .command('add')
    .description('add them, or update and reactivate them')
    .requiredOption('--personal-number <number>', '', asPersonalNumber)
    .requiredOption('--given-name <name>', '', asName)
    .requiredOption('--surname <name>', '', asName);
}

function addStaffCommands(program: Command, run: Run): void {
  roleCommands(program, 'specialist', run)
    .requiredOption('--specialty <specialty>', SPECIALTIES.join(', '), asSpecialty)
    .requiredOption('--certificate <number>', 'of the Swedish specialist certificate', asName)
    .requiredOption('--years <years>', 'of experience', asYears)
    .action(
      (options: Person & { specialty: z.infer<typeof specialty>; certificate: string; years: number }) =>
        run(async (db, now) => {
          const { specialty, certificate, years, ...person } = options;
          const qualification = { specialty, certificateNumber: certificate, yearsExperience: years };
          const { name } = await addSpecialist(db, person, qualification, now);
          return `${name} can now sign in as a specialist.`;
        }),
    );

  roleCommands(program, 'coordinator', run).action((person: Person) =>
    run(async (db, now) => {
      const { name } = await addCoordinator(db, person, now);
      return `${name} can now sign in as a coordinator.`;
    }),
  );
}

function addAgreementCommands(program: Command, run: Run): void {
  const agreements = program.command('agreement').description("add or revoke a partner's agreement");
  agreements
    .command('add')
    .requiredOption('--partner <name>', 'the insurer or company', asName)
    .requiredOption('--code <code>', 'what patients type', asCode)
    .option('--ends-on <day>', 'the last day on which it can be used', asDay)
    .action((agreement: NewAgreement) =>
      run(async (db, now) => {
        await addAgreement(db, agreement, now);
        return `The code ${agreement.code} now bills ${agreement.partner}.`;
      }),
    );
  agreements
    .command('revoke')
    .argument('<code>', '', asCode)
    .action((code: string) =>
      run(async (db, now) => {
        await revokeAgreement(db, code, now);
        return `The code ${code} is revoked.`;
      }),
    );
}

function addReportCommands(program: Command, run: Run): void {
  program
    .command('export')
    .description("write a partner's billed visits for a month as CSV")
    .requiredOption('--partner <name>', '', asName)
    .requiredOption('--month <month>', 'like 2027-01', asMonth)
    .requiredOption('--file <path>', 'a file that does not exist yet')
    .action(({ partner, month, file }: { partner: string; month: string; file: string }) =>
      run(async (db) => {
        const { csv, count, totalSek } = await billedVisits(db, partner, month);
        await writeFile(file, csv, { flag: 'wx', mode: 0o600 }).catch((error: Error) =>
          program.error(error.message),
        );
        return `Wrote ${file}. Visits: ${count}. Total: ${totalSek} SEK.`;
      }),
    );

  program
    .command('reads')
    .description("print who has read a patient's health data")
    .argument('<personal-number>', '', asPersonalNumber)
    .action((number: string) =>
      run(async (db) => (await readsOf(db, number)).join('\n') || 'No staff have read it.'),
    );
}

export function adminCommand(run: Run): Command {
  const program = new Command('npm run admin --').exitOverride();
  addStaffCommands(program, run);
  addAgreementCommands(program, run);
  addReportCommands(program, run);
  return program;
}
