/**
 * Draws Hemstund's mark into assets/: a house that is also a speech bubble, around a clock that shows
 * the twenty minutes of a visit. Run `npx tsx scripts/drawMark.ts` after changing it.
 */
import sharp from 'sharp';

const DEFINITIONS = `
  <linearGradient id="indigo" x2="1" y2="1"><stop stop-color="#3F38A8"/><stop offset="1" stop-color="#6257D9"/></linearGradient>
  <linearGradient id="coral" x2="1" y2="1"><stop stop-color="#FF9B7A"/><stop offset=".9" stop-color="#C2451E"/></linearGradient>
  <mask id="aroundClock">${house('#FFF')}${clock('#000')}</mask>`;

function house(fill: string) {
  return `<path fill="${fill}" d="M44.6 19.6a8.4 8.4 0 0 1 10.8 0l18.4 15.5a9 9 0 0 1 3.2 6.9V61a12 12 0 0 1-12 12H40
    a6 6 0 0 0-3.5 1.1L27 80.7a2.5 2.5 0 0 1-4-2V42a9 9 0 0 1 3.2-6.9Z"/>`;
}

function clock(fill: string) {
  return `<circle cx="50" cy="50" r="14.5" fill="${fill}"/>
    <path d="M50 42v8.5l5.8 3.4" fill="none" stroke="#FFF" stroke-width="3.6" stroke-linecap="round" stroke-linejoin="round"/>`;
}

const tile = (radius: number) => `<rect width="100" height="100" rx="${radius}" fill="url(#indigo)"/>`;
const scaled = (factor: number, shapes: string) =>
  `<g transform="translate(50 50) scale(${factor}) translate(-50 -50)">${shapes}</g>`;

const EMBLEM = house('#FFF') + clock('url(#coral)');
const SILHOUETTE = '<rect width="100" height="100" mask="url(#aroundClock)"/>';
const TILE_RADIUS = 23;
/** Android's launchers may crop everything outside a circle of 61% of the icon. */
const ANDROID_SAFE_SCALE = 0.68;

const PICTURES = [
  { name: 'icon', sizePx: 1024, shapes: tile(0) + EMBLEM },
  { name: 'mark', sizePx: 384, shapes: tile(TILE_RADIUS) + EMBLEM },
  { name: 'favicon', sizePx: 96, shapes: tile(TILE_RADIUS) + scaled(1.25, EMBLEM) },
  { name: 'splash', sizePx: 768, shapes: EMBLEM },
  { name: 'adaptive-background', sizePx: 432, shapes: tile(0) },
  { name: 'adaptive-foreground', sizePx: 432, shapes: scaled(ANDROID_SAFE_SCALE, EMBLEM) },
  { name: 'adaptive-monochrome', sizePx: 432, shapes: scaled(ANDROID_SAFE_SCALE, SILHOUETTE) },
];

for (const { name, sizePx, shapes } of PICTURES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 100 100">
    <defs>${DEFINITIONS}</defs>${shapes}</svg>`;
  await sharp(Buffer.from(svg)).png({ compressionLevel: 9 }).toFile(`assets/${name}.png`);
}
