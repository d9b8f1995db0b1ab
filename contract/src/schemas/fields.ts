import { z } from 'zod';
import type { FieldProblem } from '../errors';
import { REASON_MAX_CHARACTERS, REASON_MIN_CHARACTERS } from '../limits';
import { countCharacters, tidyText } from '../text';

export const problem = (code: FieldProblem) => ({ error: code });

export const typedText = (maxCharacters: number) =>
  z
    .string()
    // Refuses a huge text before any work is spent on tidying it.
    .max(maxCharacters * 10, { ...problem('too_long'), abort: true })
    .overwrite(tidyText)
    .refine((text) => countCharacters(text) <= maxCharacters, problem('too_long'))
    .meta({ maxLength: maxCharacters });

export const requiredText = (maxCharacters: number) =>
  typedText(maxCharacters).min(1, problem('required')).meta({ maxLength: maxCharacters });

export const visitReason = typedText(REASON_MAX_CHARACTERS)
  .refine((text) => countCharacters(text) >= REASON_MIN_CHARACTERS, problem('reason_too_short'))
  .meta({ minLength: REASON_MIN_CHARACTERS, maxLength: REASON_MAX_CHARACTERS });

/** Letter case, spaces and dashes do not matter in a code. */
const codeText = z
  .string()
  .max(60, problem('too_long'))
  .overwrite((code) =>
    tidyText(code)
      .replace(/[\s\u2010-\u2015-]/g, '')
      .toUpperCase(),
  );

export const agreementCode = codeText.min(1, problem('required'));

/** A field left blank means no code. */
export const optionalAgreementCode = codeText.nullish().transform((code) => code || null);
