import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const IOS_CATALOG = 'ios/Stowvolt/Images.xcassets';
const IOS_SCALES = [1, 2, 3];
const MASTER_PIXELS = 2048;
const LAUNCH_LOGO_POINTS = 120;
const TRANSPARENT = '#00000000';

const square = (pixels, background, channels = 4) =>
  sharp({ create: { width: pixels, height: pixels, channels, background } });

const logo = await sharp('assets/logo.svg').resize(MASTER_PIXELS).toBuffer();

// Android tints these icons and reads only their alpha, so the black tick has
// to become a hole.
const brightParts = await sharp(logo)
  .flatten()
  .threshold(64)
  .toColourspace('b-w')
  .toBuffer();
const silhouette = await square(MASTER_PIXELS, '#FFFFFF', 3)
  .joinChannel(brightParts)
  .png()
  .toBuffer();

const blackDisc = pixels =>
  sharp(
    Buffer.from(
      '<svg viewBox="0 0 48 48"><circle cx="24" cy="24" r="22"/></svg>',
    ),
  ).resize(pixels);
const clearSquare = pixels => square(pixels, TRANSPARENT);

// Sizes are in dp. A launcher may mask all of an adaptive icon's 108 but a
// circle of 66.
const ANDROID_ICONS = [
  {
    type: 'mipmap',
    name: 'ic_launcher',
    mark: logo,
    size: 48,
    markSize: 32,
    ground: blackDisc,
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_foreground',
    mark: logo,
    size: 108,
    markSize: 52,
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_monochrome',
    mark: silhouette,
    size: 108,
    markSize: 52,
  },
  {
    type: 'drawable',
    name: 'ic_notification',
    mark: silhouette,
    size: 24,
    markSize: 24,
  },
  {
    type: 'drawable',
    name: 'launch_logo',
    mark: logo,
    size: LAUNCH_LOGO_POINTS,
    markSize: LAUNCH_LOGO_POINTS,
  },
];

async function centreOn(ground, mark, markPixels) {
  const input = await sharp(mark)
    .resize(markPixels, markPixels, { kernel: 'mitchell' })
    .toBuffer();
  return ground.composite([{ input }]);
}

async function save(image, file) {
  await mkdir(path.dirname(file), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(file);
  console.log(file);
}

for (const {
  type,
  name,
  mark,
  size,
  markSize,
  ground = clearSquare,
} of ANDROID_ICONS) {
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    await save(
      await centreOn(ground(size * scale), mark, markSize * scale),
      `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`,
    );
  }
}

for (const scale of IOS_SCALES) {
  await save(
    sharp(logo).resize(LAUNCH_LOGO_POINTS * scale),
    `${IOS_CATALOG}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
  );
}

// Xcode scales every other size from this one. The App Store refuses an icon
// that has an alpha channel.
const appIcon = await centreOn(square(1024, '#000000'), logo, 768);
await save(
  appIcon.removeAlpha(),
  `${IOS_CATALOG}/AppIcon.appiconset/AppIcon.png`,
);
