import { z } from 'zod';

export const idSchema = z.uuid().toLowerCase();

const inSupportedYears = (value: string): boolean => value >= '1900' && value < '2200';

/** A calendar day, `YYYY-MM-DD`. It never passes through UTC. */
export const daySchema = z.iso.date().refine(inSupportedYears);

/** A calendar month, `YYYY-MM`. */
export const monthSchema = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/)
  .refine(inSupportedYears);

/** Any ISO 8601 instant, rewritten in UTC so that instants compare as strings. */
export const instantSchema = z.iso.datetime({ offset: true }).pipe(
  z
    .string()
    .overwrite((value) => new Date(value).toISOString())
    .refine(inSupportedYears),
);

/** Free text, possibly empty. Kana with a separate voicing mark is composed, or it draws broken. */
export function textSchema(maxLength: number): z.ZodString {
  return z.string().normalize('NFC').trim().max(maxLength);
}

export function requiredTextSchema(maxLength: number): z.ZodString {
  return textSchema(maxLength).min(1);
}

export const emailSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .min(1)
  .max(254)
  .pipe(z.email());

export const webUrlSchema = z.url({ protocol: /^https?$/ }).max(2000);

export const genderSchema = z.enum(['m', 'f', 'unspecified']);
export type Gender = z.infer<typeof genderSchema>;

export const levelSchema = z.int().min(1).max(5);

export const languageSchema = z.enum(['ja', 'en']);
export type Language = z.infer<typeof languageSchema>;

/** Reads a number as people type it (`１２００`, `1,000`, `¥980`). Anything else gives NaN. */
export function parseTypedNumber(typed: string): number {
  const text = typed
    .normalize('NFKC')
    .trim()
    .replace(/^¥|円$/g, '')
    .trim();
  return /^-?(\d+|\d{1,3}(,\d{3})+)(\.\d*)?$/.test(text) ? Number(text.replace(/,/g, '')) : NaN;
}
