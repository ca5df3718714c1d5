/** The parts in ../ui. */
export const componentStyles = /* CSS */ `
.card {
  display: grid; grid-template-columns: minmax(0, 1fr); gap: 16px; padding: 16px;
  background: var(--card); border: 1px solid var(--line); border-radius: 12px;
}
.tabs { display: flex; flex-wrap: wrap; border-bottom: 1px solid var(--line); }
nav.tabs a { padding-inline: 10px; }
.pager { justify-content: center; }
.empty { display: grid; justify-items: center; gap: 8px; padding: 32px 0; text-align: center; }
.empty .row { justify-content: center; margin-top: 8px; }
.figures { display: grid; grid-template-columns: repeat(auto-fit, minmax(88px, 1fr)); gap: 8px; }
.figures div { display: grid; align-content: space-between; padding: 12px; background: var(--inset); border-radius: 10px; }
.figures dt { color: var(--second); font-size: 0.875rem; }
.figures dd { font-size: 1.25rem; font-weight: 700; font-variant-numeric: tabular-nums; }

.tag {
  display: inline-block; padding: 2px 8px; border-radius: 6px;
  font-size: 0.75rem; font-weight: 600; white-space: nowrap;
}
.notice { padding: 12px 16px; border-radius: 12px; }
:is(.tag, .notice).neutral { background: var(--inset); color: var(--second); }
:is(.tag, .notice).brand { background: var(--brand-tint); color: var(--brand); }
:is(.tag, .notice).good { background: var(--good-tint); color: var(--good); }
:is(.tag, .notice).caution { background: var(--caution-tint); color: var(--caution); }
:is(.tag, .notice).failure { background: var(--failure-tint); color: var(--failure); }
:is(.tag, .notice).note { background: var(--note-tint); color: var(--note); }

.button {
  display: inline-flex; align-items: center; justify-content: center; min-height: 44px;
  padding: 0 16px; background: none; border: 1.5px solid transparent; border-radius: 14px;
  color: var(--brand); font: inherit; font-size: 0.9375rem; font-weight: 700;
  text-decoration: none; cursor: pointer;
}
.button:hover { background: var(--inset); }
.button:active { scale: 0.97; }
.button:disabled, form[aria-busy] .button { opacity: 0.5; cursor: default; }
.button.filled { background: var(--brand); color: var(--on-brand); }
.button.outline { border-color: currentColor; }
.button.danger { border-color: currentColor; color: var(--failure); }
@media (prefers-reduced-motion: no-preference) { .button { transition: scale 150ms ease-out; } }
.confirm {
  width: min(360px, 100vw - 32px); padding: 20px; background: var(--card); color: var(--text);
  border: 1px solid var(--line); border-radius: 20px; text-align: start; white-space: normal;
}
.confirm::backdrop { background: rgb(0 0 0 / 40%); }
.confirm .row { justify-content: end; margin-top: 20px; }

form { display: grid; grid-template-columns: minmax(0, 1fr); gap: 16px; }
form.search { display: flex; gap: 8px; }
form.search .button { flex: none; }
.field { display: grid; grid-template-columns: minmax(0, 1fr); align-content: start; gap: 4px; min-width: 0; margin: 0; padding: 0; border: 0; }
.label { display: flex; align-items: baseline; gap: 8px; padding: 0; font-size: 0.875rem; font-weight: 600; }
.label small { font-size: 0.75rem; }
.error { color: var(--failure); font-weight: 600; }
input, select, textarea {
  width: 100%; min-height: 44px; padding: 8px 12px; background: var(--card); color: inherit;
  border: 1px solid var(--edge); border-radius: 10px; font: inherit;
}
:is(input, select, textarea):focus-visible { outline-offset: -1px; }
textarea { resize: vertical; }
[aria-invalid] { border-color: var(--failure); }
input[type='file'] { padding: 16px; background: var(--page); border-style: dashed; }
::file-selector-button {
  min-height: 44px; margin-right: 12px; padding: 0 16px; background: var(--brand-tint);
  border: 0; border-radius: 10px; color: var(--brand); font: inherit; font-weight: 700; cursor: pointer;
}
.check { display: flex; align-items: center; gap: 8px; min-height: 44px; padding-right: 12px; }
.check input { flex: none; width: 20px; min-height: 20px; margin: 0; accent-color: var(--brand); }

.table { overflow-x: auto; outline-offset: -2px; }
.card > .table { margin-inline: -16px; }
.card > .table:first-child { margin-top: -12px; }
.card > .table:last-child { margin-bottom: -16px; }
table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
.table :is(th, td) { padding: 8px; text-align: start; }
.table :is(th, td):first-child { padding-left: 16px; }
.table :is(th, td):last-child { padding-right: 16px; }
.table th { color: var(--second); font-size: 0.875rem; font-weight: 600; white-space: nowrap; }
.table td { height: 52px; border-top: 1px solid var(--line); word-break: keep-all; }
.table td p { min-width: 14em; word-break: normal; }
.table td small { display: block; }
.table td a:not(.button) { display: inline-block; margin: -10px 0; padding: 10px 0; font-weight: 600; text-decoration: none; }
.table :is(th, td).end { width: 1%; text-align: end; white-space: nowrap; }
.table .end .row { flex-wrap: nowrap; justify-content: end; }
.table .end form { display: inline-block; }
.table.stacked { container-type: inline-size; }
@container (max-width: 560px) {
  .table.stacked thead, .table.stacked td:empty { display: none; }
  .table.stacked tr { display: flex; flex-wrap: wrap; align-items: center; gap: 4px 12px; padding: 12px 16px; }
  .table.stacked tr + tr { border-top: 1px solid var(--line); }
  .table.stacked tr td { height: auto; padding: 0; border: 0; overflow-wrap: anywhere; }
  .table.stacked td:first-child { flex: 1 1 55%; }
  .table.stacked td:is(:last-child, [data-label]) { flex-basis: 100%; }
  .table.stacked td.end { width: auto; }
  .table.stacked .end .row { flex-wrap: wrap; }
  .table.stacked td[data-label]::before { content: attr(data-label) ' '; color: var(--second); font-size: 0.875rem; }
}
`;
