export const mark = /* SVG */ `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48">
<rect width="48" height="48" rx="12" fill="#0f766e"/>
<path fill="#fff" d="M19 33h10a5 5 0 0 1-10 0zm0-2-8-17 6-3 5 20zm4 0-3-21h8l-3 21zm3 0 5-20 6 3-8 17z"/>
</svg>`;
