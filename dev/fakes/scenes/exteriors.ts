import {
  type Context,
  drawCluster,
  drawCourses,
  drawWindow,
  fillGradient,
  fillRaisedRect,
  fillRect,
  getRandomNumber,
  type Rect,
  SCENE_HEIGHT,
  SCENE_WIDTH,
} from './canvas';

const GLASS_COLORS: [string, string] = ['#8ea7b8', '#232d36'];

const getLeafColor = (): string =>
  `hsl(${getRandomNumber(75, 115)} 35% ${getRandomNumber(16, 38)}%)`;

function drawBricks(context: Context, rect: Rect, hue: number): void {
  drawCourses(context, rect, {
    unitSize: [24, 9],
    jointColor: '#a89f90',
    getColor: () => `hsl(${hue + getRandomNumber(-4, 4)} 40% ${getRandomNumber(33, 47)}%)`,
  });
}

/** Draws sky, chimney, roof and wall, with the gutter at `eavesY`. */
function drawBuilding(context: Context, ridgeY: number, eavesY: number): void {
  const brickHue = getRandomNumber(8, 32);
  const tileHue = Math.random() < 0.5 ? 15 : 215;
  const roofHeight = eavesY - ridgeY;
  const chimneyX = getRandomNumber(60, 440);

  fillGradient(context, ['#7fa9d4', '#dfe8ee'], [0, 0, SCENE_WIDTH, ridgeY]);
  drawCluster(context, {
    center: [getRandomNumber(0, SCENE_WIDTH), ridgeY / 3],
    spread: [220, 30],
    count: 220,
    maxRadius: 36,
    getColor: () => '#ffffff0c',
  });
  drawCourses(context, [0, ridgeY, SCENE_WIDTH, roofHeight], {
    unitSize: [roofHeight / 9, roofHeight / 14],
    jointColor: '#1f1d1c',
    getColor: () => `hsl(${tileHue} 14% ${getRandomNumber(27, 37)}%)`,
  });
  fillRect(context, '#a65f3c', [chimneyX + 26, ridgeY - 84, 20, 30]);
  drawBricks(context, [chimneyX, ridgeY - 56, 72, 84], brickHue);
  fillRaisedRect(context, '#8b8d8f', [chimneyX - 4, ridgeY + 24, 80, 9]);
  drawBricks(context, [0, eavesY, SCENE_WIDTH, SCENE_HEIGHT - eavesY], brickHue);
  fillGradient(context, ['#0009', '#0000'], [0, eavesY, SCENE_WIDTH, 60]);
  fillRect(context, '#e6e4dc', [0, eavesY, SCENE_WIDTH, 17]);
  fillRaisedRect(context, '#232527', [0, eavesY - 2, SCENE_WIDTH, 9]);
  fillRaisedRect(context, '#232527', [556, eavesY, 10, SCENE_HEIGHT]);
}

export function drawFrontElevation(context: Context): void {
  drawBuilding(context, 120, 250);
  drawWindow(context, [85, 305, 120, 110], GLASS_COLORS);
  drawWindow(context, [310, 305, 190, 110], GLASS_COLORS);
  drawWindow(context, [310, 500, 190, 130], GLASS_COLORS);
  fillRaisedRect(context, '#eeede8', [92, 498, 106, 212]);
  fillRect(context, `hsl(${getRandomNumber(0, 360)} 42% 26%)`, [100, 506, 90, 204]);
  fillGradient(context, GLASS_COLORS, [118, 524, 54, 70]);
  fillRect(context, '#c9c5b8', [128, 622, 34, 8]);
  fillRaisedRect(context, '#77797b', [76, 480, 138, 12]);
  drawCourses(context, [0, 710, SCENE_WIDTH, 90], {
    unitSize: [86, 23],
    jointColor: '#55554c',
    getColor: () => `hsl(40 5% ${getRandomNumber(52, 61)}%)`,
  });
  drawCluster(context, {
    center: [getRandomNumber(360, 520), 700],
    spread: [130, 48],
    count: 4000,
    maxRadius: 5,
    getColor: getLeafColor,
  });
}

export function drawMossyRoof(context: Context): void {
  drawBuilding(context, 220, 590);
  drawWindow(context, [getRandomNumber(60, 280), 660, 230, 170], GLASS_COLORS);
  drawCluster(context, {
    center: [getRandomNumber(120, 480), 500],
    spread: [240, 62],
    count: 700,
    maxRadius: 4,
    getColor: getLeafColor,
  });
  fillRect(context, '#141210', [getRandomNumber(150, 420), 352, 40, 26]);
}
