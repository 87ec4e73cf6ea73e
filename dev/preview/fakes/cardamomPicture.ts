const PICTURE_WIDTH = 1200;
const PICTURE_HEIGHT = 1600;

const POD_COUNT = 420;
const POD_HALF_LENGTH = 105;
const POD_CURVE_OFFSET = 62;
const RIB_OFFSETS = [-44, -26, -9, 9, 26, 44];
const JPEG_QUALITY = 0.8;

function getRandomNumber(min: number, max: number): number {
  return min + Math.random() * (max - min);
}

/** Returns the SVG path from a pod's stem to its tip that bends by `offset`. */
function getCurvePath(offset: number): string {
  return `M ${-POD_HALF_LENGTH} 0 C -85 ${offset} 50 ${offset} ${POD_HALF_LENGTH} 0`;
}

const podOutline = new Path2D(
  [POD_CURVE_OFFSET, -POD_CURVE_OFFSET].map(getCurvePath).join(' '),
);
const podRibs = new Path2D(RIB_OFFSETS.map(getCurvePath).join(' '));

function drawPod(
  context: CanvasRenderingContext2D,
  hue: number,
  lightness: number,
): void {
  const scale = getRandomNumber(0.85, 1.2);
  context.save();
  context.translate(
    getRandomNumber(0, PICTURE_WIDTH),
    getRandomNumber(0, PICTURE_HEIGHT),
  );
  context.rotate(getRandomNumber(0, 2 * Math.PI));
  context.scale(scale, scale);

  context.lineCap = 'round';
  context.lineWidth = 14;
  context.strokeStyle = 'rgb(10 25 5 / 22%)';
  context.stroke(podOutline);

  const shading = context.createLinearGradient(0, -46, 0, 46);
  shading.addColorStop(0, `hsl(${hue} 48% ${lightness - 4}%)`);
  shading.addColorStop(0.35, `hsl(${hue} 50% ${lightness + 8}%)`);
  shading.addColorStop(1, `hsl(${hue} 52% ${lightness - 12}%)`);
  context.fillStyle = shading;
  context.fill(podOutline);

  context.lineWidth = 2;
  context.stroke(podRibs);
  context.restore();
}

/** Draws a random heap of cardamom pods. The lower pods are darker. */
export function drawCardamom(canvas: HTMLCanvasElement): void {
  canvas.width = PICTURE_WIDTH;
  canvas.height = PICTURE_HEIGHT;
  const context = canvas.getContext('2d', {willReadFrequently: true})!;
  context.fillStyle = '#1c2b12';
  context.fillRect(0, 0, PICTURE_WIDTH, PICTURE_HEIGHT);
  const baseHue = getRandomNumber(74, 100);
  for (let podIndex = 0; podIndex < POD_COUNT; podIndex++) {
    const lightness = 22 + (26 * podIndex) / POD_COUNT;
    drawPod(context, baseHue + getRandomNumber(-8, 8), lightness);
  }
}

/** Returns a new JPEG as a `data:` URI. */
export async function createCardamomPhoto(): Promise<string> {
  const canvas = document.createElement('canvas');
  drawCardamom(canvas);
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
}
