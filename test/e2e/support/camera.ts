import { chromium, test } from '@playwright/test';
import { writeFileSync } from 'node:fs';
import sharp from 'sharp';
import { launchOptions } from './browser';

const [WIDTH, HEIGHT] = [640, 480];

/** A second browser, whose camera is pointed at `picture`. */
export async function launchBrowserFilming(picture) {
  const brightness = await sharp(picture)
    .resize(WIDTH - 200, HEIGHT - 200, { fit: 'contain', background: 'white' })
    .extend({ top: 100, bottom: 100, left: 100, right: 100, background: 'white' })
    .extractChannel('green')
    .raw()
    .toBuffer();
  const noColour = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
  const feed = test.info().outputPath('camera.y4m');
  writeFileSync(
    feed,
    Buffer.concat([
      Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`),
      brightness,
      noColour,
    ]),
  );
  const flags = ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${feed}`];
  return chromium.launch({ ...launchOptions, args: [...launchOptions.args, ...flags] });
}
