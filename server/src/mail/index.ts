import type { Area } from '../area';
import { enqueueDue } from '../background/jobs';
import { pendingEmails } from '../db/schema/mail';
import { sendMail } from './send';

export const mailArea: Area = {
  jobs: { sendMail },
  sweep: (context) => enqueueDue(context, 'sendMail', { id: pendingEmails.id, dueAt: pendingEmails.dueAt }),
};
