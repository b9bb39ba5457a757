import sharp from 'sharp';

import { createBody, type Body } from './body';
import { createLayer, drawClipped, drawLayer, fadeLayer, type Layer } from './canvas';
import { drawFin, isPairedFin } from './drawFin';
import { drawEye, drawHeadBones, drawHeadSpines, drawMouth } from './drawHead';
import { drawSkin } from './drawSkin';
import { encodePng } from './encodePng';
import type { Fish } from './fish';

/** Three pixels for each point of the picture on a 390-point screen. */
const IMAGE_WIDTH = 960;
const FADE_LENGTH = 42;
const CLOSE_UP = { headEnd: 250, tailStart: 790, gap: 20 };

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
  fadeLayer(layer, { x: body.length - FADE_LENGTH, y: 0 }, { x: body.length, y: 0 });
  drawLayer(target, layer);
}

/** Sets the head and the tail side by side, without the body between them. */
function createCloseUp(wholeFish: Layer): Layer {
  const [closeUp, tail] = [createLayer(), createLayer()];
  drawLayer(closeUp, wholeFish);
  fadeLayer(closeUp, { x: CLOSE_UP.headEnd - FADE_LENGTH, y: 0 }, { x: CLOSE_UP.headEnd, y: 0 });
  drawLayer(tail, wholeFish);
  fadeLayer(tail, { x: CLOSE_UP.tailStart + FADE_LENGTH, y: 0 }, { x: CLOSE_UP.tailStart, y: 0 });
  closeUp.translate(CLOSE_UP.headEnd + CLOSE_UP.gap - CLOSE_UP.tailStart, 0);
  drawLayer(closeUp, tail);
  return closeUp;
}

/** Resolves to a PNG with a transparent background, cropped to the fish. */
export function renderFish(fish: Fish): Promise<Buffer> {
  const { fins } = fish.anatomy;
  const body = createBody(fish.anatomy);
  const layer = createLayer();
  for (const fin of fins.filter((fin) => !isPairedFin(fin))) drawFin(layer, body, fin, fish);
  drawBody(layer, body, fish);
  for (const fin of fins.filter(isPairedFin)) drawFin(layer, body, fin, fish);

  const { canvas } = fish.isCloseUp ? createCloseUp(layer) : layer;

  return encodePng(
    sharp(canvas.toBuffer('image/png'))
      .trim()
      .resize({ width: IMAGE_WIDTH, kernel: 'mitchell' })
      .flop(fish.facesRight ?? false),
  );
}
