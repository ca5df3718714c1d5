import { toastError } from '../services/errorText';
import { userStorage } from '../services/storage/userStorage';

const storage = userStorage<unknown>('draft');
let drafts = new Map<string, unknown>();

export async function loadDrafts(): Promise<void> {
  drafts = new Map(Object.entries(await storage.readAll()));
}

export function readDraft<Draft>(name: string): Draft | undefined {
  return drafts.get(name) as Draft | undefined;
}

export function saveDraft(name: string, draft: unknown): void {
  drafts.set(name, draft);
  storage.write(name, draft).catch(toastError);
}

export function clearDraft(name: string): void {
  if (drafts.delete(name)) storage.remove(name).catch(toastError);
}
