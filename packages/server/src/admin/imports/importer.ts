import type { Language } from '@hanekumi/shared';
import type { ComponentType } from 'react';
import type { z } from 'zod';
import type { Database } from '../../db/connection';
import type { FileFormat } from '../../modules/imports/fileFormat';
import type { Texts } from '../texts';
import type { TableColumn } from '../ui';

/** What the upload and preview pages show of one kind of file. */
export interface ImporterView {
  path: string;
  /** The page that lists what was imported. */
  listPath: string;
  texts: Texts<{ title: string; listTitle: string; columnsHint: string }>;
  /** The headings and a row or two, offered as a download. */
  template: Texts<string[][]>;
  /** The fields for what a file may leave unsaid. */
  OptionFields: ComponentType;
}

export interface Importer<Options, Field extends string, Item> extends ImporterView {
  optionsSchema: z.ZodType<Options>;
  format: (options: Options) => FileFormat<Field, Item>;
  previewColumns: (language: Language) => TableColumn<Item>[];
  countNew: (db: Database, items: Item[]) => Promise<number>;
  save: (tx: Database, items: Item[]) => Promise<unknown>;
}
