// Redraws the app's icons from its mark. Run it with `npm run icons` after changing the mark or its colours.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

interface Icon {
  size: number;
  /** How much of the icon's width the coin takes. */
  fill: number;
  color: string;
  ground?: { color: string; corner: number };
}

const ON_COPPER = '#FDE9D4';
const WHITE = '#FFFFFF';
const SQUARE = { color: '#9A4A12', corner: 0 };
const ROUNDED = { ...SQUARE, corner: 22 };

const ICONS: Record<string, Icon> = {
  'assets/icon.png': { size: 1024, fill: 0.64, color: ON_COPPER, ground: SQUARE },
  'assets/icon-foreground.png': { size: 1024, fill: 0.44, color: ON_COPPER },
  'assets/icon-monochrome.png': { size: 1024, fill: 0.44, color: WHITE },
  'assets/icon-notification.png': { size: 96, fill: 0.9, color: WHITE },
  'assets/splash.png': { size: 512, fill: 0.9, color: '#BC6524' },
  'assets/favicon.png': { size: 96, fill: 0.76, color: ON_COPPER, ground: ROUNDED },
  'public/icons/192.png': { size: 192, fill: 0.68, color: ON_COPPER, ground: ROUNDED },
  'public/icons/512.png': { size: 512, fill: 0.68, color: ON_COPPER, ground: ROUNDED },
  'public/icons/maskable.png': { size: 512, fill: 0.58, color: ON_COPPER, ground: SQUARE },
};

function drawing({ size, fill, color, ground }: Icon): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
    ${ground ? `<rect width="100" height="100" rx="${ground.corner}" fill="${ground.color}"/>` : ''}
    <mask id="strike" maskUnits="userSpaceOnUse" x="-60" y="-60" width="120" height="120">
      <rect x="-60" y="-60" width="120" height="120" fill="#fff"/>
      <circle r="40" fill="none" stroke="#000" stroke-width="3" stroke-dasharray="0.1 6.88" stroke-linecap="round"/>
      <path d="M-18 -10 h36 M-18 10 h36" stroke="#000" stroke-width="10" stroke-linecap="round"/>
    </mask>
    <g transform="translate(50 50) scale(${fill}) rotate(-12)" mask="url(#strike)">
      <circle r="50" fill="${color}"/>
    </g>
  </svg>`;
}

for (const [path, icon] of Object.entries(ICONS)) {
  await sharp(Buffer.from(drawing(icon)))
    .png()
    .toFile(fileURLToPath(new URL(`../frontend/${path}`, import.meta.url)));
}
