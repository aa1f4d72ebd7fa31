// Redraws the app's icon, logo and splash mark: node dev/art/drawIcons.js
import { colors } from '@kinbite/app/theme.js';
import { join } from 'node:path';
import sharp from 'sharp';

const ASSETS = join(import.meta.dirname, '../../src/assets');

// Two diners over one bowl, which together make a smile.
const MARK = `
  <circle cx="37" cy="34" r="10" fill="${colors.mint}"/>
  <circle cx="63" cy="34" r="10" fill="${colors.yellow}"/>
  <path d="M23 52h54a27 25 0 0 1-54 0z" fill="white" stroke="white" stroke-width="4" stroke-linejoin="round"/>`;

const ground = (corner) => `<rect width="100" height="100" rx="${corner}" fill="${colors.navy}"/>`;

function draw(shapes, pixels, viewBox = '0 0 100 100') {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${viewBox}">${shapes}</svg>`;
  return sharp(Buffer.from(svg));
}

// The App Store refuses an icon with an alpha channel, and Android crops the mark to its middle two thirds.
await draw(ground(0) + MARK, 1024)
  .removeAlpha()
  .toFile(join(ASSETS, 'icon.png'));
await draw(MARK, 1024, '-25 -25 150 150').toFile(join(ASSETS, 'mark.png'));
await draw(ground(24) + MARK, 256).toFile(join(ASSETS, 'logo.png'));
