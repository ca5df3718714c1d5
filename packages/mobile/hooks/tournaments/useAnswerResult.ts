import type { MyResult } from '@hanekumi/shared';
import { useTranslation } from 'react-i18next';
import { setCached } from '../../services/api/queries';
import { toast } from '../../store/toasts';
import { useApiMutation } from '../useApiMutation';

interface AnswerResultMutation {
  answerResult: (result: MyResult, confirmed: boolean) => void;
  isPending: boolean;
}

/** Confirms or rejects a name match, with an Undo. */
export function useAnswerResult(): AnswerResultMutation {
  const { t } = useTranslation(['history', 'common']);
  const { mutate, isPending } = useApiMutation('answerResultMatch', {
    refresh: ['listMyResults'],
    onSuccess: (_response, { params, body }) =>
      setCached('listMyResults', undefined, (results) =>
        results?.map((result) => (result.id === params.resultId ? { ...result, ...body } : result)),
      ),
  });

  function answerResult(result: MyResult, confirmed: boolean): void {
    const params = { resultId: result.id };
    const undo = {
      label: t('common:undo'),
      onPress: () => mutate({ params, body: { confirmed: result.confirmed } }),
    };
    mutate(
      { params, body: { confirmed } },
      { onSuccess: () => toast.success(t(confirmed ? 'confirmed' : 'rejected'), undo) },
    );
  }

  return { answerResult, isPending };
}
