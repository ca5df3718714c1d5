import { accountStartup } from '../accounts/accounts.startup';
import type { Startup } from './startup';

export const featureStartups: Startup[] = [accountStartup];
