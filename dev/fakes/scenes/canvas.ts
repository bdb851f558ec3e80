export const SCENE_WIDTH = 600;
export const SCENE_HEIGHT = 800;

export type Context = CanvasRenderingContext2D;
export type Rect = [x: number, y: number, width: number, height: number];
type Point = [x: number, y: number];

export function getRandomNumber(min: number, max: number): number {
  return min + Math.random() * (max - min);
}

export function fillRect(context: Context, color: string, rect: Rect): void {
  context.fillStyle = color;
  context.fillRect(...rect);
}

export function fillGradient(context: Context, colors: [string, string], rect: Rect): void {
  const [, y, , height] = rect;
  const gradient = context.createLinearGradient(0, y, 0, y + height);
  colors.forEach((color, index) => gradient.addColorStop(index, color));
  context.fillStyle = gradient;
  context.fillRect(...rect);
}

export function fillRaisedRect(context: Context, color: string, rect: Rect): void {
  context.save();
  context.shadowColor = '#0008';
  context.shadowBlur = 24;
  context.shadowOffsetY = 12;
  fillRect(context, color, rect);
  context.restore();
}

interface Cluster {
  center: Point;
  spread: Point;
  count: number;
  maxRadius: number;
  getColor: () => string;
}

/** Draws circles that thin out from `center`: foliage, cloud, moss or mould. */
export function drawCluster(context: Context, cluster: Cluster): void {
  const { center, spread, count, maxRadius, getColor } = cluster;
  const getOffset = (): number => Math.random() + Math.random() + Math.random() - 1.5;
  for (let index = 0; index < count; index += 1) {
    const x = center[0] + getOffset() * spread[0];
    const y = center[1] + getOffset() * spread[1];
    context.fillStyle = getColor();
    context.beginPath();
    context.arc(x, y, getRandomNumber(maxRadius / 4, maxRadius), 0, 2 * Math.PI);
    context.fill();
  }
}

interface Courses {
  unitSize: Point;
  jointColor: string;
  getColor: () => string;
}

/** Fills `rect` with staggered rows of bricks, tiles or boards. */
export function drawCourses(context: Context, rect: Rect, courses: Courses): void {
  const [left, top, width, height] = rect;
  const [unitWidth, unitHeight] = courses.unitSize;
  context.save();
  context.beginPath();
  context.rect(...rect);
  context.clip();
  fillRect(context, courses.jointColor, rect);
  for (let rowIndex = 0; rowIndex * unitHeight < height; rowIndex += 1) {
    const y = top + rowIndex * unitHeight;
    for (let x = left - ((rowIndex % 2) * unitWidth) / 2; x < left + width; x += unitWidth) {
      fillRect(context, courses.getColor(), [x, y, unitWidth - 1, unitHeight - 1.3]);
    }
  }
  context.restore();
}

export function drawWindow(context: Context, rect: Rect, glassColors: [string, string]): void {
  const [x, y, width, height] = rect;
  const paneWidth = (width - 24) / 2;
  fillRaisedRect(context, '#eeede8', rect);
  fillGradient(context, glassColors, [x + 8, y + 8, paneWidth, height - 16]);
  fillGradient(context, glassColors, [x + 16 + paneWidth, y + 8, paneWidth, height - 16]);
  fillRect(context, '#eeede8', [x + width / 2, y + height * 0.3, width / 2, 7]);
  fillRaisedRect(context, '#dcdad2', [x - 8, y + height, width + 16, 9]);
}
