// Runs the steps of a release build that need neither Xcode nor the Android SDK.
import {spawnSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync, statSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, relative} from 'node:path';
import {findBundleErrors, findLinkErrors} from './releaseRules.mjs';

const CLI = 'node_modules/react-native/cli.js';
const CODEGEN =
  'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const HERMESC_HOST = process.platform === 'darwin' ? 'osx' : 'linux64';
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_HOST}-bin/hermesc`;

const runCommand = (file, args) => {
  const {status, stdout, stderr, error} = spawnSync(file, args, {
    encoding: 'utf8',
  });
  if (status !== 0) {
    // Codegen reports its errors on stdout.
    throw (
      error ??
      new Error(`${file} ${args.join(' ')} failed:\n${stdout}${stderr}`)
    );
  }
  return stdout;
};

const buildBundle = (platform, outputDirectory) => {
  const bundleFile = join(outputDirectory, `${platform}.bundle`);
  const sourceMapFile = `${bundleFile}.map`;
  const bytecodeFile = `${bundleFile}.hbc`;
  runCommand('node', [
    CLI,
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Gradle and Xcode do not minify the input of hermesc either.
    '--minify=false',
    `--bundle-output=${bundleFile}`,
    `--sourcemap-output=${sourceMapFile}`,
  ]);
  runCommand(HERMESC, [
    '-O',
    '-w',
    // As in both release builds: it moves debug information out of the bytecode.
    '-output-source-map',
    '-emit-binary',
    `-out=${bytecodeFile}`,
    bundleFile,
  ]);
  const {sources} = JSON.parse(readFileSync(sourceMapFile, 'utf8'));
  return {
    modulePaths: sources.map(source => relative('.', source)),
    byteCount: statSync(bytecodeFile).size,
  };
};

const checkPlatform = (platform, config, outputDirectory) => {
  runCommand('node', [
    CODEGEN,
    '-p',
    '.',
    '-t',
    platform,
    '-o',
    outputDirectory,
  ]);
  const bundle = buildBundle(platform, outputDirectory);
  const megabytes = (bundle.byteCount / 1_000_000).toFixed(2);
  console.log(
    `${platform}: ${megabytes} MB of bytecode from ${bundle.modulePaths.length} modules`,
  );
  for (const error of [
    ...findLinkErrors(config, platform),
    ...findBundleErrors(bundle),
  ]) {
    console.error(`${platform}: ${error}`);
    process.exitCode = 1;
  }
};

const cliConfig = JSON.parse(runCommand('node', [CLI, 'config']));
const temporaryDirectory = mkdtempSync(join(tmpdir(), 'pawtally-release-'));
try {
  checkPlatform('android', cliConfig, temporaryDirectory);
  checkPlatform('ios', cliConfig, temporaryDirectory);
} finally {
  rmSync(temporaryDirectory, {recursive: true});
}
