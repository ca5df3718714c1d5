export const drawStyles = /* CSS */ `
.pinned { position: sticky; bottom: 0; margin-block: -12px; padding-block: 12px; background: var(--page); }
.card .pinned { background: var(--card); }

.chips { display: flex; flex-wrap: wrap; gap: 8px; }
.chips a {
  display: grid; place-items: center; min-width: 44px; min-height: 44px; padding: 0 12px;
  background: var(--card); border: 1px solid var(--line); border-radius: 22px;
  color: var(--second); font-size: 0.875rem; font-weight: 600; text-decoration: none;
}
.chips a:hover { background: var(--inset); }
.chips a[aria-current] { background: var(--brand); border-color: var(--brand); color: var(--on-brand); }

.columns:has([value='knockout']:checked) .field:has([name='leagues'], [name='qualifiers']),
.columns:has([value='leagues']:checked) .field:has([name='qualifiers']),
.columns:has([value='leagues']:checked) + .check { display: none; }
.seeds { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(280px, 100%), 1fr)); gap: 12px; }
.seeds > div { display: grid; grid-template-columns: 56px minmax(0, 1fr); align-items: center; gap: 12px; line-height: 1.3; }
.seeds input { padding-inline: 4px; text-align: center; }
:is(.seeds, .league) small { display: block; }

.league, .bracket { overflow-x: auto; }
.league :is(th, td) { padding: 4px 8px; border: 1px solid var(--line); font-size: 0.875rem; text-align: center; }
.league thead th { color: var(--second); font-size: 0.75rem; white-space: nowrap; }
.league tbody th { min-width: 160px; font-weight: 600; text-align: start; word-break: keep-all; }
.league th:first-child { position: sticky; left: 0; background: var(--card); box-shadow: 1px 0 var(--line); white-space: normal; }
.league td { width: 72px; white-space: nowrap; }
.league td:is(.result, .self) { width: 88px; min-width: 72px; padding: 0; }
.league td.rank { width: 112px; }
.league small { font-size: 0.75rem; }
.league .self { background: linear-gradient(to top right, transparent calc(50% - 1px), var(--line) 50%, transparent calc(50% + 1px)); print-color-adjust: exact; }
.league a { display: grid; place-content: center; min-height: 56px; color: inherit; line-height: 1.25; text-decoration: none; outline-offset: -2px; }
.league a:hover, .match-box:hover { background: var(--inset); }
.league .won { background: var(--good-tint); color: var(--good); font-weight: 700; }

.bracket svg { display: block; }
.bracket svg[data-round-count='4'] { max-width: max(100%, 860px); }
.bracket text { fill: var(--second); font-size: 14px; font-weight: 600; }
.bracket path { fill: none; stroke: var(--edge); }
.match-box {
  display: grid; grid-template-columns: minmax(0, 1fr); align-content: center; height: 100%; padding: 0 8px;
  border: 1px solid var(--edge); border-radius: 10px; color: inherit; font-size: 14px; line-height: 21px;
  text-decoration: none; outline-offset: -2px;
}
.match-box.playing { background: var(--caution-tint); border-color: var(--caution); }
.match-box > * { display: flex; gap: 4px; }
.match-box small { font-size: inherit; }
.match-box span { flex: 1; overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
.match-box b { width: 20px; font-weight: inherit; text-align: end; font-variant-numeric: tabular-nums; white-space: nowrap; }
.match-box .won { font-weight: 700; }

@page { margin: 10mm; }
@media print {
  .card:has(.league, .bracket) { gap: 8px; padding: 0; border: 0; }
  .league :is(th, td) { border-color: var(--edge); }
  .league th:first-child { position: static; background: none; box-shadow: none; }
  .league :is(td, td.rank) { width: 48px; }
  .league td:is(.result, .self) { width: 76px; min-width: 0; }
  .league a.scheduled { place-content: start; padding: 2px; }
  .league a.scheduled small { font-size: 0.5625rem; }
  .bracket svg[data-round-count] { max-width: 100%; max-height: 220mm; }
}
`;
