import type { NameMatchAnswers } from '@hanekumi/shared';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { queryClient } from '../../services/api/queries';
import { toastError } from '../../services/errorText';
import { userStorage } from '../../services/storage/userStorage';

const storage = userStorage<boolean | null>('entry-name-match');

export type SaveNameMatchAnswer = (entrantId: string, isOwn: boolean | null) => void;

async function readAnswers(): Promise<NameMatchAnswers> {
  try {
    return await storage.readAll();
  } catch (error) {
    toastError(error);
    return {};
  }
}

const answersQuery = queryOptions({
  queryKey: ['nameMatchAnswers'],
  queryFn: readAnswers,
  networkMode: 'always',
  staleTime: 'static',
});

const saveAnswer: SaveNameMatchAnswer = (entrantId, isOwn) => {
  queryClient.setQueryData(answersQuery.queryKey, (answers) => ({
    ...answers,
    [entrantId]: isOwn,
  }));
  storage.write(entrantId, isOwn).catch(toastError);
};

/** The user's answers to "Is this you?", stored on the device. `answers` is null until loaded. */
export function useNameMatchAnswers(): {
  answers: NameMatchAnswers | null;
  saveAnswer: SaveNameMatchAnswer;
} {
  return { answers: useQuery(answersQuery).data ?? null, saveAnswer };
}
