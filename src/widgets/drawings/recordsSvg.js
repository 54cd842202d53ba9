export const recordsSvg = `<svg viewBox="0 0 220 170">
<path d="M20 164V96a90 90 0 0 1 180 0v68Z" fill="#E0EAF8"/>
<path d="M22 164v-44" stroke="#9DBBE2" stroke-width="3" stroke-linecap="round"/>
<path transform="translate(22 122) rotate(-49) scale(0.675)" d="M0 0C0-15.500 10-24.500 28-24.500C28-9 18 0 0 0Z" fill="#9DBBE2"/>
<path transform="translate(22 150.8) rotate(0) scale(0.675)" d="M0 0C0-15.500 10-24.500 28-24.500C28-9 18 0 0 0Z" fill="#9DBBE2"/>
<path transform="translate(22 150.8) rotate(-98) scale(0.675)" d="M0 0C0-15.500 10-24.500 28-24.500C28-9 18 0 0 0Z" fill="#9DBBE2"/>
<path transform="translate(22 132.32) rotate(0) scale(0.675)" d="M0 0C0-15.500 10-24.500 28-24.500C28-9 18 0 0 0Z" fill="#9DBBE2"/>
<path transform="translate(22 132.32) rotate(-98) scale(0.675)" d="M0 0C0-15.500 10-24.500 28-24.500C28-9 18 0 0 0Z" fill="#9DBBE2"/>
<path d="M50 70a8 8 0 0 1 8-8h28l10 10h66a8 8 0 0 1 8 8v76H50Z" fill="#C8450F"/>
<g transform="rotate(-7 100 80)">
<rect x="68" y="38" width="60" height="84" rx="5" fill="#FFD7BD"/>
</g>
<g transform="rotate(5 120 80)">
<rect x="86" y="30" width="66" height="90" rx="5" fill="#fff" stroke="#C6D9F1" stroke-width="1.500"/>
<path d="M96 56h10l5-11 8 21 5-10h18" fill="none" stroke="#C8450F" stroke-width="3" stroke-linecap="round" stroke-linejoin="round"/>
<path d="M97 76h44M97 86h28" stroke="#C6D9F1" stroke-width="4" stroke-linecap="round"/>
</g>
<path d="M44 104a8 8 0 0 1 8-9h116a8 8 0 0 1 8 9l-5 53a8 8 0 0 1-8 7H57a8 8 0 0 1-8-7Z" fill="#F7953F"/>
<path transform="translate(111 142) rotate(0) scale(0.8)" d="M0 0C0-15.500 10-24.500 28-24.500C28-9 18 0 0 0Z" fill="#fff"/>
<path transform="translate(109 142) rotate(-98) scale(0.8)" d="M0 0C0-15.500 10-24.500 28-24.500C28-9 18 0 0 0Z" fill="#FFD7BD"/>
<circle cx="176" cy="92" r="19" fill="#252B33"/>
<path d="M176 101V84m-7 7l7-7 7 7" fill="none" stroke="#fff" stroke-width="3" stroke-linecap="round" stroke-linejoin="round"/>
<path d="M4 165H216" stroke="#C6D9F1" stroke-width="3" stroke-linecap="round"/>
</svg>`;
