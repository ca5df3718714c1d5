import type { Article } from '../article';

export const calls = {
  script: {
    question: 'What do I say, from the toss to the result?',
    answer: 'Follow this script. Sato and Suzuki play Ito and Kato, in games to 21.',
    keywords: 'announce umpire words cheat sheet love all',
    body: [
      {
        calls: [
          ['The toss', 'Serve, receive or ends? Who will serve? Who will receive?'],
          ['90 seconds into the two-minute warm-up', 'Ready to play'],
          [
            'Introduce the sides, pointing to each',
            'On my right, Sato and Suzuki. On my left, Ito and Kato. Sato to serve to Ito',
          ],
          ['Start', 'Love all, play'],
          ['The serving side scores', '1–love'],
          ['The receiving side scores', 'Service over, 1 all'],
          ['The leader reaches 11', '11–7, interval'],
          ['40 seconds later', '20 seconds, 20 seconds'],
          ['Resume', '11–7, play'],
          ['The leader reaches 20', '20 game point 15'],
          ['The game ends', 'Game. First game won by Sato and Suzuki, 21–15'],
          ['Start the second game', 'Second game, love all, play'],
          ['The other side wins it', 'Game. Second game won by Ito and Kato, 21–19. One game all'],
          ['Start the third game', 'Final game, love all, play'],
          ['Its leader reaches 11', '11–9, interval, change ends'],
          ['Its leader reaches 20', '20 match point 18'],
          ['The match ends', 'Game. Match won by Sato and Suzuki, 21–15, 19–21, 21–18'],
        ],
      },
      {
        note: "In a hall with several courts, say your court's number before “20 seconds”. The scoreboard shows the calls as they fall due, with your players' names.",
      },
    ],
  },
  callingScore: {
    question: 'How do I call the score?',
    answer: "The serving side's score comes first. Zero is “love”, and a level score is “all”.",
    keywords: 'count numbers service over',
    body: [
      {
        text: "When the receiving side wins the rally, say “Service over”, then the score with the new server's points first. So the side that has just scored is always named first.",
      },
      {
        calls: [
          ['The server leads 3 to 0', '3–love'],
          ['The server trails 2 to 5', '2–5'],
          ['The server draws level at 5', '5 all'],
          ['The receiver wins the next rally', 'Service over, 6–5'],
        ],
      },
      {
        text: 'Lift your head and call loudly enough for the far end, before the players are ready for the next serve.',
      },
    ],
  },
  gamePoint: {
    question: 'When do I call game point or match point?',
    answer:
      'When a side first reaches 20 in the lead, and again when a side reaches 29. In a game to 15, that is at 14 and 20.',
    keywords: 'deuce setting',
    body: [
      {
        text: 'Put the words between the two numbers. Say “match point” if winning this game would give that side the match.',
      },
      {
        calls: [
          ['The leader reaches 20', '20 game point 18'],
          ['The other side catches up', '20 all'],
          ['A side leads during setting', '21–20'],
          ['A side reaches 29', '29 game point 28'],
          ['The other side reaches 29 too', 'Service over, 29 game point all'],
        ],
      },
      {
        note: "The scoreboard's badge shows whenever one point would win, as at 21–20. Read out only the call.",
      },
    ],
  },
  faultCalls: {
    question: 'How do I call a fault or a let?',
    answer: 'Call it at once, and loudly enough to stop play. Then give the score.',
    keywords: 'service fault receiver',
    body: [
      {
        calls: [
          ['A fault in a rally', 'Fault'],
          ['The receiver moves early', 'Fault, receiver'],
          ['The service judge calls a fault', 'Service fault called'],
          ['The shuttle lands out, with no line judge', 'Out'],
          ['Play must stop', 'Let'],
          ['The rally will be replayed', 'Play a let'],
        ],
      },
      {
        text: 'You need not call a shuttle that plainly fails to cross the net, or one that the line judge has called out. After a service fault, say what was wrong. After a let, repeat the unchanged score so that nobody is in doubt.',
      },
    ],
  },
  corrections: {
    question: 'What if I called the wrong score?',
    answer: 'Say “Correction”, then the right score, before the next serve.',
    keywords: 'mistake overrule undo',
    body: [
      {
        calls: [
          ['You called 7–5, but it is 6 all', 'Correction, 6 all'],
          ['A line judge called out, but it was clearly in', 'Correction, in'],
          ['A line judge signalled in, but it was clearly out', 'Correction, out'],
        ],
      },
      {
        text: 'If a player questions the score, hold up play and go back through the score sheet with them. On the scoreboard, Undo takes back as many rallies as you need, and the server and receiver follow.',
      },
    ],
  },
} satisfies Record<string, Article>;
