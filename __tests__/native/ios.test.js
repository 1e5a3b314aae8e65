import {existsSync} from 'node:fs';
import {dirname, relative} from 'node:path';
import {XcodeProject} from '@bacons/xcode';
import {parse as parsePlist} from 'plist';
import {theme} from '../../src/styles/theme';
import {listFiles, readText, readXml, resolvePath} from './projectFiles';

const APP_DIRECTORY = 'ios/Pawtally';
const ASSET_CATALOG = `${APP_DIRECTORY}/Images.xcassets`;

const project = XcodeProject.open(
  resolvePath('ios/Pawtally.xcodeproj/project.pbxproj'),
);
const [target] = project.rootObject.props.targets;
const buildPhases = target.props.buildPhases.map(phase => phase.props);
const infoPlist = parsePlist(readText(`${APP_DIRECTORY}/Info.plist`));
const privacyManifest = parsePlist(
  readText(`${APP_DIRECTORY}/PrivacyInfo.xcprivacy`),
);

const listPhaseFiles = isa =>
  buildPhases
    .find(phase => phase.isa === isa)
    .files.map(file =>
      relative(resolvePath('.'), file.props.fileRef.getRealPath()),
    )
    .sort();

test('the Sources phase has exactly the native source files', () => {
  expect(listPhaseFiles('PBXSourcesBuildPhase')).toEqual(
    listFiles(APP_DIRECTORY, /\.(swift|m|mm)$/),
  );
});

test('the Resources phase has exactly the resources and fonts', () => {
  expect(listPhaseFiles('PBXResourcesBuildPhase')).toEqual([
    ...listFiles(APP_DIRECTORY, /\.(storyboard|xcassets|xcprivacy)$/),
    ...listFiles('src/assets/fonts', /\.(ttf|txt)$/),
  ]);
});

test("Info.plist registers the theme's fonts", () => {
  expect(infoPlist.UIAppFonts).toEqual(
    Object.values(theme.fonts).map(font => `${font}.ttf`),
  );
});

test('only the camera and the photo library have purpose strings', () => {
  const purposeStrings = Object.entries(infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );

  expect(purposeStrings).toEqual([
    ['NSCameraUsageDescription', expect.stringContaining('camera')],
    ['NSPhotoLibraryUsageDescription', expect.stringContaining('photos')],
  ]);
});

test('background fetch is the only background mode', () => {
  expect(infoPlist).toMatchObject({
    UIBackgroundModes: ['fetch'],
    BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
  });
});

test('the appearance is dark', () => {
  expect(infoPlist.UIUserInterfaceStyle).toBe('Dark');
});

test("the scene manifest names the app's scene delegate", () => {
  const {UISceneConfigurations} = infoPlist.UIApplicationSceneManifest;
  const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const className = scene.UISceneDelegateClassName.split('.').at(-1);

  expect(readText(`${APP_DIRECTORY}/${className}.swift`)).toContain(
    `class ${className}: UIResponder, UIWindowSceneDelegate`,
  );
});

test('App Transport Security allows no arbitrary loads', () => {
  expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('a release build checks API_URL and disallows local HTTP', () => {
  const {shellScript} = buildPhases.find(
    phase => phase.name === 'Require HTTPS in Release',
  );

  expect(shellScript).toContain('scripts/checkApiUrl.mjs');
  expect(shellScript).toContain('NSAllowsLocalNetworking -bool NO');
});

test('a build emits a source map, as check:release assumes', () => {
  expect(readText('ios/.xcode.env')).toMatch(/^export SOURCEMAP_FILE=/m);
});

test("the launch screen's image and color are in the asset catalog", () => {
  const {resources} = readXml(
    `${APP_DIRECTORY}/${infoPlist.UILaunchStoryboardName}.storyboard`,
  ).document;

  expect(listFiles(ASSET_CATALOG, /\.(imageset|colorset)$/)).toEqual([
    `${ASSET_CATALOG}/${resources.image.name}.imageset`,
    `${ASSET_CATALOG}/${resources.namedColor.name}.colorset`,
  ]);
});

test('the asset catalog lists exactly the images on disk', () => {
  const listedImages = listFiles(ASSET_CATALOG, /Contents\.json$/).flatMap(
    file => {
      const {images = []} = JSON.parse(readText(file));
      return images
        .filter(image => image.filename)
        .map(image => `${dirname(file)}/${image.filename}`);
    },
  );

  expect(listedImages).toEqual(listFiles(ASSET_CATALOG, /\.png$/));
});

test('the privacy manifest declares no tracking', () => {
  expect(privacyManifest.NSPrivacyTracking).toBe(false);
});

test('the privacy manifest declares the data that the server stores', () => {
  const dataTypes = privacyManifest.NSPrivacyCollectedDataTypes.map(
    entry => entry.NSPrivacyCollectedDataType,
  );

  expect(dataTypes).toEqual([
    'NSPrivacyCollectedDataTypeEmailAddress',
    'NSPrivacyCollectedDataTypeUserID',
    'NSPrivacyCollectedDataTypePurchaseHistory',
    'NSPrivacyCollectedDataTypePhotosorVideos',
    'NSPrivacyCollectedDataTypeOtherUserContent',
  ]);
});

test("the scheme's StoreKit configuration resolves from the workspace", () => {
  const {Scheme} = readXml(
    'ios/Pawtally.xcodeproj/xcshareddata/xcschemes/Pawtally.xcscheme',
  );
  const {identifier} = Scheme.LaunchAction.StoreKitConfigurationFileReference;

  expect(
    existsSync(resolvePath(`ios/Pawtally.xcworkspace/${identifier}`)),
  ).toBe(true);
});
