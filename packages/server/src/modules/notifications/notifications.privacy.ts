import { eq } from 'drizzle-orm';
import type { PersonalData } from '../privacy/personalData';
import { getSettings } from './notifications.service';
import { inboxColumns, notifications, notificationSettings } from './notifications.tables';

export const notificationsPrivacy: PersonalData = {
  name: 'notifications',
  tables: [notifications, notificationSettings],
  export: async (db, userId) => ({
    settings: await getSettings(db, userId),
    inbox: await db
      .select(inboxColumns)
      .from(notifications)
      .where(eq(notifications.userId, userId)),
  }),
};
