export const entryStyles = /* CSS */ `
.return-point { scroll-margin-top: 40vh; }
.return-point:target { outline: none; }
tr:has(.return-point:target) { background: var(--inset); }
`;
