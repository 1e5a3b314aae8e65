import {findBundleErrors, findLinkErrors} from '../../scripts/releaseRules.mjs';

test('a bundle of production modules under 4.5 MB passes', () => {
  const modulePaths = ['index.js', 'src/device.js', 'node_modules/a/dev/b.js'];

  expect(findBundleErrors({modulePaths, byteCount: 4_499_999})).toEqual([]);
});

test.each(['dev/fakes/billing.js', '__tests__/support/buildRecords.js'])(
  'a bundle that contains %s fails',
  modulePath => {
    expect(
      findBundleErrors({
        modulePaths: ['index.js', modulePath],
        byteCount: 1000,
      }),
    ).toEqual([`the bundle contains ${modulePath}`]);
  },
);

test('bytecode of exactly 4.5 MB fails', () => {
  expect(findBundleErrors({modulePaths: [], byteCount: 4_500_000})).toEqual([
    'the bytecode must be under 4500000 bytes, received 4500000',
  ]);
});

test('a native library that links on one platform only fails', () => {
  const dependencies = {
    'react-native-svg': {platforms: {android: {}, ios: {}}},
    'react-native-pdf-lib': {platforms: {android: {}, ios: null}},
  };

  expect(findLinkErrors({project: {ios: {}}, dependencies}, 'ios')).toEqual([
    'react-native-pdf-lib is not autolinked',
  ]);
});

test('a native project that the CLI does not find fails', () => {
  expect(
    findLinkErrors({project: {ios: null}, dependencies: {}}, 'ios'),
  ).toEqual(['react-native config found no native project']);
});
