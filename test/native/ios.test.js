import path from 'node:path';
import {
  exists,
  findElements,
  listFiles,
  readPlist,
  readText,
  readXcodeObjects,
  readXml,
} from './projectFiles';

const APP = 'ios/Stowvolt';
const PROJECT = 'ios/Stowvolt.xcodeproj';
const files = listFiles('ios');
const filesLike = pattern => files.filter(file => pattern.test(file));
const info = readPlist(`${APP}/Info.plist`);
const objects = readXcodeObjects();
const objectsOf = kind =>
  Object.values(objects).filter(({ isa }) => isa === kind);
const builtBy = phase =>
  objectsOf(phase)[0].files.map(
    ({ value }) => `ios/${objects[objects[value].fileRef].path}`,
  );

describe('the Xcode project', () => {
  it.each(filesLike(/\.(plist|xcprivacy|storyboard|xcscheme)$/))(
    '%s parses',
    file => {
      expect(() => readXml(file)).not.toThrow();
    },
  );

  it.each([`${PROJECT}/project.pbxproj`, ...filesLike(/\.xcscheme$/)])(
    '%s names only objects that exist',
    file => {
      const ids = readText(file).match(/\b[0-9A-F]{24}\b/g);

      expect(ids.filter(id => !objects[id])).toEqual([]);
    },
  );

  it('names only files that exist', () => {
    const references = objectsOf('PBXFileReference')
      .map(reference => reference.path)
      .filter(file => file.startsWith('Stowvolt/'));
    const scripts = readText(`${PROJECT}/project.pbxproj`).match(
      /(?<=\$SRCROOT\/)[\w.-]+/g,
    );

    expect(
      [...references, ...scripts].filter(file => !exists(`ios/${file}`)),
    ).toEqual([]);
  });

  it('compiles every Swift file', () => {
    expect(builtBy('PBXSourcesBuildPhase').sort()).toEqual(
      filesLike(/\.swift$/).sort(),
    );
  });

  it('copies the images, the launch screen and the privacy manifest', () => {
    expect(builtBy('PBXResourcesBuildPhase').sort()).toEqual([
      `${APP}/Images.xcassets`,
      `${APP}/${info.UILaunchStoryboardName}.storyboard`,
      `${APP}/PrivacyInfo.xcprivacy`,
    ]);
  });

  it.each(filesLike(/set\/Contents\.json$/))(
    '%s lists the images beside it',
    file => {
      const folder = path.dirname(file);
      const listed = JSON.parse(readText(file)).images.map(
        ({ filename }) => `${folder}/${filename}`,
      );

      expect(listFiles(folder).sort()).toEqual([file, ...listed].sort());
    },
  );
});

describe('the iOS app', () => {
  it('has the scene delegate that it names', () => {
    const [scene] =
      info.UIApplicationSceneManifest.UISceneConfigurations
        .UIWindowSceneSessionRoleApplication;
    const [, name] = scene.UISceneDelegateClassName.split('.');

    expect(readText(`${APP}/${name}.swift`)).toContain(
      `class ${name}: UIResponder, UIWindowSceneDelegate`,
    );
  });

  it('registers the icon font', () => {
    const fonts = listFiles(
      'node_modules/@react-native-vector-icons/material-design-icons/fonts',
    );

    expect(info.UIAppFonts).toEqual(fonts.map(file => path.basename(file)));
  });

  it('is portrait on phones, dark, and launches with the logo on black', () => {
    const launchScreen = readXml(`${APP}/LaunchScreen.storyboard`);
    const [{ image }] = findElements(launchScreen, 'imageView');

    expect(info).toMatchObject({
      UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
      UIUserInterfaceStyle: 'Dark',
    });
    expect(findElements(launchScreen, 'color')).toMatchObject([
      { key: 'backgroundColor', red: '0.0', green: '0.0', blue: '0.0' },
    ]);
    expect(files).toContain(
      `${APP}/Images.xcassets/${image}.imageset/Contents.json`,
    );
  });

  it('asks for no private data, collects none and tracks nobody', () => {
    expect(
      Object.keys(info).filter(key => key.endsWith('UsageDescription')),
    ).toEqual([]);
    expect(readPlist(`${APP}/PrivacyInfo.xcprivacy`)).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
    });
  });

  it('compiles out the disk-space calls that its privacy manifest leaves undeclared', () => {
    const [, podSwitch] = readText(
      'node_modules/react-native-file-access/ReactNativeFileAccess.podspec',
    ).match(/defined\?\((\$\w+)\)/);

    expect(readText('ios/Podfile')).toContain(`\n${podSwitch} = true`);
  });
});
