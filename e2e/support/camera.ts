import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { raw } from 'bwip-js';

const WIDTH = 640;
const HEIGHT = 480;
const MODULE = 4;

/** Writes a still video of a real barcode, or of a blank wall. Chromium's fake camera reads it each time it opens. */
export function showCamera(file, text) {
  const bars = text === null ? [] : raw('ean13', text, {})[0].sbs;
  const row = Buffer.alloc(WIDTH, 235);
  let x = (WIDTH - 95 * MODULE) / 2;
  for (const [index, width] of bars.entries()) {
    if (index % 2 === 0) row.fill(20, x, x + width * MODULE);
    x += width * MODULE;
  }
  const frame = [Buffer.from('FRAME\n'), ...Array(HEIGHT).fill(row), Buffer.alloc((WIDTH * HEIGHT) / 2, 128)];
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(
    file,
    Buffer.concat([
      Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\n`),
      ...frame,
      ...frame,
    ]),
  );
}
