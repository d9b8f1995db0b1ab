import { lte } from 'drizzle-orm';
import type { Area } from '../area';
import { enqueue } from '../background/jobs';
import { pendingEmails } from '../db/schema/mail';
import { sendMail } from './send';

const MAILS_PER_SWEEP = 100;

export const mailArea: Area = {
  jobs: { sendMail },
  async sweep({ db, clock }) {
    const due = await db
      .select({ id: pendingEmails.id })
      .from(pendingEmails)
      .where(lte(pendingEmails.dueAt, clock.now()))
      .orderBy(pendingEmails.dueAt)
      .limit(MAILS_PER_SWEEP);
    for (const { id } of due) await enqueue(db, 'sendMail', id);
  },
};
