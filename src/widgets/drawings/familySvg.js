export const familySvg = `<svg viewBox="0 0 390 214">
<path d="M35 214v-40a160 160 0 0 1 320 0v40Z" fill="#D9E6F7"/>
<circle cx="318" cy="44" r="21" fill="#F7953F"/>
<path d="M34 214v-62" stroke="#9DBBE2" stroke-width="3" stroke-linecap="round"/>
<path transform="translate(34 154) rotate(-49) scale(0.9)" d="M0 0C0-15.500 10-24.500 28-24.500C28-9 18 0 0 0Z" fill="#9DBBE2"/>
<path transform="translate(34 195.4) rotate(0) scale(0.9)" d="M0 0C0-15.500 10-24.500 28-24.500C28-9 18 0 0 0Z" fill="#9DBBE2"/>
<path transform="translate(34 195.4) rotate(-98) scale(0.9)" d="M0 0C0-15.500 10-24.500 28-24.500C28-9 18 0 0 0Z" fill="#9DBBE2"/>
<path transform="translate(34 169.36) rotate(0) scale(0.9)" d="M0 0C0-15.500 10-24.500 28-24.500C28-9 18 0 0 0Z" fill="#9DBBE2"/>
<path transform="translate(34 169.36) rotate(-98) scale(0.9)" d="M0 0C0-15.500 10-24.500 28-24.500C28-9 18 0 0 0Z" fill="#9DBBE2"/>
<path d="M360 214v-48" stroke="#9DBBE2" stroke-width="3" stroke-linecap="round"/>
<path transform="translate(360 168) rotate(-49) scale(0.765)" d="M0 0C0-15.500 10-24.500 28-24.500C28-9 18 0 0 0Z" fill="#9DBBE2"/>
<path transform="translate(360 199.6) rotate(0) scale(0.765)" d="M0 0C0-15.500 10-24.500 28-24.500C28-9 18 0 0 0Z" fill="#9DBBE2"/>
<path transform="translate(360 199.6) rotate(-98) scale(0.765)" d="M0 0C0-15.500 10-24.500 28-24.500C28-9 18 0 0 0Z" fill="#9DBBE2"/>
<path transform="translate(360 179.44) rotate(0) scale(0.765)" d="M0 0C0-15.500 10-24.500 28-24.500C28-9 18 0 0 0Z" fill="#9DBBE2"/>
<path transform="translate(360 179.44) rotate(-98) scale(0.765)" d="M0 0C0-15.500 10-24.500 28-24.500C28-9 18 0 0 0Z" fill="#9DBBE2"/>
<path d="M190 214V136a42 42 0 0 1 84 0V214Z" fill="#39424E"/>
<path d="M224 80h16v16l-8 10-8-10Z" fill="#B4744A"/>
<path d="M232 114v1m0 10v1m0 10v1" stroke="#fff" stroke-width="3" stroke-linecap="round"/>
<circle cx="232" cy="64" r="23" fill="#B4744A"/>
<path d="M208 64c-5-22 10-29 24-29s29 7 24 29c-3-5-4-9-6-13-10 4-24 4-35 1-3 3-4 7-7 12Z" fill="#252B33"/>
<g transform="translate(232 66) scale(1)">
<circle cx="-7" cy="1" r="1.700" fill="#252B33"/>
<circle cx="7" cy="1" r="1.700" fill="#252B33"/>
<path d="M-5 10q5 4.500 10 0" fill="none" stroke="#252B33" stroke-width="1.700" stroke-linecap="round"/>
</g>
<path d="M137 78a28 28 0 0 1 56 0v34h-56Z" fill="#252B33"/>
<path d="M124 214V147a41 41 0 0 1 82 0V214Z" fill="#C8450F"/>
<path d="M157 96h16v12a8 8 0 0 1-16 0Z" fill="#D89D70"/>
<path d="M181 109q11 5 18 15C186 166 164 196 140 214H124V196C152 174 172 146 181 109Z" fill="#F7953F"/>
<circle cx="165" cy="80" r="22" fill="#D89D70"/>
<path d="M141 80a24 25 0 0 1 48 0c-11-3-20-9-24-17-4 8-13 14-24 17Z" fill="#252B33"/>
<g transform="translate(165 82) scale(1)">
<circle cx="-7" cy="1" r="1.700" fill="#252B33"/>
<circle cx="7" cy="1" r="1.700" fill="#252B33"/>
<path d="M-5 10q5 4.500 10 0" fill="none" stroke="#252B33" stroke-width="1.700" stroke-linecap="round"/>
</g>
<circle cx="165" cy="75" r="1.700" fill="#C8450F"/>
<circle cx="79" cy="97" r="10" fill="#A9B3C1"/>
<path d="M62 214V170a39 39 0 0 1 78 0V214Z" fill="#1F5A96"/>
<path d="M94 120h14v13a7 7 0 0 1-14 0Z" fill="#C98A5E"/>
<path d="M87 134q-11 4-18 14C80 178 96 200 116 214H140V206C114 188 96 164 87 134Z" fill="#C6D9F1"/>
<circle cx="101" cy="106" r="21" fill="#C98A5E"/>
<path d="M78 106a23 24 0 0 1 46 0c-10-3-19-8-23-15-4 7-13 12-23 15Z" fill="#A9B3C1"/>
<g transform="translate(101 108) scale(1)">
<circle cx="-7" cy="1" r="1.700" fill="#252B33"/>
<circle cx="7" cy="1" r="1.700" fill="#252B33"/>
<path d="M-5 10q5 4.500 10 0" fill="none" stroke="#252B33" stroke-width="1.700" stroke-linecap="round"/>
</g>
<g fill="none" stroke="#252B33" stroke-width="1.300">
<circle cx="94" cy="109" r="5.500"/>
<circle cx="108" cy="109" r="5.500"/>
<path d="M99.500 108h3"/>
</g>
<path d="M253 214V188a30 30 0 0 1 60 0V214Z" fill="#F7953F"/>
<path d="M277 150h12v10a6 6 0 0 1-12 0Z" fill="#C98A5E"/>
<circle cx="296" cy="117" r="8" fill="#252B33"/>
<circle cx="283" cy="137" r="18" fill="#C98A5E"/>
<path d="M264 137a19 21 0 0 1 38 0c-5-2-9-6-11-11-7 6-17 9-27 11Z" fill="#252B33"/>
<g transform="translate(283 139) scale(0.85)">
<circle cx="-7" cy="1" r="1.700" fill="#252B33"/>
<circle cx="7" cy="1" r="1.700" fill="#252B33"/>
<path d="M-5 10q5 4.500 10 0" fill="none" stroke="#252B33" stroke-width="1.700" stroke-linecap="round"/>
</g>
</svg>`;
