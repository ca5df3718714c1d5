/** The app icon, with rounded corners. */
export const mark = /* SVG */ `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">
  <rect width="1024" height="1024" rx="256" fill="#0F766E"/>
  <g transform="translate(492 532) rotate(40)" fill="#FFFFFF">
    <path d="M-25 92 L-72 -226 Q-70 -300 0 -336 Q70 -300 72 -226 L25 92 Z"/>
    <path d="M-45 92 L-90 -208 Q-122 -282 -200 -292 Q-250 -232 -222 -160 L-96 92 Z" fill="#99F6E4"/>
    <path d="M45 92 L90 -208 Q122 -282 200 -292 Q250 -232 222 -160 L96 92 Z" fill="#99F6E4"/>
    <rect x="-98" y="114" width="196" height="42" rx="10"/>
    <path d="M-98 178 H98 V206 A98 98 0 0 1 -98 206 Z"/>
  </g>
</svg>
`;
