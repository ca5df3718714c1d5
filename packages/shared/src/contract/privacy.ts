import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { idSchema } from '../api/fields';

/** What deleting the account would do to a group that it owns. `needs_admin` forbids it. */
const ownedGroupSchema = z.object({
  id: idSchema,
  name: z.string(),
  outcome: z.enum(['deleted', 'passed_on', 'needs_admin']),
  heirName: z.string().nullable(),
});
export type OwnedGroup = z.infer<typeof ownedGroupSchema>;

export const privacyEndpoints = {
  exportMyData: endpoint({
    method: 'GET',
    path: '/me/export',
    access: 'user',
    response: z.record(z.string(), z.unknown()),
    limit: { calls: 10, seconds: 3600 },
  }),
  previewAccountDeletion: endpoint({
    method: 'GET',
    path: '/me/deletion',
    access: 'user',
    response: z.array(ownedGroupSchema),
  }),
  deleteAccount: endpoint({ method: 'DELETE', path: '/me', access: 'user' }),
};

export const privacyErrors = {
  only_admin: { status: 409, message: 'Hand over the groups whose only admin you are' },
};
