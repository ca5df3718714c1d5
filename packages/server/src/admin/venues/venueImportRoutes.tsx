import { venueKindSchema } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { addVenues, countNewVenues } from '../../modules/venues/venueEditing.service';
import { venueFile } from '../../modules/venues/venueFile';
import { importRoutes } from '../imports/importRoutes';
import { Tag, useTexts } from '../ui';
import { VenueKindField } from './VenueField';
import { venueTexts } from './venueTexts';

function OptionFields(): ReactElement {
  return <VenueKindField hint={useTexts(venueTexts).kindHint} />;
}

export const venueImportRoutes = importRoutes({
  path: '/admin/venues/import',
  listPath: '/admin/venues',
  texts: {
    en: {
      title: 'Import venues',
      listTitle: venueTexts.en.title,
      columnsHint:
        'A name, a latitude and a longitude. A city’s open-data list of facilities imports as it is.',
    },
    ja: {
      title: '会場の取り込み',
      listTitle: venueTexts.ja.title,
      columnsHint:
        '名称・緯度・経度の列が必要です。自治体のオープンデータ（施設一覧）は、そのまま取り込めます。',
    },
  },
  template: {
    en: [
      ['name', 'latitude', 'longitude', 'kind', 'address', 'phone', 'url', 'note'],
      ['Central Gym', '35.6812', '139.7671', 'practice', '', '', '', '8 courts'],
    ],
    ja: [
      ['名称', '緯度', '経度', '種別', '住所', '電話番号', 'URL', '備考'],
      ['中央体育館', '35.6812', '139.7671', '練習会場', '', '', '', '8面'],
    ],
  },
  OptionFields,
  optionsSchema: z.object({ kind: venueKindSchema }),
  format: venueFile,
  countNew: countNewVenues,
  save: addVenues,
  previewColumns: (language) => {
    const t = venueTexts[language];
    return [
      { heading: t.name, cell: ({ name }) => <p>{name}</p> },
      { heading: t.kind, cell: ({ kind }) => <Tag>{t.kinds[kind]}</Tag> },
      { heading: t.address, cell: ({ address }) => <p>{address}</p> },
      {
        heading: t.position,
        cell: ({ lat, lng }) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`,
      },
    ];
  },
});
