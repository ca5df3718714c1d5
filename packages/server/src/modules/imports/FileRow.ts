import type { Language } from '@hanekumi/shared';
import { usualHeading, type Column } from './fileFormat';
import { FileProblem } from './FileProblem';

const PLACEHOLDER = /^[-－―—‐ー]$/;
const QUOTED_LENGTH = 40;

/** One row of a table, by field. Its problems name the column, the value and the fix. */
export class FileRow<Field extends string> {
  constructor(
    private readonly cells: string[],
    private readonly positions: Map<Field, number[]>,
    private readonly columns: Record<Field, Column>,
  ) {}

  hasColumn(field: Field): boolean {
    return this.positions.has(field);
  }

  /** Empty when the column is absent, or the cell is blank or only a dash. */
  text(field: Field): string {
    return (this.positions.get(field) ?? [])
      .map((position) => this.cells[position])
      .filter((cell) => cell && !PLACEHOLDER.test(cell))
      .join('\n');
  }

  required(field: Field): string {
    return (
      this.text(field) ||
      this.refuse(field, { en: 'is empty. Fill it in.', ja: 'が空欄です。入力してください。' })
    );
  }

  limited(
    field: Field,
    { maxLength }: { maxLength: number | null },
    text = this.text(field),
  ): string {
    if (text.length <= (maxLength ?? Infinity)) return text;
    return this.refuse(field, {
      en: `is too long. Use ${maxLength} characters or fewer.`,
      ja: `が長すぎます。${maxLength}文字以内にしてください。`,
    });
  }

  read<Value>(field: Field, parse: (text: string) => Value | undefined, example: string): Value {
    const text = this.required(field);
    const quoted = text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH)}…` : text;
    return (
      parse(text) ??
      this.refuse(field, {
        en: `has “${quoted}”, which cannot be read. Write it like ${example}.`,
        ja: `の「${quoted}」を読み取れません。「${example}」のように入力してください。`,
      })
    );
  }

  private refuse(field: Field, { en, ja }: Record<Language, string>): never {
    const column = this.columns[field];
    const [english, japanese] = [usualHeading(column, 'en'), usualHeading(column, 'ja')];
    throw new FileProblem({
      en: `The column ${english} (${japanese}) ${en}`,
      ja: `「${japanese}」列${ja}`,
    });
  }
}
