import { accountStartup } from '../accounts/accounts.startup';
import { recordsStartup } from '../records/records.startup';
import type { Startup } from './startup';

export const featureStartups: Startup[] = [accountStartup, recordsStartup];
