/** The frame: a top bar on phones, a side rail from 768 wide, and neither on paper. */
export const layoutStyles = /* CSS */ `
main {
  display: grid; grid-template-columns: minmax(0, 1fr); align-content: start; gap: 20px;
  width: 100%; max-width: 760px; margin: 0 auto; padding: 20px 16px 40px;
}
main.wide { max-width: 1100px; }
main.bare { max-width: 440px; min-height: 90vh; align-content: center; }
main.bare > a { justify-self: center; }
main.bare .card { padding: 24px; }

.rail {
  display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between;
  padding: 8px 4px 0 16px; background: var(--card); border-bottom: 1px solid var(--line);
}
.rail nav { order: 1; display: flex; flex: 1 0 100%; flex-wrap: wrap; margin-left: -12px; }
.rail nav a, .tabs a {
  display: flex; align-items: center; min-height: 44px; padding: 0 12px; outline-offset: -2px;
  color: var(--second); font-weight: 600; text-decoration: none; white-space: nowrap;
}
.rail nav a:hover, .tabs a:hover { color: var(--text); }
.rail nav a[aria-current], .tabs a[aria-current] {
  color: var(--brand); box-shadow: inset 0 -2.5px var(--brand);
}
a.brand { display: flex; align-items: center; gap: 8px; min-height: 44px; color: inherit; text-decoration: none; }
a.brand span { display: grid; line-height: 1.25; }
a.brand small { font-size: 0.75rem; }
.account { display: flex; }
.account > small { display: none; }
.account .button { padding: 0 12px; font-size: 0.875rem; }

.heading, .card-heading {
  display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 12px;
}
.heading { align-items: end; }
.heading > :first-child { display: grid; gap: 4px; min-width: 0; overflow-wrap: anywhere; }
.back {
  display: flex; align-items: center; gap: 8px; justify-self: start; min-height: 44px;
  margin-top: -12px; font-weight: 600; text-decoration: none;
}
.back::before {
  content: ''; flex: none; width: 8px; height: 8px; margin-left: 2px; rotate: 45deg;
  border: solid; border-width: 0 0 2px 2px;
}
.row { display: flex; flex-wrap: wrap; align-items: center; gap: 8px; }
.columns {
  display: grid; grid-template-columns: repeat(auto-fit, minmax(min(190px, 100%), 1fr));
  align-items: start; gap: 16px;
}
.columns.tight { gap: 8px; }

@media screen and (max-width: 767px) {
  .rail nav a { flex: auto; justify-content: center; padding: 0 4px; font-size: 0.875rem; }
}
@media screen and (min-width: 768px) {
  .frame { display: grid; grid-template-columns: 220px minmax(0, 1fr); }
  main { padding: 32px 24px 40px; }
  /* Narrow and wide pages share a left edge. */
  .frame > main { margin-left: max(0px, (100% - 1100px) / 2); }
  .rail {
    position: sticky; top: 0; flex-flow: column; align-items: stretch; gap: 20px; height: 100vh;
    padding: 24px 12px 12px; border-right: 1px solid var(--line); border-bottom: 0;
  }
  .rail a.brand { padding: 0 12px; }
  .rail nav { order: 0; flex: 1; flex-direction: column; gap: 4px; margin: 0; }
  .rail nav a { border-radius: 10px; }
  .rail nav a[aria-current] { background: var(--brand-tint); box-shadow: none; }
  .account { flex-wrap: wrap; }
  .account > small {
    display: block; width: 100%; padding: 0 12px; overflow: hidden;
    font-size: 0.75rem; text-overflow: ellipsis; white-space: nowrap;
  }
}
@media print {
  .rail, .tabs, .back, .button, .notice, .search, .no-print { display: none !important; }
  body { background: none; }
  main, main.wide { max-width: none; padding: 0; }
  .card { break-inside: avoid; }
}
`;
