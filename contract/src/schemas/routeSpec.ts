import { z } from 'zod';
import { ERRORS, type ErrorCode } from '../errors';
import type { Role } from '../vocabulary';

export interface RouteSpec {
  summary: string;
  /** Who may call it. Whose data they then see is decided by the health-data rule. */
  access: 'anyone' | readonly Role[];
  params?: z.ZodObject;
  query?: z.ZodObject;
  headers?: z.ZodObject;
  body?: z.ZodType;
  /** A route without one answers 204, or with a file. */
  reply?: z.ZodType;
}

export type RouteTable = Record<`${'GET' | 'POST' | 'PUT' | 'DELETE'} /${string}`, RouteSpec>;

export const errorReply = z.object({
  code: z.enum(Object.keys(ERRORS) as ErrorCode[]),
  message: z.string(),
  /** What is wrong with each field, by its name. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorReply = z.infer<typeof errorReply>;
