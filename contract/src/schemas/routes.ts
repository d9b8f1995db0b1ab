import type { z } from 'zod';
import { bookingRoutes } from './booking';
import { callRoutes } from './calls';
import { dropInRoutes } from './dropIn';
import { messageRoutes } from './messages';
import { paymentRoutes } from './payments';
import { profileRoutes } from './profile';
import { serviceRoutes } from './service';
import { signInRoutes } from './signIn';
import { staffRoutes } from './staff';
import { visitRoutes } from './visits';

/** The whole HTTP API. The server validates and guards from it, and the app is typed from it. */
export const routes = {
  ...serviceRoutes,
  ...signInRoutes,
  ...profileRoutes,
  ...bookingRoutes,
  ...paymentRoutes,
  ...visitRoutes,
  ...callRoutes,
  ...dropInRoutes,
  ...messageRoutes,
  ...staffRoutes,
};

export type Routes = typeof routes;
export type RouteKey = keyof Routes;
type Part = 'params' | 'query' | 'headers' | 'body' | 'reply';

/** One part of a route as it travels: what the app sends or receives. */
export type Wire<Key extends RouteKey, P extends Part> =
  Routes[Key] extends Record<P, infer Schema extends z.ZodType> ? z.input<Schema> : undefined;

/** The same part inside the server: tidied, with defaults and Dates. */
export type Parsed<Key extends RouteKey, P extends Part> =
  Routes[Key] extends Record<P, infer Schema extends z.ZodType> ? z.output<Schema> : undefined;
