import type { Logger } from 'winston';
import type { IdentityProvider } from './adapters/identityProvider';
import type { Mailer } from './adapters/mailer';
import type { MediaStore } from './adapters/mediaStore';
import type { PaymentGateway } from './adapters/paymentGateway';
import type { Weather } from './adapters/weather';
import type { PooledDatabase } from './db/connection';
import type { Settings } from './settings';
import type { VideoCutter } from './video/videoCutter';

/** The outside parts that an entry point chooses. */
export interface Adapters {
  identityProviders: IdentityProvider[];
  mailer: Mailer;
  mediaStore: MediaStore;
  /** Without one, players pay as the organiser says, and the operator records it. */
  paymentGateway: PaymentGateway | null;
  videoCutter: VideoCutter;
  weather: Weather | null;
}

export interface Dependencies extends Adapters {
  settings: Settings;
  logger: Logger;
  db: PooledDatabase;
}
