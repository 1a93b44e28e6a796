import { findReleaseFaults } from '../../scripts/releaseChecks';
import { fromRoot } from './projectFiles';

describe.each(['android', 'ios'])('a release for %s', platform => {
  const faultsOf = ({ files = [], ...changes }) =>
    findReleaseFaults({
      root: fromRoot(),
      platform,
      bytes: 3_500_000,
      sources: ['index.js', 'node_modules/react-native/index.js', ...files].map(
        file => fromRoot(file),
      ),
      dependencies: ['dayjs', 'react-native', 'react-native-svg'],
      autolinked: {
        'react-native-svg': { platforms: { android: {}, ios: {} } },
      },
      ...changes,
    });

  it('may reach the size limit but not pass it', () => {
    expect(faultsOf({})).toEqual([]);
    expect(faultsOf({ bytes: 3_500_001 })).toEqual([
      'the bytecode is over 3,500,000 bytes',
    ]);
  });

  it.each([
    'dev/phone.js',
    'test/support/packs.json',
    'node_modules/react-native-web/dist/index.js',
  ])('may not hold %s', file => {
    expect(faultsOf({ files: [file] })).toEqual([`${file} must not ship`]);
  });

  it("may hold a library's own dev or test folder", () => {
    expect(
      faultsOf({
        files: ['node_modules/dayjs/dev/a.js', 'node_modules/dayjs/test/a.js'],
      }),
    ).toEqual([]);
  });

  it('needs a native dependency linked on this very platform', () => {
    const platforms = { android: {}, ios: {}, [platform]: null };

    expect(
      faultsOf({ autolinked: { 'react-native-svg': { platforms } } }),
    ).toEqual(['react-native-svg has native code but is not autolinked']);
  });

  it('needs a native package linked even if only another package imports it', () => {
    const files = ['index.js', 'utils.js'].map(
      file => `node_modules/@notifee/react-native/dist/${file}`,
    );

    expect(faultsOf({ files })).toEqual([
      '@notifee/react-native has native code but is not autolinked',
    ]);
  });
});
