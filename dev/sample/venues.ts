import type { Database } from '@hanekumi/server/src/db/connection';
import { addVenues } from '@hanekumi/server/src/modules/venues/venueEditing.service';
import type { VenueInput, VenueKind } from '@hanekumi/shared';

type Details = [kind: VenueKind, district: string, lat: number, lng: number, note: string];

/** Made-up places, spread over Tokyo. */
const VENUES = {
  さくら台体育館: ['practice', '新宿区西新宿', 35.694, 139.686, '6面。9:00〜21:00、月曜休館。'],
  若葉小学校体育館: ['practice', '中野区中央', 35.701, 139.672, '3面。平日の夜と土日に開放。'],
  けやきスポーツセンター: [
    'practice',
    '杉並区荻窪',
    35.699,
    139.624,
    '8面。個人利用は水曜と土曜。',
  ],
  みどり地区体育館: ['practice', '世田谷区桜', 35.642, 139.641, '4面。駐車場はありません。'],
  あおば健康プラザ: ['practice', '練馬区早宮', 35.752, 139.655, '4面。ラケットの貸し出しあり。'],
  川辺コミュニティ体育館: ['practice', '北区豊島', 35.762, 139.743, '6面。冷房あり。'],
  ひばり運動公園体育館: ['practice', '品川区戸越', 35.611, 139.718, '6面。2か月前から抽選受付。'],
  つばさ総合体育館: ['tournament', '文京区小石川', 35.714, 139.745, '16面。観客席1,200席。'],
  ベイサイドアリーナ: ['tournament', '江東区有明', 35.638, 139.789, '24面。駐車場300台。'],
  多摩の森アリーナ: ['tournament', '立川市泉町', 35.717, 139.414, '12面。駅から徒歩5分。'],
  ラケットショップ羽音: ['shop', '渋谷区東', 35.653, 139.711, 'ガット張りは最短40分。水曜定休。'],
  シャトル堂: ['shop', '千代田区神田小川町', 35.695, 139.763, '試打用ラケットあり。11:00〜20:00。'],
} satisfies Record<string, Details>;

type SampleVenueName = keyof typeof VENUES;

export const sampleVenues = Object.entries(VENUES).map(
  ([name, [kind, district, lat, lng, note]]): VenueInput => ({
    ...{ name, kind, lat, lng, note },
    address: `東京都${district}`,
    phone: '',
    url: null,
  }),
);

/** Adds the venue if need be, so that loaders may run in any order. */
export async function sampleVenueId(db: Database, name: SampleVenueName): Promise<string | null> {
  const [id = null] = await addVenues(
    db,
    sampleVenues.filter((venue) => venue.name === name),
  );
  return id;
}
