import sharp from 'sharp';

import { PAPERS } from './contents.js';

const row = ([label, value], i) => `
  <g transform="translate(0 ${290 + i * 64})">
    <text x="48" font-weight="bold">${label}</text>
    <text x="652" text-anchor="end">${value}</text>
    <path d="M48 24H652" stroke="#d5deea"/>
  </g>`;

const letterhead = ({ type, from, signedBy, rows, who, date }) => `
  <rect width="700" height="900" fill="#fffefb"/>
  <rect width="700" height="120" fill="#1f5a96"/>
  <path d="M48 60h48M72 36v48" stroke="#fff" stroke-width="14"/>
  <text x="120" y="72" font-size="34" font-weight="bold" fill="#fff">${from}</text>
  <text x="48" y="176" font-size="16" letter-spacing="3" fill="#1f5a96">${type.toUpperCase()}</text>
  <text x="48" y="212" font-size="26">${who}</text>
  <text x="652" y="212" text-anchor="end">${date}</text>
  <path d="M48 238H652" stroke="#1f5a96" stroke-width="2"/>
  ${rows.map(row).join('')}
  <g fill="none" stroke="#1f5a96" stroke-width="3" stroke-linecap="round">
    <circle cx="110" cy="740" r="52"/><circle cx="110" cy="740" r="38" stroke-dasharray="2 9"/>
    <path d="M470 750q30-80 38-40t14 20 22-18 20 14 26-10 56-8"/>
  </g>
  <text x="652" y="786" text-anchor="end">${signedBy}</text>`;

const kneeFilm = ({ from, who, date }) => `
  <linearGradient id="bone">
    <stop stop-color="#e9eef3"/><stop offset=".5" stop-color="#97a4b1"/><stop offset="1" stop-color="#e9eef3"/>
  </linearGradient>
  <rect width="700" height="900" fill="#0c1116"/>
  <path d="M165 110Q195 450 190 840H510Q505 450 535 110Z" fill="#27313b"/>
  <g fill="url(#bone)">
    <path d="M305 110Q310 290 248 370C215 440 270 470 325 448Q350 428 375 448C430 470 485 440 452 370Q390 290 395 110Z"/>
    <path d="M240 490Q290 478 335 476L350 462 365 476Q410 478 460 490C470 550 392 570 385 840H312C305 570 230 550 240 490Z"/>
    <path d="M440 565Q475 535 482 580Q455 640 452 840H428Q440 640 440 565Z"/>
    <ellipse cx="350" cy="365" rx="52" ry="58" opacity=".7"/>
  </g>
  <g fill="#e9eef3">
    <text x="32" y="48">${who}</text><text x="32" y="80">${from}</text>
    <text x="668" y="48" text-anchor="end">${date}</text><text x="610" y="460" font-size="48">L</text>
  </g>`;

/** A record's fields, with a picture of its page as `content`. */
export const drawPaper = async (title, who, date) => {
  const paper = { ...PAPERS[title], who, date: date.split('-').reverse().join('/') };
  const page = `
    <svg xmlns="http://www.w3.org/2000/svg" width="700" height="900" font-family="sans-serif" font-size="19" fill="#222a33">
      ${paper.type === 'scan' ? kneeFilm(paper) : letterhead(paper)}
      <text x="350" y="874" font-size="14" text-anchor="middle" fill="#7b8794">A made-up sample. Not for medical use.</text>
    </svg>`;
  return {
    title,
    type: paper.type,
    date,
    content: [await sharp(Buffer.from(page)).jpeg().toBuffer()],
  };
};
