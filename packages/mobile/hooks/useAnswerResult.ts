import type { MyResult } from '@hanekumi/shared';
import { useTranslation } from 'react-i18next';
import { setCached } from '../services/api/queries';
import { toast } from '../store/toasts';
import { useApiMutation } from './useApiMutation';

/** Confirms or rejects a name match, with an Undo. */
export function useAnswerResult(): (result: MyResult, confirmed: boolean) => void {
  const { t } = useTranslation(['history', 'common']);
  const { mutate } = useApiMutation('answerResultMatch', {
    refresh: ['listMyResults'],
    onSuccess: (_response, { params, body }) =>
      setCached('listMyResults', undefined, (results) =>
        results?.map((result) => (result.id === params.resultId ? { ...result, ...body } : result)),
      ),
  });

  return (result, confirmed) => {
    const params = { resultId: result.id };
    const undo = {
      label: t('common:undo'),
      onPress: () => mutate({ params, body: { confirmed: result.confirmed } }),
    };
    mutate(
      { params, body: { confirmed } },
      { onSuccess: () => toast.success(t(confirmed ? 'confirmed' : 'rejected'), undo) },
    );
  };
}
