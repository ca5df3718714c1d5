import { prefectureName, type Prefecture } from '@hanekumi/shared';
import { formatDay } from '../texts';
import { useViewer } from '../ui';

export function TournamentDay({
  date,
  region,
}: {
  date: string;
  region: Prefecture | null;
}): string {
  const { language } = useViewer();
  const day = formatDay(date, language);
  return region ? `${day} · ${prefectureName(region, language)}` : day;
}
