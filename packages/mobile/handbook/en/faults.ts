import type { Article } from '../article';

export const faults = {
  commonFaults: {
    question: 'What counts as a fault?',
    answer: 'Any breach that ends the rally. The other side scores a point and serves next.',
    keywords: 'foul list out violation',
    body: [
      {
        points: [
          'The serve is not legal.',
          'The shuttle lands out, or fails to pass over the net.',
          'It touches the ceiling, a wall, a player, their clothes or anything outside the court.',
          'One side hits it twice, or a player catches and slings it.',
          'A player touches the net, or reaches over it to hit.',
          'A player obstructs or deliberately distracts an opponent.',
          'A player is penalised for misconduct.',
        ],
      },
      {
        text: 'The first fault ends the rally, so whatever happens after it does not count. The umpire calls “Fault” unless it is plain to all, as when the shuttle drops into the net.',
      },
    ],
  },
  netTouch: {
    question: 'Is it always a fault to touch the net?',
    answer:
      'It is while the shuttle is in play, whether by racket, body or clothes. Once the rally is over, it is not.',
    keywords: 'touch the net post kill',
    body: [
      { text: 'The posts count as part of the net. What matters is which happened first.' },
      {
        table: [
          ['What happened', 'Point to'],
          ['Your smash hits the floor, then you touch the net', 'You'],
          ['You touch the net, then your smash hits the floor', 'The opponents'],
          [
            'Their shot hits the net and starts to fall on their side, then you touch the net',
            'You',
          ],
        ],
      },
    ],
  },
  overNet: {
    question: 'May my racket or foot cross the net?',
    answer:
      'Your racket may follow through over the net if it met the shuttle on your side. A foot may slide under only if it does not hinder or distract an opponent.',
    keywords: 'over the net under invade follow through',
    body: [
      {
        points: [
          'Hitting the shuttle before it reaches your side is a fault.',
          'A follow-through that touches the net is still a fault.',
          'Reaching over with your racket or body at any other time in the rally is a fault.',
        ],
      },
      {
        text: 'As umpire, look along the top of the net and watch the point of contact, not where the racket finishes.',
      },
    ],
  },
  doubleHit: {
    question: 'Is a mishit or a double touch a fault?',
    answer:
      'Two strokes by one side are a fault. Touching both the frame and the strings in a single stroke is not.',
    keywords: 'double hit dribble carry sling hold frame',
    body: [
      {
        table: [
          ['What happened', 'Decision'],
          ['One swing catches the frame and the strings', 'Play on'],
          ['The shuttle goes over off the frame alone', 'Play on'],
          ['Partners clash rackets, but only one touches the shuttle', 'Play on'],
          ['One player hits it with two swings', 'Fault'],
          ['It brushes your racket, then your partner returns it', 'Fault'],
          ['It rests on the strings and is thrown', 'Fault'],
        ],
      },
    ],
  },
  bodyAndCeiling: {
    question: 'What if the shuttle hits a player or the ceiling?',
    answer:
      'A player who is touched by the shuttle loses the rally. If it touches the ceiling or a wall, the side that hit it loses.',
    keywords: 'body clothes catch roof beam light',
    body: [
      {
        text: 'Clothes and hair count as the player, and it makes no difference where they stand. Catching a shuttle that is flying out gives the point away, so let it land.',
      },
      {
        note: 'A hall with low beams, lights or basketball goals may have a local rule that makes touching them a let. Ask before the match.',
      },
    ],
  },
  footFault: {
    question: 'What is a foot fault?',
    answer:
      'The server or the receiver touches a line, or lifts or drags a foot, between the start of the forward swing and the hit.',
    keywords: 'line cross receiver moves early feet',
    body: [
      {
        points: [
          'Raising a heel or shifting your weight is fine while part of each foot stays in place.',
          'Leaning or holding the racket over a line is fine.',
          'A receiver who steps in before the shuttle is hit is faulted.',
        ],
      },
      {
        text: 'The service judge watches the server, and the umpire watches the receiver. With no service judge, the umpire watches both.',
      },
    ],
  },
  obstruction: {
    question: 'May I block at the net or shout during a rally?',
    answer: "Not if it gets in the way of an opponent's stroke, or is meant to put them off.",
    keywords: 'obstruct distract interfere noise',
    body: [
      {
        text: 'Holding your racket so close to the net that an opponent cannot follow through is obstruction. Guarding your face, or waiting further back with the racket up, is not.',
      },
      {
        text: 'Calling “Mine” or “Leave it” to your partner is normal play. Shouting at an opponent who is about to hit, waving at them or calling “Fault” yourself can be judged a deliberate distraction.',
      },
    ],
  },
} satisfies Record<string, Article>;
