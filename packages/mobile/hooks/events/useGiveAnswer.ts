import type { ClubEvent, GivenAnswer, Person } from '@hanekumi/shared';
import { askForCalendar, syncCalendar } from '../../services/calendar/calendarSync';
import { toastError } from '../../services/errorText';
import { queueAnswerFor, queueMyAnswer } from '../../services/events/queuedAnswers';
import { useAccount } from '../../store/session';

/** Answers for me, or for the person given. It resolves to whether the answer was saved. */
export function useGiveAnswer(
  event: ClubEvent,
): (given: GivenAnswer, person?: Person) => Promise<boolean> {
  const me = useAccount();

  async function answerMyself(given: GivenAnswer): Promise<void> {
    await queueMyAnswer(event, me, given);
    if (given.answer === 'yes') askForCalendar();
    syncCalendar({ events: [event], complete: false, userId: me.id });
  }

  return async (given, person = me) => {
    try {
      await (person.id === me.id ? answerMyself(given) : queueAnswerFor(event, person, given));
      return true;
    } catch (error) {
      toastError(error);
      return false;
    }
  };
}
