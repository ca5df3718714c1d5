import type { Article } from '../article';

export const roles = {
  umpire: {
    question: 'What does the umpire do?',
    answer:
      'The umpire runs one match: keeps and calls the score, calls faults and lets, and keeps play moving.',
    keywords: 'first time duties checklist chair',
    body: [
      {
        steps: [
          "Check the players' names, the scoring rule, the net and the shuttles.",
          'Hold the toss, and note the ends, the first server and the first receiver.',
          'Time the warm-up, introduce the players and call “Love all, play”.',
          'Before each serve, check the server and the receiver.',
          'After each rally, look to the line judge, record the point and call the score.',
          'Time the intervals, and see that ends are changed.',
          'Announce the result, and take the score sheet to the control desk.',
        ],
      },
      {
        note: 'If you are not sure that you saw a fault, let play go on. When you are unsure of a law, stop play and raise your right hand to call the referee.',
      },
    ],
  },
  lineJudge: {
    question: 'What does a line judge do?',
    answer:
      'A line judge decides in or out on their own lines, and signals as soon as the shuttle has landed.',
    keywords: 'linesman signal gesture unsighted',
    body: [
      {
        table: [
          ['Decision', 'Signal', 'Voice'],
          ['Out', 'Both arms spread wide', '“Out”'],
          ['In', 'Right hand points at the line', 'None'],
          ['Did not see', 'Both hands cover the eyes', 'None'],
        ],
      },
      {
        points: [
          'Sit in line with your line, well back from the court.',
          'Never call before the shuttle lands.',
          'Hold the signal until the umpire has seen it.',
        ],
      },
      {
        text: 'If you did not see, say so with the signal instead of guessing. The umpire then decides, or plays a let.',
      },
    ],
  },
  serviceJudge: {
    question: 'What does the service judge do?',
    answer:
      'The service judge sits opposite the umpire, watches only the server, and calls “Fault” for an illegal serve.',
    keywords: 'signal height',
    body: [
      {
        points: [
          'Feet: still, and clear of the lines.',
          'Release: no added spin.',
          'Contact: cork first, with the whole shuttle below 1.15 m.',
          'Swing: no pause after the backswing, and no stop on the way forward.',
        ],
      },
      {
        text: 'After the call, a hand signal shows the reason. The service judge also hands out new shuttles. Most local matches have none, and the umpire takes over these duties.',
      },
    ],
  },
  appeals: {
    question: 'Can a player dispute a decision?',
    answer:
      'Not on what happened, such as in or out. A player may ask how a law was applied, but only before the next serve.',
    keywords: 'referee appeal protest challenge overrule',
    body: [
      {
        points: [
          "Each official's decision on the facts in their charge is final.",
          'The umpire overrules a line judge only when the call was wrong beyond doubt.',
          'A question of law that the umpire cannot settle goes to the referee.',
        ],
      },
      {
        text: 'The referee is in charge of the whole event, and also decides on injuries, suspended play and disqualification.',
      },
    ],
  },
  injury: {
    question: 'What if a player is injured?',
    answer:
      'Find out quickly how serious it is, and call the referee if you need help. There is no medical timeout.',
    keywords: 'injury hurt cramp bleeding ill retire',
    body: [
      {
        steps: [
          'Raise your right hand to call the referee, who decides whether a doctor comes on.',
          'Time the delay, and note it on the score sheet.',
          'If the player is bleeding, wait until it stops or is covered.',
          'Resume from the same score or, if the player cannot go on, report the retirement and the score to the control desk.',
        ],
      },
      { note: 'In a serious injury, first aid comes before any of these steps.' },
    ],
  },
  misconduct: {
    question: 'What do the yellow, red and black cards mean?',
    answer:
      'Yellow is a warning. Red is a fault, so the opponents score. Black is disqualification, which only the referee can decide.',
    keywords: 'misconduct penalty delay behaviour',
    body: [
      {
        text: 'Misconduct includes delaying play, leaving the court without permission, tampering with the shuttle and offensive behaviour.',
      },
      {
        steps: [
          'For something minor, have a quiet word first.',
          'If it goes on, call the player over, show yellow and say their name with “Warning for misconduct”.',
          'If that side offends again, show red, say “Fault for misconduct” and call the referee.',
        ],
      },
      {
        note: 'A warning applies to both players of a pair. A flagrant offence can be faulted without one.',
      },
    ],
  },
  scoreSheet: {
    question: 'How do I fill in a score sheet?',
    answer:
      "Each player has a row. After every rally, write the scoring side's new total in the next column, in the row of the player who serves next.",
    keywords: 'scoresheet record paper write',
    body: [
      {
        steps: [
          'Mark the first server S and the first receiver R, and write 0 beside both.',
          'Use one column for each rally, so that the last number always shows who is serving.',
          'At 20-all (14-all in a game to 15), draw a slanted line through the next column.',
          'When the game ends, write the final score and circle it.',
          'After the match, collect the signatures that the event asks for.',
        ],
      },
    ],
  },
} satisfies Record<string, Article>;
