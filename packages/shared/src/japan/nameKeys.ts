/** Each group starts with the everyday form. NFKC leaves all of these apart. */
const VARIANT_GROUPS = `
  高髙 崎﨑嵜碕 辺邊邉 斉斎齋齊 沢澤 浜濱濵 島嶋嶌 吉𠮷 土圡 国國圀 広廣 徳德 恵惠 真眞
  桜櫻 滝瀧 竜龍 瀬瀨 頼賴 黒黑 柳栁 桑桒 富冨 峰峯 船舩 館舘 淵渕渊 条條 蔵藏 関關 栄榮
  寿壽 実實 浅淺 豊豐 亀龜 塩鹽 岳嶽 園薗 野埜 松枩 杉杦 橋槗 横橫 清淸 青靑 緑綠 薫薰 寛寬
  静靜 将將 礼禮 弥彌 与與 万萬 伝傳 会會 円圓 学學 来來 稲稻 穂穗 郷鄕 満滿 増增 歩步 渉涉
  曽曾 薮藪 桧檜 篭籠 亜亞 遥遙 凛凜 尭堯 巌巖 槙槇 秋穐龝 ケヶヵ`;

const everydayForms = new Map(
  VARIANT_GROUPS.split(/\s+/).flatMap(([everyday = '', ...variants]) =>
    variants.map((variant) => [variant, everyday] as const),
  ),
);

/** A name with its spaces, width and letter case normalised. Equal keys are the same spelling. */
export function nameKey(name: string): string {
  return name
    .normalize('NFKC')
    .replace(/[\s\u200b]/g, '')
    .toLowerCase();
}

/** Also folds variant kanji and drops middle dots, so that 髙橋 finds 高橋. */
export function looseNameKey(name: string): string {
  const withoutMarks = nameKey(name).replace(/・|[\ufe00-\ufe0f]|[\u{e0100}-\u{e01ef}]/gu, '');
  return Array.from(withoutMarks, (letter) => everydayForms.get(letter) ?? letter).join('');
}
