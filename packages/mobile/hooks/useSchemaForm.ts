import { ApiError, isErrorCode } from '@hanekumi/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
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

/** An emptied number field holds null, and an untouched one undefined. Both are omitted. */
function serializeValues(values: unknown): string {
  return JSON.stringify(values, (_key, value: unknown) => value ?? undefined);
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

  const pendingSubmission = useRef<Promise<void>>(null);

  // A draft without changes would only restore stale defaults, such as an earlier day's date.
  const updateDraft = useEffectEvent((draftName: string, values: unknown) => {
    if (serializeValues(values) === serializeValues(defaultValues)) clearDraft(draftName);
    else saveDraft(draftName, values);
  });

  useEffect(() => {
    if (!draft) return;
    const { unsubscribe } = form.watch((values, { name }) => name && updateDraft(draft, values));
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

  function validateAndSave(save: (values: Output) => unknown): Promise<void> {
    return form.handleSubmit(async (values) => {
      try {
        await save(values);
        if (draft) clearDraft(draft);
      } catch (error) {
        showFailure(error);
      }
    })();
  }

  return {
    ...form,
    draftRestored: restored !== undefined,
    discardDraft() {
      form.reset(defaultValues);
      setRestored(undefined);
      if (draft) clearDraft(draft);
    },
    submit: (save) => () => {
      // The keyboard's return key stays enabled while the submit button is busy.
      pendingSubmission.current ??= validateAndSave(save).finally(() => {
        pendingSubmission.current = null;
      });
      return pendingSubmission.current;
    },
  };
}
