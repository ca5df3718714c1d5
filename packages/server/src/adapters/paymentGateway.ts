import type { PaymentOutcome } from '@hanekumi/shared';

export interface PaymentGateway {
  /** Must charge an entry at most once: after a crash, the server asks again with the same id. */
  pay(entryId: string): Promise<PaymentOutcome>;
}
