import type { SourceImage } from '@/core/device/captureAdapters';

import { type Context, getRandomNumber, SCENE_HEIGHT, SCENE_WIDTH } from './canvas';
import { drawFrontElevation, drawMossyRoof } from './exteriors';
import { drawKitchen, drawMouldyWall } from './interiors';

const SCENES = [drawFrontElevation, drawMouldyWall, drawMossyRoof, drawKitchen];

// The output exceeds 1600 px, so that saving it runs the real resize.
const PIXEL_RATIO = 2.5;

function drawVignette(context: Context): void {
  const [x, y] = [SCENE_WIDTH / 2, SCENE_HEIGHT / 2];
  const gradient = context.createRadialGradient(x, y, x * 0.7, x, y, y * 1.4);
  gradient.addColorStop(0, '#0000');
  gradient.addColorStop(1, '#0006');
  context.fillStyle = gradient;
  context.fillRect(0, 0, SCENE_WIDTH, SCENE_HEIGHT);
}

/** Draws a random part of a dwelling, slightly rotated as in a hand-held photo. */
export function renderScene(): SourceImage {
  const canvas = document.createElement('canvas');
  canvas.width = SCENE_WIDTH * PIXEL_RATIO;
  canvas.height = SCENE_HEIGHT * PIXEL_RATIO;
  const context = canvas.getContext('2d');
  if (context === null) {
    throw new Error('canvas.getContext("2d") returned null');
  }

  context.translate(canvas.width / 2, canvas.height / 2);
  context.rotate(getRandomNumber(-0.03, 0.03));
  context.scale(PIXEL_RATIO * 1.05, PIXEL_RATIO * 1.05);
  context.translate(-SCENE_WIDTH / 2, -SCENE_HEIGHT / 2);
  SCENES[Math.floor(Math.random() * SCENES.length)]?.(context);
  drawVignette(context);

  return { uri: canvas.toDataURL('image/jpeg'), width: canvas.width, height: canvas.height };
}
