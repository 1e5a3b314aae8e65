const MAX_BYTECODE_BYTES = 4_500_000;
const DEVELOPMENT_PATH_PATTERN = /^(dev|__tests__)\//;

/** `modulePaths` are relative to the repository. */
export const findBundleErrors = ({modulePaths, byteCount}) => {
  const errors = modulePaths
    .filter(modulePath => DEVELOPMENT_PATH_PATTERN.test(modulePath))
    .map(modulePath => `the bundle contains ${modulePath}`);
  if (byteCount >= MAX_BYTECODE_BYTES) {
    errors.push(
      `the bytecode must be under ${MAX_BYTECODE_BYTES} bytes, received ${byteCount}`,
    );
  }
  return errors;
};

/** `config` is the output of `react-native config`. */
export const findLinkErrors = (config, platform) => {
  if (!config.project[platform]) {
    return ['react-native config found no native project'];
  }
  return Object.entries(config.dependencies)
    .filter(([, dependency]) => !dependency.platforms[platform])
    .map(([name]) => `${name} is not autolinked`);
};
