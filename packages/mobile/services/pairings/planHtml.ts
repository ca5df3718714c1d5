import {
  getRoundView,
  type CourtView,
  type PairingSession,
  type RoundView,
} from '@hanekumi/shared';
import escapeHtml from 'escape-html';
import { currentLanguage, i18n } from '../i18n';
import { formatNames, formatSessionTitle, formatTeam } from './planText';

const STYLESHEET = `
  @page { margin: 14mm; }
  body { margin: 0; font: 12pt/1.35 -apple-system, system-ui, sans-serif; color: black; }
  h1 { margin: 0 0 5mm; font-size: 17pt; }
  table { width: 100%; margin-bottom: 5mm; border-collapse: collapse; break-inside: avoid; }
  caption { padding-bottom: 1mm; border-bottom: 1.5pt solid; font-weight: 700; text-align: left; }
  th, td { padding: 1.2mm 2mm; border-bottom: 0.5pt solid gray; overflow-wrap: anywhere; }
  th { width: 14%; padding-left: 0; font-weight: 400; text-align: left; white-space: nowrap; }
  .team { width: 40%; font-weight: 600; }
  .versus { text-align: center; white-space: nowrap; }
`;

function renderCourtRow({ courtNumber, teams }: CourtView): string {
  const teamCells = teams.map((team) => `<td class="team">${escapeHtml(formatTeam(team))}</td>`);
  const versusCell = `<td class="versus">${i18n.t('pairings:versus')}</td>`;
  const label = i18n.t('pairings:court', { court: courtNumber });
  return `<tr><th>${label}</th>${teamCells.join(versusCell)}</tr>`;
}

function renderRoundTable({ roundNumber, courts, resting }: RoundView): string {
  const rows = courts.map(renderCourtRow);
  if (resting.length > 0) {
    const names = escapeHtml(formatNames(resting));
    rows.push(`<tr><th>${i18n.t('pairings:resting')}</th><td colspan="3">${names}</td></tr>`);
  }
  const caption = i18n.t('pairings:round', { round: roundNumber });
  return `<table><caption>${caption}</caption>${rows.join('')}</table>`;
}

/** A printable document with one table per round. */
export function renderPlanHtml(session: PairingSession): string {
  const title = escapeHtml(formatSessionTitle(session));
  const tables = session.result.map((_, index) => renderRoundTable(getRoundView(session, index)));
  return `<!doctype html>
<html lang="${currentLanguage()}">
<head><meta charset="utf-8"><title>${title}</title><style>${STYLESHEET}</style></head>
<body><h1>${title}</h1>${tables.join('\n')}</body>
</html>`;
}
