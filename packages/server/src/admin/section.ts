import type { Language } from '@hanekumi/shared';
import type { Dependencies } from '../dependencies';
import type { TableFile } from '../modules/imports/readSheets';
import type { FormValues } from './readForm';
import type { ConsoleReply } from './replies';
import type { MenuItem } from './ui/viewer';

/** A request from a signed-in operator, past the CSRF check. */
export interface ConsoleRequest {
  context: Dependencies;
  language: Language;
  /** A path parameter. One that is not a UUID is answered with "not found". */
  id: (name: string) => string;
  query: Record<string, string | undefined>;
  /** `?page=`, counted from 1. */
  page: number;
  body: FormValues;
  /** The upload in the field named `file`. */
  file?: TableFile;
}

export type ConsoleHandler = (request: ConsoleRequest) => ConsoleReply | Promise<ConsoleReply>;

/** Matched in the order written. */
export type ConsoleRoutes = Record<`${'GET' | 'POST'} ${string}`, ConsoleHandler>;

/** One area of the console. */
export interface ConsoleSection {
  menu?: MenuItem;
  /** Appended to the style sheet. */
  styles?: string;
  routes: ConsoleRoutes;
}
