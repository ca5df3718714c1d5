import type { NameMatchAnswers } from '@hanekumi/shared';
import { useEffect, useState } from 'react';
import { toastError } from '../../services/errorText';
import { userStorage } from '../../services/storage/userStorage';

const storage = userStorage<boolean | null>('entry-name-match');

export type SaveNameMatchAnswer = (entrantId: string, isOwn: boolean | null) => void;

/** The user's answers to "Is this you?", stored on the device. `answers` is null until loaded. */
export function useNameMatchAnswers(): {
  answers: NameMatchAnswers | null;
  saveAnswer: SaveNameMatchAnswer;
} {
  const [answers, setAnswers] = useState<NameMatchAnswers | null>(null);

  useEffect(() => {
    storage.readAll().then(setAnswers, toastError);
  }, []);

  const saveAnswer: SaveNameMatchAnswer = (entrantId, isOwn) => {
    setAnswers((previous) => ({ ...previous, [entrantId]: isOwn }));
    storage.write(entrantId, isOwn).catch(toastError);
  };

  return { answers, saveAnswer };
}
