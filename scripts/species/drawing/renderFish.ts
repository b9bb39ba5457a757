import sharp from 'sharp';

import { createBody, type Body } from './body';
import { createLayer, drawClipped, drawLayer, fadeLayer, type Layer } from './canvas';
import { drawFin, isPairedFin } from './drawFin';
import { drawEye, drawHeadBones, drawHeadSpines, drawMouth } from './drawHead';
import { drawSkin } from './drawSkin';
import type { Fish } from './fish';

/** Three pixels for each point of the picture on a 390-point screen. */
const IMAGE_WIDTH = 960;
const TAIL_BLEND_LENGTH = 34;

function drawBody(target: Layer, body: Body, fish: Fish): void {
  const { head } = fish.anatomy;
  const layer = createLayer();
  drawMouth(layer, fish);
  drawClipped(layer, body.outline, () => {
    drawSkin(layer, body, fish);
    drawHeadBones(layer, fish);
  });
  drawHeadSpines(layer, head);
  drawEye(layer, head.eye, fish.iris);
  if (head.secondEye) drawEye(layer, head.secondEye, fish.iris);
  fadeLayer(layer, { x: body.length - TAIL_BLEND_LENGTH, y: 0 }, { x: body.length, y: 0 });
  drawLayer(target, layer);
}

/** Resolves to a PNG with a transparent background, cropped to the fish. */
export function renderFish(fish: Fish): Promise<Buffer> {
  const { fins } = fish.anatomy;
  const body = createBody(fish.anatomy);
  const layer = createLayer();
  for (const fin of fins.filter((fin) => !isPairedFin(fin))) drawFin(layer, body, fin, fish);
  drawBody(layer, body, fish);
  for (const fin of fins.filter(isPairedFin)) drawFin(layer, body, fin, fish);

  return sharp(layer.canvas.toBuffer('image/png'))
    .trim()
    .resize(IMAGE_WIDTH)
    .flop(fish.facesRight ?? false)
    .png({ palette: true, dither: 0.4, effort: 10, compressionLevel: 9 })
    .toBuffer();
}
