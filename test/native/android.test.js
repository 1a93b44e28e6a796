import path from 'node:path';
import {
  exists,
  findElements,
  listFiles,
  readText,
  readXml,
} from './projectFiles';

const MAIN = 'android/app/src/main';
const xmlFiles = listFiles('android/app/src').filter(file =>
  file.endsWith('.xml'),
);
const manifest = readXml(`${MAIN}/AndroidManifest.xml`);

const resources = listFiles(`${MAIN}/res`).flatMap(file => {
  const [type] = path.basename(path.dirname(file)).split('-');
  if (type !== 'values') {
    return `@${type}/${path.parse(file).name}`;
  }
  return ['color', 'string', 'style'].flatMap(tag =>
    findElements(readXml(file), tag).map(({ name }) => `@${tag}/${name}`),
  );
});

const permissionsOf = document =>
  Object.fromEntries(
    findElements(document, 'uses-permission').map(permission => [
      permission['android:name'].replace('android.permission.', ''),
      permission['tools:node'] ?? 'ask',
    ]),
  );

describe('the Android project', () => {
  it.each(xmlFiles)('%s parses and names only resources that exist', file => {
    const missing = findElements(readXml(file), '*')
      .flatMap(Object.values)
      // AppCompat's own resources start with abc_.
      .filter(value => /^@\w+\/(?!abc_)/.test(value))
      .filter(reference => !resources.includes(reference));

    expect(missing).toEqual([]);
  });

  it.each(['application', 'activity'])('has the class of its %s', tag => {
    const name = findElements(manifest, tag)[0]['android:name'].slice(1);
    const source = readText(`${MAIN}/java/com/stowvolt/app/${name}.kt`);
    const references = Array.from(
      source.matchAll(/\bR\.(\w+)\.(\w+)/g),
      ([, type, id]) => `@${type}/${id}`,
    );

    expect(source).toContain(`class ${name} `);
    expect(resources).toEqual(expect.arrayContaining(references));
  });

  it.each([
    'android/build.gradle',
    'android/settings.gradle',
    'android/app/build.gradle',
  ])('%s names only paths that exist', file => {
    const paths = readText(file)
      .match(/\.\.\/[^"']+/g)
      .map(relative => path.join(path.dirname(file), relative));

    expect(paths.filter(named => !exists(named))).toEqual([]);
  });

  it("ships the scheduler's icon and keeps it from the resource shrinker", () => {
    const [, icon] = readText('src/services/schedulerService.js').match(
      /smallIcon: '(\w+)'/,
    );
    const [keepRules] = findElements(
      readXml(`${MAIN}/res/raw/stowvolt_keep.xml`),
      'resources',
    );

    expect(resources).toContain(`@drawable/${icon}`);
    expect(keepRules['tools:keep']).toBe(`@drawable/${icon}`);
  });

  it('drops the permissions that it has no use for, and the network in a release', () => {
    expect(permissionsOf(manifest)).toEqual({
      INTERNET: 'ask',
      VIBRATE: 'ask',
      ACCESS_NOTIFICATION_POLICY: 'remove',
      BROADCAST_CLOSE_SYSTEM_DIALOGS: 'remove',
      FOREGROUND_SERVICE: 'remove',
      SCHEDULE_EXACT_ALARM: 'remove',
    });
    expect(
      permissionsOf(readXml('android/app/src/release/AndroidManifest.xml')),
    ).toEqual({ INTERNET: 'remove' });
  });

  it('is portrait, edge-to-edge and black from the first frame', () => {
    const styles = readXml(`${MAIN}/res/values/styles.xml`);
    const black = name =>
      expect.objectContaining({ name, text: '@android:color/black' });

    expect(findElements(manifest, 'activity')).toMatchObject([
      { 'android:screenOrientation': 'portrait' },
    ]);
    expect(readText('android/gradle.properties')).toMatch(
      /^edgeToEdgeEnabled=true$/m,
    );
    expect(findElements(styles, 'style')[0].parent).toBe(
      'Theme.AppCompat.NoActionBar',
    );
    expect(findElements(styles, 'item')).toEqual(
      expect.arrayContaining([
        black('android:windowBackground'),
        black('android:windowSplashScreenBackground'),
      ]),
    );
  });

  it('never signs a release with the debug key', () => {
    expect(
      readText('android/app/build.gradle').match(/signingConfig\b.*/g),
    ).toEqual(['signingConfig = signingConfigs.findByName("release")']);
  });
});
