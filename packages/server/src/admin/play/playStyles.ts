export const playStyles = /* CSS */ `
.courts { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(210px, 100%), 1fr)); gap: 12px; }
.courts .card { grid-template-rows: auto 1fr; gap: 8px; padding: 12px; }
.courts .card.free { min-height: 96px; background: none; border: 1px dashed var(--edge); }
.courts .free p { place-self: center; }
.courts a { display: grid; color: inherit; text-decoration: none; }
.courts a h2 { color: var(--brand); }
.courts a h2::after { content: ' ›' / ''; }
.courts a .row { justify-content: space-between; gap: 0; }
.courts .card:has(.tag) { border-color: var(--caution); }
.courts small { font-size: 0.75rem; }
.sides { display: grid; align-content: center; font-weight: 600; overflow-wrap: anywhere; }
.sides > div { padding-block: 4px; }
.sides > div + div { border-top: 1px dashed var(--line); }
.table input { min-width: 180px; }
.table.stacked td:has(.sides) { flex-basis: 100%; }
.table .sides { font-weight: 400; }
`;
