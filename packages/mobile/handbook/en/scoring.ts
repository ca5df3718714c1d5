import type { Article } from '../article';

export const scoring = {
  winning: {
    question: 'How do you win a game and a match?',
    answer:
      'Every rally scores a point. The first side to 21 takes the game, and the first to two games takes the match.',
    keywords: 'rally point set best of three',
    body: [
      {
        text: "It does not matter who served: the side that wins the rally adds one point and serves next. You win a rally when the shuttle lands in your opponents' court, or when they commit a fault.",
      },
      {
        points: [
          'A game needs a lead of two, so 21–19 ends it and 21–20 does not.',
          'The side that won a game serves first in the next.',
          'At one game all, a third game decides the match.',
        ],
      },
      {
        note: "Many events play to 15, or play a single game. Read the event's guidelines before you start.",
      },
    ],
  },
  deuce: {
    question: 'What happens at 20-all?',
    answer:
      'Play goes on until one side leads by two. At 29-all the next point wins, so no game passes 30.',
    keywords: 'deuce setting extension tie cap',
    body: [
      {
        table: [
          ['Score', 'What follows'],
          ['21–20', 'Play on'],
          ['22–20', 'The game is over'],
          ['29–28', 'Play on'],
          ['29–29', 'The next rally decides'],
          ['30–29', 'The game is over'],
        ],
      },
      {
        text: 'Players call this deuce or setting, but the umpire says only “20 all”. The service follows the usual rules, and there is no extra break.',
      },
      {
        note: "“No setting” in an event's guidelines means that the first side to the target wins, even by a single point.",
      },
    ],
  },
  fifteen: {
    question: 'How is the 15-point system different?',
    answer: 'Games go to 15, with two clear from 14-all and a cap of 21. The interval comes at 8.',
    keywords: '3x15 new scoring BWF 2027 deuce',
    body: [
      {
        text: 'The Badminton World Federation made three games of 15 its standard on 4 January 2027. Three games of 21 remains a permitted alternative, and clubs and local events use both.',
      },
      {
        table: [
          ['Rule', '21 points', '15 points'],
          ['Two clear from', '20-all', '14-all'],
          ['Next point wins at', '29-all', '20-all'],
          ['Highest score', '30', '21'],
          ['Interval at', '11', '8'],
          ['Ends change in game 3 at', '11', '8'],
        ],
      },
      {
        text: "Service, faults and lets are the same in both systems. The scoreboard counts either one, and an event's own rule too.",
      },
    ],
  },
  intervals: {
    question: 'When are the intervals, and how long are they?',
    answer:
      'Up to 60 seconds when the leading side reaches 11 (8 in a game to 15), and up to 120 seconds between games.',
    keywords: 'break rest timeout drink towel coaching',
    body: [
      {
        points: [
          'A game has one interval. There is no second one when the trailing side reaches 11.',
          'Players may drink, towel down and talk to their coach.',
          'With 20 seconds left, the umpire calls the players back.',
          'If both sides are ready sooner, play may resume sooner.',
        ],
      },
      {
        text: "Outside the intervals, play is continuous. A player needs the umpire's permission to take a drink, use a towel or leave the court, and may not stall to catch their breath. A coach may also advise between rallies, until the players are in position for the serve.",
      },
    ],
  },
  ends: {
    question: 'When do players change ends?',
    answer:
      'After each game, and in the deciding game when the leading side reaches 11 (8 in a game to 15).',
    keywords: 'change courts sides swap switch',
    body: [
      { text: 'A match of one game counts as a deciding game, so ends change at its interval.' },
      {
        text: 'A change in the middle of a game alters nothing else. The same player serves, and everyone takes the same right or left service court at the new end.',
      },
      {
        note: 'If the change was forgotten, make it as soon as someone notices and the rally is over. The score stands.',
      },
    ],
  },
  toss: {
    question: 'What does the winner of the toss choose?',
    answer:
      'Either whether to serve or receive first, or which end to start at. The other side makes the remaining choice.',
    keywords: 'coin start first serve janken',
    body: [
      {
        table: [
          ['The winner chooses', 'The other side chooses'],
          ['To serve', 'An end'],
          ['To receive', 'An end'],
          ['An end', 'To serve or to receive'],
        ],
      },
      {
        text: 'Local events in Japan often use rock, paper, scissors in place of a coin. In doubles, go on to ask who will serve first and who will receive first, and note both.',
      },
      {
        note: 'Choosing an end does not hand the service to the other side. Ask them which they want.',
      },
    ],
  },
} satisfies Record<string, Article>;
