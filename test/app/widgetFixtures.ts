import { en } from '@hanekumi/mobile/locales/en';
import { ja } from '@hanekumi/mobile/locales/ja';
import { formats } from '@hanekumi/mobile/services/formats';
import { buildWidgetTimelines } from '@hanekumi/mobile/widgets/buildWidgetTimelines';
import { createInstance } from 'i18next';
import { aMatch, aRacket, aRestring } from '../api/recordBuilders';

const i18n = createInstance();
i18n.init({ resources: { en, ja }, initAsync: false });

/** Local time, like every date-time in the widget tests. */
export const NOW = '2026-03-30T10:00';

export const racket = aRacket({ name: 'Main racket' });

export function buildEvent(start, end, fields = {}) {
  return {
    id: 'practice',
    groupId: 'club',
    title: 'Evening practice',
    start: new Date(start).toISOString(),
    end: new Date(end).toISOString(),
    cancelled: false,
    myAnswer: { answer: 'yes', waiting: false },
    ...fields,
  };
}

export const widgetData = {
  signedIn: true,
  events: [buildEvent('2026-03-31T19:00', '2026-03-31T21:00')],
  records: {
    rackets: [racket],
    restrings: [aRestring({ racketId: racket.id, date: '2026-03-18' })],
    matches: [
      aMatch({ date: '2026-03-29', scores: [[21, 15]] }),
      aMatch({ date: '2026-03-01', scores: [[10, 21]] }),
      aMatch({ date: '2026-02-28', scores: [[21, 15]] }),
    ],
  },
};

export function buildTimelines(overrides = {}, language = 'en') {
  const locale = { t: i18n.getFixedT(language, 'widgets'), format: formats[language] };
  return buildWidgetTimelines({ ...widgetData, ...overrides }, Date.parse(NOW), locale);
}
