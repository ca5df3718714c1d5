import type { Article } from '../article';

export const court = {
  lineNames: {
    question: 'What is each line called?',
    answer:
      'There are two side lines, two lines at the back, a short service line and a centre line.',
    keywords: 'names markings tramlines alley',
    body: [
      { diagram: 'numberedLines' },
      {
        steps: [
          'Back boundary line: the end of the court, and the limit of a singles serve.',
          'Long service line for doubles: matters only on a doubles serve.',
          'Centre line: divides the right and left service courts.',
          'Short service line: every serve must reach it.',
          'Side line for singles: the inner one.',
          'Side line for doubles: the outer one.',
        ],
      },
    ],
  },
  rallyArea: {
    question: 'Which lines count in singles and in doubles?',
    answer:
      'Singles uses the inner side lines, and doubles the outer ones. Both use the full length of the court.',
    keywords: 'in out area boundary tramlines',
    body: [
      {
        zones: [
          ['singlesRally', 'Singles'],
          ['doublesRally', 'Doubles'],
        ],
      },
      {
        text: 'Once the serve has been returned, the service lines and the centre line mean nothing. Players may hit from anywhere on their own side of the net, inside the court or outside it.',
      },
    ],
  },
  serviceArea: {
    question: 'Where must a serve land?',
    answer:
      'In the service court diagonally opposite. It is long and narrow in singles, and short and wide in doubles.',
    keywords: 'service box area short long',
    body: [
      {
        zones: [
          ['singlesService', 'Singles, from the right'],
          ['doublesService', 'Doubles, from the right'],
        ],
      },
      {
        table: [
          ['Limit', 'Singles', 'Doubles'],
          ['Front', 'Short service line', 'Short service line'],
          ['Side', 'Inner line', 'Outer line'],
          ['Back', 'Outer line', 'Inner line'],
        ],
      },
      { note: 'If the receiver hits a serve that would have landed out, the rally goes on.' },
    ],
  },
  onTheLine: {
    question: 'Is a shuttle on the line in or out?',
    answer: 'In. Every line belongs to the area that it marks.',
    keywords: 'line call edge judge',
    body: [
      {
        text: 'Judge by where the shuttle first touches the floor, which is nearly always with its cork. If that touches any part of the line, it is in. Feathers that hang over the line, or fall on it afterwards, do not count.',
      },
      {
        text: 'The centre line belongs to both service courts, so a serve that lands on it is in.',
      },
    ],
  },
  dimensions: {
    question: 'How big is the court, and how high is the net?',
    answer:
      'The court is 13.40 m by 6.10 m. The net is 1.55 m high at the posts and 1.524 m in the middle.',
    keywords: 'size measurements set up',
    body: [
      {
        table: [
          ['Part', 'Size'],
          ['Length', '13.40 m'],
          ['Width for doubles', '6.10 m'],
          ['Width for singles', '5.18 m'],
          ['Net to short service line', '1.98 m'],
          ['Doubles long service line to the back', '0.76 m'],
          ['Width of a line', '40 mm'],
        ],
      },
      {
        text: 'The posts stand on the doubles side lines, for singles too. Tie the net so that there is no gap between it and the posts.',
      },
    ],
  },
  shuttleTest: {
    question: "How do I test a shuttle's speed?",
    answer:
      'Hit it with a full underhand stroke from over the back line. It should land 53 to 99 cm short of the far back line.',
    keywords: 'test hit number temperature fast slow',
    body: [
      {
        steps: [
          'Stand so that you meet the shuttle above the back boundary line.',
          'Hit it hard and upwards, parallel to the side lines.',
          'See where it lands. The doubles long service line is in the middle of the correct range.',
        ],
      },
      {
        text: 'Shuttles fly further in warm air. If it goes long, try a lower speed number, and if it falls short, a higher one. At an event, the referee chooses.',
      },
    ],
  },
} satisfies Record<string, Article>;
