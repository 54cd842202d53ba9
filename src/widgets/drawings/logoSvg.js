export const logoSvg = `<svg viewBox="0 0 96 96">
<path d="M36 0H88a8 8 0 0 1 8 8V60A36 36 0 0 1 60 96H8a8 8 0 0 1-8-8V36A36 36 0 0 1 36 0Z" fill="#C8450F"/>
<rect x="25" y="22" width="14" height="52" rx="7" fill="#FFFFFF"/>
<path d="M44 46.5C44 31 54 22 72 22C72 37.5 62 46.5 44 46.5Z" fill="#FFD7BD"/>
<path d="M44 49.5C62 49.5 72 58.5 72 74C54 74 44 65 44 49.5Z" fill="#FFFFFF"/>
</svg>`;
