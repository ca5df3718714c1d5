import type { Gender } from '@hanekumi/shared';

export const SAMPLE_LOGINS = {
  organiser: 'organiser@example.com',
  member: 'member@example.com',
  operator: 'operator@example.com',
};

export type SampleProfile = [displayName: string, gender: Gender, level: number, birthYear: number];

export const ORGANISER: SampleProfile = ['佐藤 美咲', 'f', 4, 1978];

export const MEMBERS: SampleProfile[] = [
  ['高橋 健太', 'm', 3, 1985],
  ['鈴木 一郎', 'm', 5, 1969],
  ['田中 陽子', 'f', 3, 1972],
  ['伊藤 大輔', 'm', 4, 1990],
  ['渡辺 さくら', 'f', 2, 1998],
  ['山本 誠', 'm', 3, 1961],
  ['中村 恵', 'f', 4, 1983],
  ['小林 翔', 'm', 2, 2001],
  ['加藤 由美', 'f', 3, 1966],
  ['吉田 隆', 'm', 4, 1957],
  ['山崎 あおい', 'f', 1, 1995],
  ['松本 浩二', 'm', 2, 1974],
  ['井上 真理', 'f', 5, 1988],
];
