// Nothing here loads zod, which keeps the app's start light. The schemas are in './schemas'.
export * from './errors';
export * from './limits';
export * from './rules/dropIn';
export * from './rules/money';
export * from './rules/sessions';
export * from './rules/status';
export * from './rules/timing';
export * from './text';
export * from './time';
export * from './vocabulary';
export type * from './events';
export type * from './schemas';
