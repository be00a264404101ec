const WIDTH_PX = 1200;
const HEIGHT_PX = 1600;
const SCENES = [
  { wallHue: 36, floor: [30, 46, 52], rowCount: 0, columnCount: 11, shift: 0 },
  {
    wallHue: 200,
    floor: [205, 10, 76],
    rowCount: 9,
    columnCount: 6,
    shift: 130,
  },
  {
    wallHue: 110,
    floor: [22, 40, 33],
    rowCount: 0,
    columnCount: 14,
    shift: -120,
  },
  { wallHue: 18, floor: [38, 30, 72], rowCount: 6, columnCount: 4, shift: 60 },
];

const toColor = (hue, saturation, lightness) =>
  `hsl(${hue} ${saturation}% ${lightness}%)`;

function fillPolygon(context, points, fill) {
  context.beginPath();
  points.forEach(([x, y]) => context.lineTo(x, y));
  context.fillStyle = fill;
  context.fill();
}

/** Returns a function from room coordinates (x and y in -1..1, depth from 1) to pixels. */
const createProjection = shift => (x, y, depth) => [
  WIDTH_PX / 2 + shift + (x * 1300) / depth,
  HEIGHT_PX * 0.4 + (y * 1050) / depth,
];

function drawFloor(context, project, { floor, rowCount, columnCount }, depth) {
  const [hue, saturation, lightness] = floor;
  const rowDepth = rowCount > 0 ? (depth - 1) / rowCount : 0.9;
  for (let column = 0; column < columnCount; column += 1) {
    const left = -1 + (2 * column) / columnCount;
    const right = left + 2 / columnCount - 0.008;
    const stagger = rowCount > 0 ? 0 : ((column * 7) % 5) * 0.18;
    for (let row = 0; 1 - stagger + row * rowDepth < depth; row += 1) {
      const start = 1 - stagger + row * rowDepth;
      const near = Math.max(start, 0.9);
      const far = Math.min(start + rowDepth - 0.008, depth);
      const shade = ((column * 5 + row * 3) % 7) - 3;
      fillPolygon(
        context,
        [
          project(left, 1, near),
          project(right, 1, near),
          project(right, 1, far),
          project(left, 1, far),
        ],
        toColor(hue, saturation, lightness + shade),
      );
    }
  }
}

function drawRoom(context, scene) {
  const depth = 3;
  const project = createProjection(scene.shift);
  const fillBackWall = (left, top, right, bottom, fill) =>
    fillPolygon(
      context,
      [
        project(left, top, depth),
        project(right, top, depth),
        project(right, bottom, depth),
        project(left, bottom, depth),
      ],
      fill,
    );
  const fillSideWall = (x, top, near, far, fill) =>
    fillPolygon(
      context,
      [
        project(x, top, near),
        project(x, top, far),
        project(x, 1, far),
        project(x, 1, near),
      ],
      fill,
    );

  context.fillStyle = toColor(
    scene.floor[0],
    scene.floor[1],
    scene.floor[2] - 18,
  );
  context.fillRect(0, 0, WIDTH_PX, HEIGHT_PX);
  context.fillStyle = toColor(scene.wallHue, 20, 95);
  context.fillRect(0, 0, WIDTH_PX, HEIGHT_PX * 0.4);
  drawFloor(context, project, scene, depth);
  for (const x of [-1, 1]) {
    fillSideWall(x, -1, 1, depth, toColor(scene.wallHue, 22, 80 + x * 3));
    fillSideWall(x, 0.9, 1, depth, '#F4F2EE');
  }
  fillBackWall(-1, -1, 1, 1, toColor(scene.wallHue, 24, 88));
  fillBackWall(-1, 0.9, 1, 1, '#FFFFFF');
  fillBackWall(-0.55, -0.65, 0.55, 0.35, '#FFFFFF');
  for (const left of [-0.5, 0.02]) {
    fillBackWall(left, -0.6, left + 0.48, 0.3, '#BFE0F7');
    fillBackWall(left, 0.08, left + 0.48, 0.3, '#A9CFA4');
  }
  fillPolygon(
    context,
    [
      project(-0.45, 1, 2.6),
      project(0.6, 1, 2.6),
      project(0.85, 1, 1.6),
      project(-0.2, 1, 1.6),
    ],
    'rgb(255 250 225 / 0.22)',
  );
}

/** Draws an empty room, a different one for each `index`, and returns its JPEG bytes. */
export function renderRoomScene(index) {
  const canvas = document.createElement('canvas');
  canvas.width = WIDTH_PX;
  canvas.height = HEIGHT_PX;
  drawRoom(canvas.getContext('2d'), SCENES[index % SCENES.length]);
  const base64 = canvas.toDataURL('image/jpeg', 0.85).split(',')[1];
  return Uint8Array.from(atob(base64), character => character.charCodeAt(0));
}
