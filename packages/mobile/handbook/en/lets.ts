import type { Article } from '../article';

export const lets = {
  whatIsLet: {
    question: 'What is a let?',
    answer:
      'A rally that does not count. Nobody scores, and the same player serves again from the same court.',
    keywords: 'replay redo no count',
    body: [
      { text: 'The umpire calls it, or a player does when there is no umpire. It is a let when:' },
      {
        points: [
          'the server serves before the receiver is ready',
          'the server and the receiver are both faulted on the same serve',
          'after the serve has been returned, the shuttle sticks on top of the net, or in it after crossing',
          'the cork comes right off the feathers',
          'a coach disrupts play or distracts an opponent',
          'neither the line judge nor the umpire saw where the shuttle landed',
          'something unforeseen interrupts play',
        ],
      },
    ],
  },
  notReady: {
    question: 'What if the receiver was not ready?',
    answer: 'It is a let, provided that the receiver did not try to return the serve.',
    keywords: 'quick serve early wait',
    body: [
      {
        text: 'A receiver who swings at the shuttle is taken to have been ready, and the rally counts. If you are not ready, keep a hand raised and let the shuttle fall.',
      },
      {
        note: 'Neither side may keep the other waiting. Holding a hand up for long before every serve is a delay, and the umpire can warn for it.',
      },
    ],
  },
  netCord: {
    question: 'Is it a let when the shuttle clips or sticks in the net?',
    answer:
      'A shuttle that clips the net and goes over is in play, even on a serve. One that sticks on top, or after crossing, is a fault on a serve and a let in a rally.',
    keywords: 'net cord caught stuck tape',
    body: [
      {
        table: [
          ['The shuttle', 'On a serve', 'In a rally'],
          ['Clips the tape and lands in', 'Good', 'Good'],
          ['Stays on top of the net', 'Fault', 'Let'],
          ['Crosses, then hangs in the net', 'Fault', 'Let'],
          ["Hangs on the hitter's side", 'Fault', 'Fault'],
        ],
      },
      {
        text: 'Unlike tennis, badminton never replays a serve for touching the net. If it then falls short of the service court, it is a fault.',
      },
    ],
  },
  strayShuttle: {
    question: 'What if a shuttle comes in from another court?',
    answer:
      'Call a let if it hinders or distracts a player, or could be stepped on. If nobody was affected, the rally stands.',
    keywords: 'next court intrusion interruption',
    body: [
      {
        text: 'A stray shuttle is not a let by itself. One that rolls by unnoticed behind the court changes nothing. The same goes for a player from the next court who steps across.',
      },
      {
        note: 'With an umpire, keep playing until you hear “Let”. A player who stops on their own may lose the rally.',
      },
    ],
  },
  brokenShuttle: {
    question: 'What if the shuttle or a racket breaks in a rally?',
    answer:
      'It is a let only when the cork separates completely from the feathers. Otherwise, play on.',
    keywords: 'broken string feather change shuttle',
    body: [
      {
        points: [
          'A bent or missing feather does not stop the rally.',
          'Nor does a broken string, a cracked frame or a dropped racket.',
          'You may pick up a spare racket beside the court while the rally goes on.',
          'To change the shuttle, ask the umpire after the rally.',
        ],
      },
      {
        text: 'The umpire decides whether a shuttle needs changing. Players may not bend its feathers to alter its speed.',
      },
    ],
  },
} satisfies Record<string, Article>;
