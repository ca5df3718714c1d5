import { newMatchLog, type ScoringRule } from '@hanekumi/shared';
import { i18n } from '../../services/i18n';
import { changeMatch } from '../../store/scoreboard';
import { confirm } from '../ui';

export async function offerNewMatch(rule: ScoringRule): Promise<void> {
  const confirmed = await confirm({
    title: i18n.t('scoreboard:newMatch.question'),
    message: i18n.t('scoreboard:newMatch.warning'),
    confirmLabel: i18n.t('scoreboard:newMatch.action'),
    destructive: true,
  });
  if (confirmed) changeMatch(({ doubles }) => newMatchLog(rule, doubles));
}
