import type { privacyEndpoints } from '@hanekumi/shared';
import type { Router } from '../../http/router';
import { planSuccession } from '../groups/succession.service';
import { deleteAccount, exportMyData } from './privacy.service';

export const privacyRouter: Router<typeof privacyEndpoints> = {
  exportMyData: ({ db }, { userId }) => exportMyData(db, userId),
  previewAccountDeletion: ({ db }, { userId }) => planSuccession(db, userId),
  deleteAccount: ({ db }, { userId }) => deleteAccount(db, userId),
};
