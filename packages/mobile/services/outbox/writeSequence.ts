import { userStorage } from '../storage/userStorage';

const storage = userStorage<number>('write-sequence');
let writeSequence = 0;

export async function loadWriteSequence(): Promise<void> {
  writeSequence = (await storage.read('next')) ?? 0;
}

/** The number for the next write. The server accepts each number once, so never a delayed copy. */
export function getWriteSequence(): number {
  return writeSequence;
}

export function setWriteSequence(sequence: number): void {
  writeSequence = sequence;
  // The server corrects a wrong number, so the stored one only saves a request after a launch.
  storage.write('next', sequence).catch(() => undefined);
}
