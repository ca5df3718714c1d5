import type { attendanceEndpoints } from '@hanekumi/shared';
import type { Router } from '../../http/router';
import { answerEvent, answerEventFor } from './answers.service';
import { attendanceCsv } from './attendanceCsv';
import { getMonthAttendance, getUpcomingAnswers } from './attendanceViews.service';

export const attendanceRouter: Router<typeof attendanceEndpoints> = {
  answerEvent: ({ db }, { userId, params, body }) => answerEvent(db, params.eventId, userId, body),
  answerEventFor: ({ db }, { userId, params, body }) => answerEventFor(db, params, userId, body),
  getUpcomingAnswers: ({ db }, { userId }) => getUpcomingAnswers(db, userId),
  getMonthAttendance: ({ db }, { userId, params, query }) =>
    getMonthAttendance(db, params.groupId, userId, query),
  exportMonthAttendance: async ({ db }, { userId, params, query }) => ({
    csv: attendanceCsv(await getMonthAttendance(db, params.groupId, userId, query), query),
  }),
};
