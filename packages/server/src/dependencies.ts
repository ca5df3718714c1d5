import type { Logger } from 'winston';
import type { IdentityProvider } from './adapters/identityProvider';
import type { Mailer } from './adapters/mailer';
import type { PaymentGateway } from './adapters/paymentGateway';
import type { Weather } from './adapters/weather';
import type { PooledDatabase } from './db/connection';
import type { Settings } from './settings';

/** The outside parts that an entry point chooses. */
export interface Adapters {
  identityProviders: IdentityProvider[];
  mailer: Mailer;
  /** Without one, players pay as the organiser says, and the operator records it. */
  paymentGateway: PaymentGateway | null;
  weather: Weather | null;
}

export interface Dependencies extends Adapters {
  settings: Settings;
  logger: Logger;
  db: PooledDatabase;
}
