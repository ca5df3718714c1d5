/** The app's palette and type, as LOOK.md gives them. Paper always gets the light colours. */
export const themeStyles = /* CSS */ `
:root {
  color-scheme: light;
  --page: #f8fafc; --card: #ffffff; --inset: #f1f5f9; --line: #e2e8f0; --edge: #8391a7;
  --text: #1e293b; --second: #475569;
  --brand: #0f766e; --brand-tint: #ccfbf1; --on-brand: #ffffff;
  --good: #047857; --good-tint: #d1fae5;
  --caution: #92400e; --caution-tint: #fef3c7;
  --failure: #b91c1c; --failure-tint: #fee2e2;
  --note: #6d28d9; --note-tint: #ede9fe;
}
@media screen and (prefers-color-scheme: dark) {
  :root {
    color-scheme: dark;
    --page: #0f172a; --card: #1e293b; --inset: #334155; --line: #334155; --edge: #64748b;
    --text: #f8fafc; --second: #cbd5e1;
    --brand: #2dd4bf; --brand-tint: #134e48; --on-brand: #042f2e;
    --good: #6ee7b7; --good-tint: #064e3b;
    --caution: #fcd34d; --caution-tint: #78350f;
    --failure: #fca5a5; --failure-tint: #7f1d1d;
    --note: #c4b5fd; --note-tint: #4c1d95;
  }
}

*, ::before { box-sizing: border-box; }
body, h1, h2, h3, p, dl, dd, ul, ol { margin: 0; }
body {
  background: var(--page); color: var(--text); overflow-wrap: break-word;
  font: 1rem/1.5 system-ui, 'Hiragino Sans', 'Noto Sans JP', 'Yu Gothic UI', sans-serif;
}
h1 { font-size: 1.5rem; line-height: 1.25; }
h2 { font-size: 1.125rem; }
h3 { font-size: 1rem; }
a { color: var(--brand); }
small, .muted { color: var(--second); }
small { font-size: 0.875rem; font-weight: 400; }
::placeholder { color: var(--second); opacity: 0.85; }
:focus-visible { outline: 2px solid var(--brand); outline-offset: 2px; }
`;
