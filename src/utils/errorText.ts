import { FIELD_PROBLEMS } from '@hemstund/contract';
import { ApiError } from '../api/errors';
import { i18n } from '../i18n';

/** A sentence on what went wrong and what to do about it. A newer server may send a code that has none. */
export function errorText(error: unknown) {
  const code = error instanceof ApiError ? error.code : 'server_fault';
  return i18n.t([`errors.${code}`, 'errors.server_fault']);
}

/** The sentence for a form schema's message, which is a `FieldProblem`. */
export function problemText(message: string) {
  const problem = FIELD_PROBLEMS.find((known) => known === message);
  return i18n.t(problem ? `errors.field.${problem}` : 'errors.invalid_input');
}
