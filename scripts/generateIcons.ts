import { readFileSync } from 'node:fs';
import sharp from 'sharp';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ICON_PATH =
  'ios/Breachbell/Images.xcassets/AppIcon.appiconset/AppIcon.png';
const DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LOGO_SIZE = 96;

const logo = readFileSync('assets/logo.svg', 'utf8');
const [definitions, tile, bell, bolt] =
  logo.match(/<defs>.*<\/defs>|<(rect|path) [^>]*>/gs) ?? [];
if (!definitions || !tile || !bell || !bolt) {
  throw new Error('assets/logo.svg must have defs, a rect and two paths');
}

function setFill(element: string, fill: string): string {
  return element.replace(/fill="[^"]*"/, `fill="${fill}"`);
}

/** Android tints some icons by their alpha channel, so the bolt is a hole. */
const subtractBolt = (element: string) =>
  `<mask id="hole">${setFill(tile, 'white')}${setFill(bolt, 'black')}</mask><g mask="url(#hole)">${element}</g>`;

const square = tile.replace(/rx="\d+"/, '');
const circle = tile.replace(/rx="\d+"/, `rx="${LOGO_SIZE / 2}"`);

/** `viewSize` is the side of the centred square to render, in logo units. */
const ANDROID_ICONS = [
  {
    type: 'mipmap',
    name: 'ic_launcher',
    sizeDp: 48,
    viewSize: 104,
    content: tile + bell + bolt,
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_round',
    sizeDp: 48,
    viewSize: 104,
    content: circle + bell + bolt,
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_background',
    sizeDp: 108,
    viewSize: LOGO_SIZE,
    content: square,
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_foreground',
    sizeDp: 108,
    viewSize: 152,
    content: subtractBolt(bell),
  },
  {
    type: 'drawable',
    name: 'ic_notification',
    sizeDp: 24,
    viewSize: 70,
    content: subtractBolt(setFill(bell, 'white')),
  },
];

function renderIcon(content: string, viewSize: number, sizePx: number) {
  const origin = (LOGO_SIZE - viewSize) / 2;
  const viewBox = `${origin} ${origin} ${viewSize} ${viewSize}`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${viewBox}">${definitions}${content}</svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 9 });
}

async function generateIcons(): Promise<void> {
  for (const { type, name, sizeDp, viewSize, content } of ANDROID_ICONS) {
    for (const [density, scale] of Object.entries(DENSITY_SCALES)) {
      await renderIcon(content, viewSize, sizeDp * scale).toFile(
        `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`,
      );
    }
  }
  // The App Store rejects an icon with an alpha channel.
  await renderIcon(square + bell + bolt, LOGO_SIZE, 1024)
    .removeAlpha()
    .toFile(IOS_ICON_PATH);
}

void generateIcons();
