import { clinicInstant, formatPersonalNumber, inClinicZone } from '@hemstund/contract';
import { stringify } from 'csv-stringify/sync';
import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { and, eq, gte, inArray, isNull, lt } from 'drizzle-orm';
import type { Database } from '../db/database';
import { agreements } from '../db/schema/agreements';
import { charges } from '../db/schema/money';
import { healthDataReads, users } from '../db/schema/people';
import { visits } from '../db/schema/visits';
import { OperatorError } from './operatorError';

const clinicTime = (time: Date) => lightFormat(inClinicZone(time), 'yyyy-MM-dd HH:mm:ss');

async function codesOf(db: Database, partner: string): Promise<string[]> {
  const all = await db.select().from(agreements);
  const own = all.filter((agreement) => agreement.partner.toLowerCase() === partner.toLowerCase());
  if (own.length > 0) return own.map(({ code }) => code);
  const partners = [...new Set(all.map((agreement) => agreement.partner))].join(', ') || 'none';
  throw new OperatorError(`No partner is called "${partner}". The partners are: ${partners}.`);
}

/** A partner's billed visits that start in a month, as CSV. It tells nothing of reason, specialty or specialist. */
export async function billedVisits(db: Database, partner: string, month: string) {
  const from = clinicInstant(`${month}-01`);
  const until = new Date(addMonths(inClinicZone(from), 1).getTime());
  const columns = {
    visit: visits.id,
    start: visits.scheduledAt,
    personal_number: users.personalNumber,
    name: users.name,
    agreement_code: visits.agreementCode,
    status: visits.status,
    amount_sek: charges.amountSek,
  };
  const rows = await db
    .select(columns)
    .from(visits)
    .innerJoin(charges, and(eq(charges.visitId, visits.id), isNull(charges.voidedAt)))
    .innerJoin(users, eq(users.id, visits.patientId))
    .where(
      and(
        inArray(visits.agreementCode, await codesOf(db, partner)),
        gte(visits.scheduledAt, from),
        lt(visits.scheduledAt, until),
      ),
    )
    .orderBy(visits.scheduledAt, visits.id);

  const csv = stringify(
    // The dash keeps a spreadsheet from turning it into a rounded number.
    rows.map((row) => ({ ...row, personal_number: formatPersonalNumber(row.personal_number) })),
    // Semicolons and a byte-order mark are what a Swedish spreadsheet opens without asking.
    {
      columns: Object.keys(columns),
      header: true,
      delimiter: ';',
      bom: true,
      quoted_string: true,
      escape_formulas: true,
      cast: { date: clinicTime },
    },
  );
  return { csv, count: rows.length, totalSek: rows.reduce((sum, row) => sum + row.amount_sek, 0) };
}

/** A line for each staff read of a patient's health data, oldest first. */
export async function readsOf(db: Database, personalNumber: string): Promise<string[]> {
  const [patient] = await db.select().from(users).where(eq(users.personalNumber, personalNumber));
  if (patient?.role !== 'patient') throw new OperatorError('No patient has that personal number.');

  const reads = await db
    .select({ read: healthDataReads, reader: users })
    .from(healthDataReads)
    .innerJoin(users, eq(users.id, healthDataReads.readerId))
    .where(eq(healthDataReads.patientId, patient.id))
    .orderBy(healthDataReads.readAt);
  return reads.map(
    ({ read, reader }) =>
      `${clinicTime(read.readAt)}  ${reader.name} (${reader.role}) read ${read.kind} ${read.subjectId}`,
  );
}
