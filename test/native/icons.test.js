import sharp from 'sharp';
import { fromRoot, listFiles } from './projectFiles';

const tintedIcons = listFiles('android/app/src/main/res').filter(file =>
  /(notification|monochrome)\.png$/.test(file),
);

describe('icons', () => {
  it('gives the App Store 1024 pixels with no alpha', async () => {
    const icon = sharp(
      fromRoot('ios/Stowvolt/Images.xcassets/AppIcon.appiconset/AppIcon.png'),
    );

    expect(await icon.metadata()).toMatchObject({
      width: 1024,
      height: 1024,
      hasAlpha: false,
    });
  });

  it.each(tintedIcons)('%s carries its shape in its alpha', async file => {
    const alpha = (await sharp(fromRoot(file)).stats()).channels.at(-1);

    expect(alpha.min).toBe(0);
    expect(alpha.max).toBeGreaterThan(240);
    expect(alpha.mean).toBeLessThan(128);
  });
});
