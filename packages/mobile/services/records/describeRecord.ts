import type { PersonalRecord } from '@hanekumi/shared';
import { formats } from '../formats';
import { currentLanguage, i18n } from '../i18n';

/** What the user calls a record, and where it is edited. */
export function describeRecord(record: PersonalRecord): { label: string; href: string } {
  const { shortDay, yen } = formats[currentLanguage()];
  switch (record.type) {
    case 'racket':
      return { label: record.name, href: `/rackets/${record.id}` };
    case 'restring':
      return {
        label: i18n.t('rackets:restringOn', { date: shortDay(record.date) }),
        href: `/restrings/${record.id}`,
      };
    case 'match':
      return {
        label: i18n.t('matches:matchOn', { date: shortDay(record.date) }),
        href: `/matches/${record.id}`,
      };
    case 'cost':
      return {
        label: `${i18n.t(`costs:categories.${record.category}`)} ${yen(record.amountYen)}`,
        href: `/costs/${record.id}`,
      };
    case 'drill':
      return { label: record.name, href: `/drills/${record.id}/edit` };
    case 'practiceMenu':
      return { label: record.name, href: `/drills/menus/${record.id}` };
  }
}
