import { z } from 'zod';
import type { Language } from '../api/fields';
import { nameKey } from './nameKeys';

/** In the official north-to-south order, so a prefecture's JIS code is its position plus one. */
export const prefectures = [
  'hokkaido',
  'aomori',
  'iwate',
  'miyagi',
  'akita',
  'yamagata',
  'fukushima',
  'ibaraki',
  'tochigi',
  'gunma',
  'saitama',
  'chiba',
  'tokyo',
  'kanagawa',
  'niigata',
  'toyama',
  'ishikawa',
  'fukui',
  'yamanashi',
  'nagano',
  'gifu',
  'shizuoka',
  'aichi',
  'mie',
  'shiga',
  'kyoto',
  'osaka',
  'hyogo',
  'nara',
  'wakayama',
  'tottori',
  'shimane',
  'okayama',
  'hiroshima',
  'yamaguchi',
  'tokushima',
  'kagawa',
  'ehime',
  'kochi',
  'fukuoka',
  'saga',
  'nagasaki',
  'kumamoto',
  'oita',
  'miyazaki',
  'kagoshima',
  'okinawa',
] as const;

export const prefectureSchema = z.enum(prefectures);
export type Prefecture = z.infer<typeof prefectureSchema>;

const names: Record<Prefecture, { ja: string; en: string }> = {
  hokkaido: { ja: '北海道', en: 'Hokkaido' },
  aomori: { ja: '青森県', en: 'Aomori' },
  iwate: { ja: '岩手県', en: 'Iwate' },
  miyagi: { ja: '宮城県', en: 'Miyagi' },
  akita: { ja: '秋田県', en: 'Akita' },
  yamagata: { ja: '山形県', en: 'Yamagata' },
  fukushima: { ja: '福島県', en: 'Fukushima' },
  ibaraki: { ja: '茨城県', en: 'Ibaraki' },
  tochigi: { ja: '栃木県', en: 'Tochigi' },
  gunma: { ja: '群馬県', en: 'Gunma' },
  saitama: { ja: '埼玉県', en: 'Saitama' },
  chiba: { ja: '千葉県', en: 'Chiba' },
  tokyo: { ja: '東京都', en: 'Tokyo' },
  kanagawa: { ja: '神奈川県', en: 'Kanagawa' },
  niigata: { ja: '新潟県', en: 'Niigata' },
  toyama: { ja: '富山県', en: 'Toyama' },
  ishikawa: { ja: '石川県', en: 'Ishikawa' },
  fukui: { ja: '福井県', en: 'Fukui' },
  yamanashi: { ja: '山梨県', en: 'Yamanashi' },
  nagano: { ja: '長野県', en: 'Nagano' },
  gifu: { ja: '岐阜県', en: 'Gifu' },
  shizuoka: { ja: '静岡県', en: 'Shizuoka' },
  aichi: { ja: '愛知県', en: 'Aichi' },
  mie: { ja: '三重県', en: 'Mie' },
  shiga: { ja: '滋賀県', en: 'Shiga' },
  kyoto: { ja: '京都府', en: 'Kyoto' },
  osaka: { ja: '大阪府', en: 'Osaka' },
  hyogo: { ja: '兵庫県', en: 'Hyogo' },
  nara: { ja: '奈良県', en: 'Nara' },
  wakayama: { ja: '和歌山県', en: 'Wakayama' },
  tottori: { ja: '鳥取県', en: 'Tottori' },
  shimane: { ja: '島根県', en: 'Shimane' },
  okayama: { ja: '岡山県', en: 'Okayama' },
  hiroshima: { ja: '広島県', en: 'Hiroshima' },
  yamaguchi: { ja: '山口県', en: 'Yamaguchi' },
  tokushima: { ja: '徳島県', en: 'Tokushima' },
  kagawa: { ja: '香川県', en: 'Kagawa' },
  ehime: { ja: '愛媛県', en: 'Ehime' },
  kochi: { ja: '高知県', en: 'Kochi' },
  fukuoka: { ja: '福岡県', en: 'Fukuoka' },
  saga: { ja: '佐賀県', en: 'Saga' },
  nagasaki: { ja: '長崎県', en: 'Nagasaki' },
  kumamoto: { ja: '熊本県', en: 'Kumamoto' },
  oita: { ja: '大分県', en: 'Oita' },
  miyazaki: { ja: '宮崎県', en: 'Miyazaki' },
  kagoshima: { ja: '鹿児島県', en: 'Kagoshima' },
  okinawa: { ja: '沖縄県', en: 'Okinawa' },
};

export function prefectureName(prefecture: Prefecture, language: Language): string {
  return names[prefecture][language];
}

const byWrittenName = new Map(
  prefectures.flatMap((prefecture) => {
    const { ja } = names[prefecture];
    return [prefecture, ja, ja.replace(/[都府県]$/, '')].map((name) => [name, prefecture] as const);
  }),
);

/** Reads 東京都, 東京 or Tokyo. */
export function findPrefecture(written: string): Prefecture | undefined {
  return byWrittenName.get(nameKey(written));
}
