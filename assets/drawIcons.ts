// `npm run draw-icons`: the icon, adaptive icon, splash and favicon, from the mark.
import { drawMark, type MarkCrop } from '@/theme/mark';
import { SKIES } from '@/theme/palette';
import sharp from 'sharp';

function draw(name: string, crop: MarkCrop, size: number, cornerRadius = 0) {
  const corners = `<svg width="${size}" height="${size}"><rect width="100%" height="100%" rx="${cornerRadius}"/></svg>`;
  return sharp(Buffer.from(drawMark(crop, SKIES[0]).trim()), { density: 400 })
    .resize(size, size)
    .composite([{ input: Buffer.from(corners), blend: 'dest-in' }])
    .png()
    .toFile(`assets/images/${name}.png`);
}

void Promise.all([
  draw('icon', 'square', 1024),
  draw('adaptive-icon', 'padded', 1024),
  draw('splash', 'square', 1024, 512),
  draw('favicon', 'square', 96, 20),
]);
