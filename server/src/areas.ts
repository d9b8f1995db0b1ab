import type { Area } from './area';
import { authArea } from './auth';
import { bookingArea } from './booking';
import { callsArea } from './calls';
import { dropInArea } from './dropIn';
import { mailArea } from './mail';
import { messagesArea } from './messages';
import { paymentsArea } from './payments';
import { sessionsArea } from './sessions';
import { staffArea } from './staff';
import { visitsArea } from './visits';

export const areas: Area[] = [
  authArea,
  sessionsArea,
  bookingArea,
  visitsArea,
  callsArea,
  dropInArea,
  paymentsArea,
  messagesArea,
  staffArea,
  mailArea,
];
