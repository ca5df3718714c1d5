import type { Article } from '../article';

export const service = {
  legalServe: {
    question: 'What makes a serve legal?',
    answer:
      'Stand still inside your service court, and hit the base of the shuttle from below 1.15 m in one forward swing, towards the court diagonally opposite.',
    keywords: 'correct service how to',
    body: [
      {
        points: [
          'Server and receiver stand in diagonally opposite service courts, clear of the lines.',
          'Both keep part of each foot still on the floor until the shuttle is hit.',
          'The server lets the shuttle go without adding spin.',
          'The racket meets the cork first, not the feathers.',
          'The whole shuttle is below 1.15 m at that moment.',
          'Once the racket starts forward, it keeps going forward.',
          'The shuttle leaves the racket upwards.',
        ],
      },
      { note: 'There is no second serve. A swing that misses the shuttle is a fault.' },
    ],
  },
  serveHeight: {
    question: 'How high may I hit the serve?',
    answer:
      'The whole shuttle must be below 1.15 m from the floor when the racket hits it, however tall you are.',
    keywords: '115 cm waist too high fixed height',
    body: [
      {
        text: "The fixed height replaced two older rules: that the shuttle be below the waist, and that the racket's shaft point downwards. Many books and web pages still teach those.",
      },
      {
        text: 'To learn the height, stand beside a post. It is 1.55 m tall, so the limit is 40 cm below its top. Note where that falls on your shirt.',
      },
      {
        note: 'An event with no way to measure may adopt both older rules instead: below the waist, with the racket pointing down. The waist is level with the lowest rib.',
      },
    ],
  },
  spinServe: {
    question: 'May I spin the shuttle when I serve?',
    answer: 'No. Let it go without adding spin, and hit the cork first.',
    keywords: 'spin slice twist fingers',
    body: [
      {
        text: 'Flicking or twisting the shuttle with your fingers as you release it is a fault. The ban began as a trial in 2023 and is now part of the laws.',
      },
      {
        points: [
          'Holding the shuttle at an angle is allowed.',
          'Brushing across the cork with the strings is allowed.',
          'Striking the feathers first is a fault.',
        ],
      },
      {
        text: 'The ban covers the serve only. Spinning net shots and slices are legal in a rally.',
      },
    ],
  },
  serviceSide: {
    question: 'Do I serve from the right or the left?',
    answer:
      'From the right when your own score is even, and from the left when it is odd. Love counts as even.',
    keywords: 'side even odd singles position',
    body: [
      {
        text: "Only the serving side's score matters. Right and left are as the server sees them, facing the net. The receiver stands diagonally opposite, so both are in their own right court or both in their own left.",
      },
      {
        table: [
          ['Score, server first', 'Serve from'],
          ['0–0', 'Right'],
          ['3–6', 'Left'],
          ['6–3', 'Right'],
          ['21–20', 'Left'],
        ],
      },
      {
        text: 'In singles that is the whole rule: whoever wins the rally serves next, from the side that their score gives.',
      },
    ],
  },
  doublesOrder: {
    question: 'Who serves next in doubles?',
    answer:
      'Win on your own serve, and the same player serves again from the other court. Win on theirs, and nobody moves: whoever stands on the side that your score gives serves.',
    keywords: 'service order rotation sequence partner',
    body: [
      {
        text: 'Partners trade service courts only when they score on their own serve. Each player remembers one thing: the court they were in at the last serve. Here A and B play C and D.',
      },
      { diagram: 'serviceOrder' },
      {
        text: "The service therefore travels in a fixed circle: the first server, the first receiver's partner, the first server's partner, the first receiver.",
      },
      {
        note: 'In a new game, either player of the winning side may serve first, and either opponent may receive first.',
      },
    ],
  },
  courtError: {
    question: 'What if someone served from the wrong court or out of turn?',
    answer:
      'Put the players right as soon as the rally is over. The score stands, and nothing is replayed.',
    keywords: 'service court error mistake wrong receiver',
    body: [
      {
        text: 'Serving or receiving out of turn, or from the wrong court, is a service court error. It is neither a fault nor a let, no matter who gained by it or how long ago it began.',
      },
      {
        steps: [
          'Let the rally finish, and count its point.',
          'Work out the right server and receiver from the score sheet or the scoreboard.',
          'Move the players, call the score and play on.',
        ],
      },
      {
        note: 'Older laws replayed the rally or left the players where they were. Neither applies now.',
      },
    ],
  },
  partners: {
    question: 'Where may partners stand during a serve?',
    answer:
      'Anywhere on their own side of the net, as long as they do not block the view of the opposing server or receiver.',
    keywords: 'doubles mixed position formation',
    body: [
      {
        text: 'The rules about lines and still feet bind only the server and the receiver. Their partners may stand on a line, share the same service court or move about.',
      },
      {
        text: 'That is why, in mixed doubles, a partner may wait at the net while the server stands behind.',
      },
      {
        note: 'Only the receiver may return the serve. If their partner hits it, the serving side scores.',
      },
    ],
  },
} satisfies Record<string, Article>;
