/** Renders every icon and launch image, for the phone and the web, from design/mark.svg. */
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { APP_DIRECTORY } from './paths.constants.ts';

const CANVAS_SIZE = 1024;
const LAUNCH_ICON_POINTS = 120;
const WEB_DIRECTORY = '../web/public';
const IOS_DIRECTORY = 'ios/Boothwalk/Images.xcassets';
const ANDROID_DIRECTORY = 'android/app/src/main/res';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** Both values are fractions of the canvas. Without `cornerRadius` there is no background. */
interface Layout {
  markSize: number;
  cornerRadius?: number;
}

const SQUARE: Layout = { markSize: 0.72, cornerRadius: 0 };
const ROUNDED: Layout = { markSize: 0.72, cornerRadius: 0.225 };
const MASKABLE: Layout = { markSize: 0.6, cornerRadius: 0 };
/** A launcher shows only the middle 72 dp of an adaptive icon's 108 dp. */
const ADAPTIVE_FOREGROUND: Layout = { markSize: 0.47 };

const markSvg = await readFile(
  path.join(APP_DIRECTORY, 'design/mark.svg'),
  'utf8',
);

function composeSvg({ markSize, cornerRadius }: Layout): string {
  const offset = Math.round((CANVAS_SIZE * (1 - markSize)) / 2);
  const background =
    cornerRadius === undefined
      ? ''
      : `<rect width="100%" height="100%" rx="${cornerRadius * CANVAS_SIZE}" fill="#007AFF"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">
${background}
<g transform="translate(${offset} ${offset}) scale(${markSize})">
${markSvg}</g>
</svg>
`;
}

async function writeOutput(
  relativePath: string,
  contents: string | Buffer,
): Promise<void> {
  const filePath = path.join(APP_DIRECTORY, relativePath);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, contents);
}

async function renderPng(
  relativePath: string,
  layout: Layout,
  pixelSize: number,
): Promise<void> {
  const image = sharp(Buffer.from(composeSvg(layout))).resize(pixelSize);
  if (layout.cornerRadius === 0) {
    // The App Store rejects an icon with an alpha channel.
    image.removeAlpha();
  }
  await writeOutput(relativePath, await image.png().toBuffer());
}

await writeOutput(`${WEB_DIRECTORY}/icon.svg`, composeSvg(ROUNDED));
await renderPng(`${WEB_DIRECTORY}/icon-192.png`, ROUNDED, 192);
await renderPng(`${WEB_DIRECTORY}/icon-512.png`, ROUNDED, 512);
await renderPng(`${WEB_DIRECTORY}/icon-maskable-512.png`, MASKABLE, 512);
await renderPng(`${WEB_DIRECTORY}/apple-touch-icon.png`, SQUARE, 180);

await renderPng(`${IOS_DIRECTORY}/AppIcon.appiconset/icon.png`, SQUARE, 1024);
for (const scale of [2, 3]) {
  await renderPng(
    `${IOS_DIRECTORY}/LaunchIcon.imageset/icon@${scale}x.png`,
    ROUNDED,
    LAUNCH_ICON_POINTS * scale,
  );
}

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  const directory = `${ANDROID_DIRECTORY}/mipmap-${density}`;
  await renderPng(`${directory}/ic_launcher.png`, ROUNDED, 48 * scale);
  await renderPng(
    `${directory}/ic_launcher_foreground.png`,
    ADAPTIVE_FOREGROUND,
    108 * scale,
  );
  await renderPng(
    `${ANDROID_DIRECTORY}/drawable-${density}/splash_icon.png`,
    ADAPTIVE_FOREGROUND,
    240 * scale,
  );
}
