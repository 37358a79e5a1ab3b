import {z} from 'zod';
import {
  MAX_NICKNAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '../limits';

const SPACE_PATTERN = /[\s\u200b-\u200d]/g;
const HYPHEN_PATTERN = /[-‐‑–—−ー]/g;

export const idSchema = z.string().min(1).max(100);

/** ISO 8601, in UTC. */
export const timestampSchema = z.iso.datetime();

/** Text with `｜漢字《かんじ》` ruby and `$…$` LaTeX. */
export const markupSchema = z.string();

/** A path on the API server, fetched with the bearer token. */
export const mediaUrlSchema = z.string();

/** Trimmed text of 1 to `maxLength` code points, so that an emoji or a rare kanji counts once. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .min(1)
    .refine(text => [...text].length <= maxLength, {
      error: `must have at most ${maxLength} characters`,
    });
}

/** Accepts what a Japanese keyboard types: full-width letters, 。 and ー. */
export const emailSchema = z
  .string()
  .normalize('NFKC')
  .toLowerCase()
  .overwrite(text =>
    text
      .replace(SPACE_PATTERN, '')
      .replace(HYPHEN_PATTERN, '-')
      .replace(/。/g, '.'),
  )
  .max(254)
  .pipe(z.email());

/** A password to compare with the stored one. */
export const passwordSchema = z
  .string()
  .normalize('NFKC')
  .min(1)
  .max(MAX_PASSWORD_LENGTH);

export const newPasswordSchema = passwordSchema
  .min(MIN_PASSWORD_LENGTH)
  .regex(/[a-z]/i, {error: 'must contain a letter'})
  .regex(/\d/, {error: 'must contain a digit'});

/** An invite or reset code in any width or case, with or without spaces and hyphens. */
export const codeSchema = z
  .string()
  .max(100)
  .normalize('NFKC')
  .toUpperCase()
  .overwrite(text =>
    text.replace(SPACE_PATTERN, '').replace(HYPHEN_PATTERN, ''),
  );

export const nicknameSchema = createTextSchema(MAX_NICKNAME_LENGTH).regex(
  /^\P{Cc}*$/u,
  {error: 'must not contain control characters'},
);
