import type { PaymentGateway } from '@hanekumi/server/src/adapters/paymentGateway';

export const approvingGateway: PaymentGateway = { pay: () => Promise.resolve('paid') };
