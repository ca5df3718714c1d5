const NAME = { ja: '氏名 選手名 名前 選手 選手氏名', en: 'name player player_name' };
const CLUB = {
  ja: '所属 所属名 所属クラブ クラブ クラブ名 チーム チーム名 団体名',
  en: 'club team',
};
const PREFECTURE = { ja: '都道府県 都道府県名 県名', en: 'prefecture' };

/** The headings of a file of results. A partner's columns may repeat the first player's. */
export const resultColumns = {
  tournament: {
    ja: '大会名 大会 大会名称',
    en: 'tournament tournament_name competition championship',
    fillsDownWithin: [],
  },
  date: {
    ja: '開催日 日付 期日 日程 年月日 開催年月日 大会日',
    en: 'date tournament_date',
    fillsDownWithin: ['tournament'],
  },
  region: { ja: '開催地 開催都道府県 地域', en: 'region', fillsDownWithin: ['tournament'] },
  season: { ja: '年度 シーズン', en: 'season year', fillsDownWithin: ['tournament', 'date'] },
  division: {
    ja: '種目 種目名 種別',
    en: 'division event discipline event_type kind',
    fillsDownWithin: ['tournament'],
  },
  ageBracket: {
    ja: '年齢区分 年代 年齢別 年代別',
    en: 'age_bracket bracket age_group',
    fillsDownWithin: ['tournament', 'division'],
  },
  grade: {
    ja: 'クラス 部門 部 ランク 級 区分',
    en: 'class category grade',
    fillsDownWithin: ['tournament', 'division'],
  },
  placing: { ja: '順位 成績 結果 最終順位', en: 'placing placement place result rank position' },
  players: {
    ja: `${NAME.ja} 氏名1 選手名1 選手1 ペア ペア名`,
    en: `${NAME.en} name_1 player_1 names players pair`,
  },
  partner: {
    ja: `パートナー パートナー名 氏名2 選手名2 選手2 ${NAME.ja}`,
    en: `partner partner_name name_2 player_2 ${NAME.en}`,
  },
  club: { ja: `${CLUB.ja} 所属1`, en: `${CLUB.en} club_1` },
  partnerClub: { ja: `所属2 パートナー所属 ${CLUB.ja}`, en: `club_2 partner_club ${CLUB.en}` },
  prefecture: { ja: `${PREFECTURE.ja} 都道府県1`, en: `${PREFECTURE.en} prefecture_1` },
  partnerPrefecture: { ja: `都道府県2 ${PREFECTURE.ja}`, en: `prefecture_2 ${PREFECTURE.en}` },
};

export type ResultField = keyof typeof resultColumns;
