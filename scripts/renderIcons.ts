import { writeFileSync } from 'node:fs';

import { createCanvas, Path2D } from '@napi-rs/canvas';

import { LOGO_PATH, LOGO_SIZE, LOGO_STROKE_WIDTH } from '../src/config/logo';
import { colors } from '../src/config/theme';

const IMAGE_SIZE_PX = 1024;
const IMAGES = [
  { fileName: 'icon.png', logoFraction: 0.66, background: colors.background },
  // Android masks an adaptive icon to its central 61%.
  { fileName: 'adaptive-icon.png', logoFraction: 0.46, background: colors.transparent },
  { fileName: 'splash-logo.png', logoFraction: 1, background: colors.transparent },
];

for (const { fileName, logoFraction, background } of IMAGES) {
  const canvas = createCanvas(IMAGE_SIZE_PX, IMAGE_SIZE_PX);
  const context = canvas.getContext('2d');
  context.fillStyle = background;
  context.fillRect(0, 0, IMAGE_SIZE_PX, IMAGE_SIZE_PX);

  const scale = (IMAGE_SIZE_PX * logoFraction) / LOGO_SIZE;
  const marginPx = (IMAGE_SIZE_PX * (1 - logoFraction)) / 2;
  context.setTransform(scale, 0, 0, scale, marginPx, marginPx);
  context.strokeStyle = colors.accent;
  context.lineWidth = LOGO_STROKE_WIDTH;
  context.lineCap = 'round';
  context.stroke(new Path2D(LOGO_PATH));
  writeFileSync(`assets/${fileName}`, canvas.toBuffer('image/png'));
}
