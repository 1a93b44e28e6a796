import app from '../../app.json';
import packageJson from '../../package.json';
import {
  exists,
  findElements,
  readPlist,
  readText,
  readXcodeSettings,
  readXml,
} from './projectFiles';

const KOTLIN = 'android/app/src/main/java/com/stowvolt/app';
const GRADLE = 'android/app/build.gradle';
const debugSettings = readXcodeSettings('Debug');
const releaseSettings = readXcodeSettings('Release');

describe('both platforms', () => {
  it('start the component that app.json names', () => {
    expect(readText(`${KOTLIN}/MainActivity.kt`)).toContain(
      `getMainComponentName(): String = "${app.name}"`,
    );
    expect(readText('ios/Stowvolt/SceneDelegate.swift')).toContain(
      `withModuleName: "${app.name}"`,
    );
  });

  it.each(['index.js', 'dev/phone.js'])(
    'find that component registered by %s',
    entry => {
      const source = readText(entry);
      const [, binding] = source.match(/registerComponent\(\s*(\w+)/);

      expect(source).toMatch(
        new RegExp(`import .*\\b${binding}\\b.* from '[./]+app\\.json'`),
      );
    },
  );

  it("show app.json's display name", () => {
    const strings = readXml('android/app/src/main/res/values/strings.xml');

    expect(findElements(strings, 'string')).toContainEqual({
      name: 'app_name',
      text: app.displayName,
    });
    expect(readPlist('ios/Stowvolt/Info.plist').CFBundleDisplayName).toBe(
      app.displayName,
    );
  });

  it('share one application id', () => {
    const [, quotedId] = readText(GRADLE).match(/applicationId (".+")/);

    expect(debugSettings.PRODUCT_BUNDLE_IDENTIFIER).toBe(quotedId);
    expect(releaseSettings.PRODUCT_BUNDLE_IDENTIFIER).toBe(quotedId);
  });

  it("can make a build number of package.json's version", () => {
    expect(packageJson.version).toMatch(/^\d{1,3}\.\d{1,3}\.\d{1,3}$/);
  });

  it('load dev/phone.js in a debug build', () => {
    expect(exists('dev/phone.js')).toBe(true);
    expect(readText(`${KOTLIN}/MainApplication.kt`)).toContain(
      'jsMainModulePath = "dev/phone"',
    );
    expect(readText('ios/Stowvolt/AppDelegate.swift')).toMatch(
      /#if DEBUG\s.*forBundleRoot: "dev\/phone"\)\s+#else/,
    );
    expect(debugSettings.ENTRY_FILE).toBe('dev/phone.js');
  });

  it('load index.js in a release', () => {
    expect(readText(GRADLE)).toContain('entryFile = file("../../index.js")');
    expect(releaseSettings.ENTRY_FILE).toBe('index.js');
  });
});
