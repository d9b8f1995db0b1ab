// Conditions for any query over `visits`.
import { UNFINISHED_STATUSES } from '@hemstund/contract';
import { inArray, sql } from 'drizzle-orm';
import { isOneOf } from '../db/schema/columns';
import { visits } from '../db/schema/visits';

export const isUnfinished = isOneOf(visits.status, UNFINISHED_STATUSES);

export const isAbandonedHold = sql`(${inArray(visits.cancelCause, ['hold_expired', 'hold_released'])} is true)`;
