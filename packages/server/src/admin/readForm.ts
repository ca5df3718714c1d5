import { parseTypedNumber, type Language } from '@hanekumi/shared';
import { z } from 'zod';
import { defineTexts } from './texts';

export type FormValues = Record<string, unknown>;

/** What a form shows: the values in its fields, and a sentence for each field that is wrong. */
export interface FormState {
  values?: object;
  errors?: Record<string, string>;
}

const problemTexts = defineTexts({
  en: {
    required: 'Fill this in.',
    invalid: 'Check this value.',
    tooLong: (limit: string) => `Use ${limit} characters or fewer.`,
    tooBig: (limit: string) => `Enter ${limit} or less.`,
    tooSmall: (limit: string) => `Enter ${limit} or more.`,
    number: 'Enter a number.',
    wholeNumber: 'Enter a whole number.',
    url: 'Enter an address that starts with https:// or http://.',
    email: 'Enter an e-mail address.',
  },
  ja: {
    required: '入力してください。',
    invalid: '入力内容を確認してください。',
    tooLong: (limit) => `${limit}文字以内で入力してください。`,
    tooBig: (limit) => `${limit}以下で入力してください。`,
    tooSmall: (limit) => `${limit}以上で入力してください。`,
    number: '数字で入力してください。',
    wholeNumber: '整数で入力してください。',
    url: 'https:// または http:// で始まるURLを入力してください。',
    email: 'メールアドレスを入力してください。',
  },
});

function describeIssue(issue: z.core.$ZodIssue, language: Language): string {
  const t = problemTexts[language];
  switch (issue.code) {
    case 'too_big':
      return (issue.origin === 'string' ? t.tooLong : t.tooBig)(String(issue.maximum));
    case 'too_small':
      return issue.origin === 'number' ? t.tooSmall(String(issue.minimum)) : t.required;
    case 'invalid_type':
      if (issue.expected === 'int') return t.wholeNumber;
      return issue.expected === 'number' ? t.number : t.invalid;
    case 'invalid_format':
      if (issue.format === 'email') return t.email;
      return issue.format === 'url' ? t.url : t.invalid;
    case 'custom':
      return (issue.params?.[language] as string | undefined) ?? t.invalid;
    default:
      return t.invalid;
  }
}

const isBlank = (value: unknown): boolean => typeof value === 'string' && value.trim() === '';

/**
 * Checks a posted form. Blank fields count as absent. A refinement words its own problem with
 * `{ params: { en, ja } }`.
 */
export function readForm<Schema extends z.ZodType>(
  schema: Schema,
  { body, language }: { body: FormValues; language: Language },
): { data: z.output<Schema>; form?: undefined } | { data?: undefined; form: FormState } {
  const filled = Object.fromEntries(Object.entries(body).filter(([, value]) => !isBlank(value)));
  const result = schema.safeParse(filled);
  if (result.success) return { data: result.data };

  const errors: Record<string, string> = {};
  for (const issue of result.error.issues) {
    const name = String(issue.path[0] ?? '');
    const isMissing = issue.code !== 'custom' && !(name in filled);
    errors[name] ??= isMissing ? problemTexts[language].required : describeIssue(issue, language);
  }
  return { form: { values: body, errors } };
}

/** A number as people type it, with full-width digits or thousands commas. */
export function typedNumber<Schema extends z.ZodType>(schema: Schema): z.ZodType<z.output<Schema>> {
  return z.preprocess(
    (typed) => (typeof typed === 'string' ? parseTypedNumber(typed) : typed),
    schema,
  );
}

/** A browser posts nothing for a box that is not ticked. */
export const ticked = z.stringbool().default(false);

/** The values of the ticked boxes that share a name: a browser posts none, one or a list. */
export function tickedValues<Schema extends z.ZodType>(list: Schema): z.ZodType<z.output<Schema>> {
  return z.preprocess((posted) => [posted ?? []].flat(), list);
}
