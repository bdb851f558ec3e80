import {
  type Context,
  drawCluster,
  drawCourses,
  drawWindow,
  fillGradient,
  fillRaisedRect,
  fillRect,
  getRandomNumber,
  SCENE_WIDTH,
} from './canvas';

function drawRoom(context: Context): void {
  const hue = getRandomNumber(30, 70);
  fillGradient(context, [`hsl(${hue} 22% 85%)`, `hsl(${hue} 16% 72%)`], [0, 0, SCENE_WIDTH, 700]);
  fillRaisedRect(context, '#ecebe6', [0, 0, SCENE_WIDTH, 60]);
  drawCourses(context, [0, 700, SCENE_WIDTH, 100], {
    unitSize: [230, 17],
    jointColor: '#3d2c1e',
    getColor: () => `hsl(28 32% ${getRandomNumber(36, 46)}%)`,
  });
  fillRaisedRect(context, '#e9e7e0', [0, 668, SCENE_WIDTH, 32]);
}

export function drawMouldyWall(context: Context): void {
  const center: [number, number] = [getRandomNumber(70, 170), getRandomNumber(110, 220)];
  drawRoom(context);
  drawCluster(context, {
    center,
    spread: [150, 190],
    count: 420,
    maxRadius: 52,
    getColor: () => '#6b5a3205',
  });
  drawCluster(context, {
    center,
    spread: [120, 150],
    count: 7000,
    maxRadius: 2.2,
    getColor: () => `hsl(90 14% 14% / ${getRandomNumber(0.05, 0.55)})`,
  });
  drawWindow(context, [290, 160, 250, 270], ['#cfe3f5', '#f1f5ee']);
  fillRaisedRect(context, '#f1f0ea', [300, 490, 230, 140]);
  for (let x = 310; x < 524; x += 13) {
    fillGradient(context, ['#d9d8d0', '#bebdb4'], [x, 500, 4, 120]);
  }
  fillRect(context, '#a9774b', [292, 615, 6, 85]);
}

export function drawKitchen(context: Context): void {
  const doorColor = `hsl(${getRandomNumber(25, 220)} 16% ${getRandomNumber(55, 82)}%)`;
  const tapX = getRandomNumber(140, 440);
  drawRoom(context);
  drawCourses(context, [0, 300, SCENE_WIDTH, 170], {
    unitSize: [52, 26],
    jointColor: '#a19c8e',
    getColor: () => `hsl(45 14% ${getRandomNumber(86, 92)}%)`,
  });
  fillRect(context, '#35312d', [0, 480, SCENE_WIDTH, 245]);
  for (let x = getRandomNumber(-90, 0); x < SCENE_WIDTH; x += 150) {
    for (const y of [110, 492]) {
      fillRaisedRect(context, doorColor, [x, y, 146, 200]);
      fillGradient(context, ['#0002', '#0001'], [x + 20, y + 26, 106, 150]);
    }
    fillRaisedRect(context, '#c8cbcd', [x + 48, 295, 50, 5]);
    fillRaisedRect(context, '#c8cbcd', [x + 48, 503, 50, 5]);
  }
  fillRaisedRect(context, '#3b3a3a', [0, 462, SCENE_WIDTH, 26]);
  fillGradient(context, ['#dfe2e4', '#8d9296'], [tapX - 90, 460, 190, 11]);
  fillRaisedRect(context, '#aeb3b7', [tapX, 390, 9, 72]);
  fillRaisedRect(context, '#aeb3b7', [tapX, 388, 48, 9]);
}
