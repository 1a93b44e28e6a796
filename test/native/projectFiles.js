import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import plist from 'plist';
import xcode from 'xcode';

const BUILD_OUTPUT = /^(\.|build$|Pods$|xcuserdata$)/;

export const fromRoot = (...parts) =>
  path.resolve(__dirname, '../..', ...parts);
export const exists = file => existsSync(fromRoot(file));
export const readText = file => readFileSync(fromRoot(file), 'utf8');
export const readPlist = file => plist.parse(readText(file));

export function listFiles(folder) {
  return readdirSync(fromRoot(folder), { withFileTypes: true })
    .filter(entry => !BUILD_OUTPUT.test(entry.name))
    .flatMap(entry => {
      const file = `${folder}/${entry.name}`;
      return entry.isDirectory() ? listFiles(file) : file;
    });
}

export function readXml(file) {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  return parser.parseFromString(readText(file), 'text/xml');
}

/** Gives each element of that tag as an object of its attributes and `text`. */
export function findElements(document, tag) {
  return Array.from(document.getElementsByTagName(tag), element => ({
    ...Object.fromEntries(
      Array.from(element.attributes, ({ name, value }) => [name, value]),
    ),
    text: element.textContent,
  }));
}

/** Gives the Xcode project's objects by id. */
export function readXcodeObjects() {
  const file = fromRoot('ios/Stowvolt.xcodeproj/project.pbxproj');
  const sections = xcode.project(file).parseSync().hash.project.objects;
  return Object.fromEntries(
    Object.values(sections)
      .flatMap(Object.entries)
      .filter(([id]) => !id.endsWith('_comment')),
  );
}

export function readXcodeSettings(configuration) {
  return Object.values(readXcodeObjects()).find(
    ({ name, buildSettings }) =>
      name === configuration && buildSettings.PRODUCT_NAME,
  ).buildSettings;
}
