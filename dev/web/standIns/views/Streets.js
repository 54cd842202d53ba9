const LANES = 'M0 0H132M0 38H84M0 70H132M44 104H132M0 0V132M44 0V132M84 0V70M104 70V132';
const ROADS = [
  'M-20 118C90 104 170 150 250 132S380 84 430 96',
  'M150 -20C140 90 190 170 176 260S128 380 136 430',
  'M-20 292C80 270 190 262 270 290S380 340 430 330',
  'M318 -20C300 70 286 170 312 230S390 270 430 262',
].join('');

/** A made-up neighbourhood: the preview fetches no map tiles. */
export const Streets = () => (
  <svg
    className="stand-in-fill streets"
    viewBox="0 0 400 400"
    preserveAspectRatio="xMidYMid slice"
    aria-hidden
  >
    <pattern
      id="lanes"
      width="132"
      height="132"
      patternUnits="userSpaceOnUse"
      patternTransform="rotate(-14) scale(0.8)"
    >
      <path className="lane" d={LANES} transform="translate(2 2)" />
    </pattern>
    <rect width="400" height="400" fill="url(#lanes)" />
    <path className="park" d="M38 168l70-17 14 58-70 17zM214 28l52-13 11 44-52 13z" />
    <path className="park" d="M196 330l58-14 12 48-58 14z" />
    <path className="water" d="M338 150c22-22 70-14 80 10s-8 62-40 62-62-50-40-72z" />
    <path className="water" d="M-10 332c30-22 76-12 88 14s-14 58-48 64-70-56-40-78z" />
    <path className="road-edge" d={ROADS} />
    <path className="road" d={ROADS} />
  </svg>
);
