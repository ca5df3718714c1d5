import { ApiError, isErrorCode } from '@hanekumi/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { toastError } from '../services/errorText';
import { issueText } from '../services/validationText';
import { clearDraft, readDraft, saveDraft } from '../store/drafts';

export interface DraftControls {
  /** The form opened with what the user had typed before, and not saved. */
  draftRestored: boolean;
  discardDraft: () => void;
}

export interface SchemaForm<Input extends FieldValues, Output>
  extends UseFormReturn<Input, unknown, Output>, DraftControls {
  /** Makes a press handler that validates, saves, and shows a failure without losing the input. */
  submit: (save: (values: Output) => unknown) => () => Promise<void>;
}

/** A form checked by the schema that the server uses too. With a `draft` name, it survives a kill. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
  { draft }: { draft?: string } = {},
): SchemaForm<Input, Output> {
  const { t } = useTranslation('system');
  const [restored, setRestored] = useState(() =>
    draft ? readDraft<DefaultValues<Input>>(draft) : undefined,
  );
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: issueText }),
    defaultValues: { ...defaultValues, ...restored },
  });

  useEffect(() => {
    if (!draft) return;
    const { unsubscribe } = form.watch((values, { name }) => name && saveDraft(draft, values));
    return unsubscribe;
  }, [draft, form]);

  function showFailure(error: unknown): void {
    const fields = error instanceof ApiError ? error.fields : undefined;
    for (const [name, problem] of Object.entries(fields ?? {})) {
      form.setError(name as Path<Input>, {
        message: isErrorCode(problem) ? problem : t('validation.invalid'),
      });
    }
    toastError(error);
  }

  return {
    ...form,
    draftRestored: restored !== undefined,
    discardDraft() {
      form.reset(defaultValues);
      setRestored(undefined);
      if (draft) clearDraft(draft);
    },
    submit: (save) => () =>
      form.handleSubmit(async (values) => {
        try {
          await save(values);
          if (draft) clearDraft(draft);
        } catch (error) {
          showFailure(error);
        }
      })(),
  };
}
