import type { PaymentOutcome, TournamentEntry } from '@hanekumi/shared';
import { useTranslation } from 'react-i18next';
import { toastError } from '../../services/errorText';
import { refreshEntries } from '../../services/tournaments/entryCache';
import { confirm } from '../../store/confirmation';
import { toast } from '../../store/toasts';
import { useApiMutation } from '../useApiMutation';

interface EntryActions {
  payEntry: () => Promise<void>;
  cancelEntry: () => Promise<void>;
  isPaying: boolean;
  isCancelling: boolean;
  /** The outcome of the last payment attempt on this screen. */
  paymentOutcome: PaymentOutcome | undefined;
}

/** A request that timed out may still have succeeded, so the entry is reloaded after an error too. */
async function handleEntryError(error: Error): Promise<void> {
  toastError(error);
  await refreshEntries();
}

/** `fee` is the formatted amount that the confirmation shows. */
export function useEntryActions(entry: TournamentEntry, fee: string): EntryActions {
  const { t } = useTranslation('tournaments');
  const request = { params: { entryId: entry.id } };
  const payment = useApiMutation('payEntry', {
    onSuccess: async ({ outcome }) => {
      if (outcome !== 'paid') return;
      toast.success(t('entry.payment.paid'));
      await refreshEntries();
    },
    onError: handleEntryError,
  });
  const cancellation = useApiMutation('cancelEntry', {
    onSuccess: async () => {
      toast.success(t('entry.cancelled'));
      await refreshEntries();
    },
    onError: handleEntryError,
  });

  async function payEntry(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('entry.confirmPay', { fee }),
      confirmLabel: t('entry.payNow'),
    });
    if (isConfirmed) payment.mutate(request);
  }

  async function cancelEntry(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('entry.confirmCancel'),
      message: t(entry.status === 'paid' ? 'entry.refundHint' : 'entry.cancelHint'),
      confirmLabel: t('entry.cancelNow'),
      cancelLabel: t('entry.keep'),
      destructive: true,
    });
    if (isConfirmed) cancellation.mutate(request);
  }

  return {
    payEntry,
    cancelEntry,
    isPaying: payment.isPending,
    isCancelling: cancellation.isPending,
    paymentOutcome: payment.data?.outcome,
  };
}
