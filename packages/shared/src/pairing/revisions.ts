import { z } from 'zod';
import { idSchema } from '../api/fields';

/**
 * A version vector: for each launch of the app that has edited a session, the number of its last
 * edit. Unlike one version number from the server, it stays true however many saves wait offline.
 */
export const revisionsSchema = z
  .array(z.strictObject({ writer: idSchema, edit: z.int().min(1).max(1_000_000_000) }))
  .min(1)
  .max(500);
export type PairingRevisions = z.infer<typeof revisionsSchema>;

/** Whether a version was made with knowledge of every edit in another. */
export function includesRevisions(version: PairingRevisions, other: PairingRevisions): boolean {
  const known = new Map(version.map(({ writer, edit }) => [writer, edit]));
  return other.every(({ writer, edit }) => edit <= (known.get(writer) ?? 0));
}

export function mergeRevisions(...versions: PairingRevisions[]): PairingRevisions {
  const latest = new Map<string, number>();
  for (const { writer, edit } of versions.flat()) {
    latest.set(writer, Math.max(edit, latest.get(writer) ?? 0));
  }
  return [...latest].map(([writer, edit]) => ({ writer, edit }));
}
