import { randomUUID } from 'node:crypto';
import type { AttendanceAnswer, NewEvents, Person } from '@hanekumi/shared';
import type { SampleLoader } from '../sampleClub';

const PUPILS: Omit<Person, 'id'>[] = [
  { displayName: '佐藤 陽翔', gender: 'm', level: 2 },
  { displayName: '木村 和子', gender: 'f', level: 3 },
];

const WEEKS = [-5, -4, -3, -2, -1, 0, 1, 2, 3];
const ANSWERS: (AttendanceAnswer | null)[] = [
  'yes',
  'yes',
  'no',
  'yes',
  'yes',
  null,
  'yes',
  'undecided',
  'yes',
];

function dateAt(days: number, hour: number, hours: number): NewEvents['dates'][number] {
  const at = (offset: number): string =>
    new Date(new Date().setHours(days * 24 + hour + offset, 0, 0, 0)).toISOString();
  return { id: randomUUID(), start: at(0), end: at(hours), answerBy: null };
}

export const eventsSample: SampleLoader = async ({ group, organiser, members }) => {
  const groupId = group.id;
  const { api } = organiser;

  // Today's practice is never over when the sample is loaded.
  const hour = Math.max(19, new Date().getHours());
  const practices = WEEKS.map((week) => dateAt(week * 7, week === 0 ? hour : 19, 2));
  const lesson = { ...dateAt(9, 13, 3), answerBy: dateAt(6, 21, 0).start };
  const venueName = 'さくら台小学校 体育館';
  const notes = '参加費は1回500円です。体育館シューズをお持ちください。';
  await api.createEvents({
    body: { groupId, title: '定例練習', venueName, courts: 2, notes, dates: practices },
  });
  await api.createEvents({
    body: { groupId, title: 'ダブルス講習会', venueName, courts: 2, capacity: 8, dates: [lesson] },
  });
  await api.createEvents({
    body: { groupId: null, title: 'ラケットの受け取り', dates: [dateAt(3, 11, 1)] },
  });

  const answered = practices.slice(0, -2);
  for (const [week, { id: eventId }] of answered.entries()) {
    await api.answerEvent({ params: { eventId }, body: { answer: 'yes' } });
    for (const [index, member] of members.entries()) {
      const answer = ANSWERS[(index + week * 2) % ANSWERS.length];
      const note = answer === 'yes' && index === 3 ? '30分遅れます' : '';
      // Only an admin can answer for a practice that has ended.
      const params = { eventId, personId: member.id };
      if (answer) await api.answerEventFor({ params, body: { answer, note } });
    }
  }
  for (const member of members.slice(1, 11)) {
    await member.api.answerEvent({ params: { eventId: lesson.id }, body: { answer: 'yes' } });
  }
  for (const [index, body] of PUPILS.entries()) {
    const personId = randomUUID();
    await api.saveRosterPerson({ params: { groupId, personId }, body });
    for (const { id: eventId } of answered.filter((_, week) => week % 2 === index)) {
      await api.answerEventFor({ params: { eventId, personId }, body: { answer: 'yes' } });
    }
  }
};
