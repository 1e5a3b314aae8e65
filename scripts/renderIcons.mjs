// Renders every icon and launch logo from src/assets/logo.svg.
import {mkdir} from 'node:fs/promises';
import {dirname} from 'node:path';
import sharp from 'sharp';

const LOGO_FILE = 'src/assets/logo.svg';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Pawtally/Images.xcassets';
const PLAY_ICON_FILE = 'fastlane/metadata/android/en-US/images/icon.png';

const PAGE_COLOR = '#2B2B2B';
const TRANSPARENT = '#00000000';
const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const IOS_SCALES = [2, 3];
const LAUNCH_LOGO_DP = 128;

const renderLogo = size => sharp(LOGO_FILE).resize(size);

// Scales red, green and blue by 0 and adds 255. Alpha is unchanged.
const renderWhiteLogo = size => renderLogo(size).linear(0, 255);

const createSquare = (size, background) =>
  sharp({create: {width: size, height: size, channels: 4, background}});

const createCircle = (size, color) =>
  sharp(
    Buffer.from(
      `<svg width="${size}" height="${size}"><circle cx="50%" cy="50%" r="46%" fill="${color}"/></svg>`,
    ),
  );

const addLogo = async (background, logoSize) => {
  const input = await renderLogo(logoSize).png().toBuffer();
  return sharp(await background.composite([{input}]).png().toBuffer());
};

const writeImage = async (file, image) => {
  await mkdir(dirname(file), {recursive: true});
  await image.png({compressionLevel: 9}).toFile(file);
};

const writeAndroidImages = async (density, scale) => {
  const mipmapDirectory = `${ANDROID_RESOURCES}/mipmap-${density}`;
  const drawableDirectory = `${ANDROID_RESOURCES}/drawable-${density}`;
  // Android 7 has no adaptive icons.
  await writeImage(
    `${mipmapDirectory}/ic_launcher.png`,
    await addLogo(createCircle(48 * scale, PAGE_COLOR), 36 * scale),
  );
  // A launcher can crop whatever is outside the central 66 dp circle.
  await writeImage(
    `${mipmapDirectory}/ic_launcher_foreground.png`,
    await addLogo(createSquare(108 * scale, TRANSPARENT), 56 * scale),
  );
  await writeImage(
    `${drawableDirectory}/bootsplash_logo.png`,
    await addLogo(
      createSquare(288 * scale, TRANSPARENT),
      LAUNCH_LOGO_DP * scale,
    ),
  );
  await writeImage(
    `${drawableDirectory}/ic_notification.png`,
    renderWhiteLogo(24 * scale),
  );
};

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  await writeAndroidImages(density, scale);
}
for (const scale of IOS_SCALES) {
  await writeImage(
    `${IOS_ASSETS}/BootSplashLogo.imageset/logo@${scale}x.png`,
    renderLogo(LAUNCH_LOGO_DP * scale),
  );
}

const storeIcon = await addLogo(createSquare(1024, PAGE_COLOR), 800);
await writeImage(PLAY_ICON_FILE, storeIcon.clone().resize(512));
// The App Store refuses an icon that has an alpha channel.
await writeImage(
  `${IOS_ASSETS}/AppIcon.appiconset/icon.png`,
  storeIcon.removeAlpha(),
);
