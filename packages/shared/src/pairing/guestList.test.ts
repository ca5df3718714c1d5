import { parseGuestList } from './guestList';

test.each([
  ['\ufeffAiko\r\n\r\n Ben Ito \r\n', [{ name: 'Aiko' }, { name: 'Ben Ito' }]],
  ['佐藤、鈴木，高橋\u3000一郎', [{ name: '佐藤' }, { name: '鈴木' }, { name: '高橋 一郎' }]],
  ['1. Aiko\n２）Ben\n・Chie\n④Dai', ['Aiko', 'Ben', 'Chie', 'Dai'].map((name) => ({ name }))],
  ['12\t佐藤\t女\t４', [{ name: '佐藤', gender: 'f', level: 4 }]],
  [
    'Aiko, F, Ben, 2',
    [
      { name: 'Aiko', gender: 'f' },
      { name: 'Ben', level: 2 },
    ],
  ],
  [
    '佐藤（女）\n鈴木 男 3',
    [
      { name: '佐藤', gender: 'f' },
      { name: '鈴木', gender: 'm', level: 3 },
    ],
  ],
  ['No.\t名前\t性別\n1\t佐藤\t女', [{ name: '佐藤', gender: 'f' }]],
  ['"Aiko","f","3"', [{ name: 'Aiko', gender: 'f', level: 3 }]],
  ['Aiko f 3\nBen M', [{ name: 'Aiko', gender: 'f', level: 3 }, { name: 'Ben M' }]],
  ['Ben (M, 4)', [{ name: 'Ben', gender: 'm', level: 4 }]],
  ['佐藤 太郎\u3000鈴木 花子', [{ name: '佐藤 太郎' }, { name: '鈴木 花子' }]],
  ['佐藤\u3000男\u30003\u3000鈴木', [{ name: '佐藤', gender: 'm', level: 3 }, { name: '鈴木' }]],
  ['参加者：佐藤、鈴木', [{ name: '佐藤' }, { name: '鈴木' }]],
  ['Guest 2\n山田 和男\n7', [{ name: 'Guest 2' }, { name: '山田 和男' }, { name: '7' }]],
])('reads %j', (text, guests) => {
  expect(parseGuestList(text)).toEqual(guests);
});

test.each([
  '佐藤\u3000鈴木\u3000高橋',
  '1.佐藤 2.鈴木 3.高橋',
  '①佐藤②鈴木③高橋',
  '1,佐藤,2,鈴木,3,高橋',
  '佐藤・鈴木／高橋。',
  '@佐藤 @鈴木 @高橋さん',
  '【参加者】\n1 - 佐藤\n----\n#2 鈴木\n[3] 高橋\n4.',
])('finds three names in %j', (text) => {
  expect(parseGuestList(text)).toEqual([{ name: '佐藤' }, { name: '鈴木' }, { name: '高橋' }]);
});

test.each(['ジョン・スミス', 'Mary Ann Lee', '佐藤 太郎'])('keeps %j as one name', (name) => {
  expect(parseGuestList(name)).toEqual([{ name }]);
});
