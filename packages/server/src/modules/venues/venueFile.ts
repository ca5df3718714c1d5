import {
  isWithinBounds,
  JAPAN_BOUNDS,
  nameKey,
  venueDetailsSchema,
  venueKinds,
  webUrlSchema,
  type Position,
  type VenueInput,
  type VenueKind,
} from '@hanekumi/shared';
import type { FileFormat } from '../imports/fileFormat';
import { FileProblem } from '../imports/FileProblem';
import type { FileRow } from '../imports/FileRow';
import { readDegrees, readPosition } from './readPosition';

const kindSpellings: Record<VenueKind, RegExp> = {
  practice: /^(practice(venue)?|練習(会場|場所?)?)$/,
  tournament: /^(tournament(venue)?|大会(会場)?)$/,
  shop: /^(shop|store|ショップ|店舗|専門店)$/,
};

const readKind = (written: string): VenueKind | undefined =>
  venueKinds.find((kind) => kindSpellings[kind].test(nameKey(written)));

const columns = {
  name: {
    ja: '名称 施設名 施設名称 会場名 会場 店舗名 店名 体育館名 名前 名称_日本語 設置施設名 場所名',
    en: 'name venue_name venue facility_name facility shop_name label title',
  },
  lat: { ja: '緯度 北緯 所在地_緯度', en: 'latitude lat' },
  lng: { ja: '経度 東経 所在地_経度', en: 'longitude lng lon long' },
  position: {
    ja: '緯度経度 座標 位置 位置情報',
    en: 'coordinates lat_lng lat_lon lat_long position location',
    holds: readPosition,
  },
  kind: { ja: '種別 種類 区分', en: 'kind type category', holds: readKind },
  address: { ja: '住所 所在地 所在地_連結表記 住所表記', en: 'address' },
  phone: {
    ja: '電話番号 電話 連絡先電話番号',
    en: 'phone phone_number tel telephone telephone_number',
  },
  url: { ja: 'URL ホームページ ウェブサイト', en: 'url website' },
  note: { ja: '備考 メモ 説明 利用可能日時特記事項', en: 'note notes description', joins: true },
};
type Field = keyof typeof columns;

function positionOf(row: FileRow<Field>): Position {
  const position =
    row.hasColumn('lat') && row.hasColumn('lng')
      ? {
          lat: row.read('lat', readDegrees, '35.6812'),
          lng: row.read('lng', readDegrees, '139.7671'),
        }
      : row.read('position', readPosition, '35.6812, 139.7671');
  if (isWithinBounds(position, JAPAN_BOUNDS)) return position;
  throw new FileProblem({
    en: `Latitude ${position.lat}, longitude ${position.lng} is outside Japan. Check that the two are not swapped.`,
    ja: `緯度${position.lat}、経度${position.lng}は日本の範囲外です。緯度と経度が逆になっていないか確認してください。`,
  });
}

/** `kind` is for the rows that do not state their own. */
export function venueFile({ kind }: { kind: VenueKind }): FileFormat<Field, VenueInput> {
  const { name, address, phone, note } = venueDetailsSchema.shape;
  return {
    columns,
    required: [['name'], ['lat', 'position'], ['lng', 'position']],
    read(row) {
      // Open data fills this column with anything, so what is not a link stays as text.
      const link = row.text('url');
      const isLink = link !== '' && webUrlSchema.safeParse(link).success;
      const remarks = [row.text('note'), isLink ? '' : link].filter(Boolean).join('\n');
      return {
        name: row.limited('name', name, row.required('name').replace(/\n/g, ' ')),
        ...positionOf(row),
        kind: row.text('kind') ? row.read('kind', readKind, 'practice / tournament / shop') : kind,
        address: row.limited('address', address.unwrap()),
        phone: row.limited('phone', phone.unwrap()),
        url: isLink ? link : null,
        note: row.limited('note', note.unwrap(), remarks),
      };
    },
  };
}
