import {execFileSync} from 'node:child_process';

/**
 * Returns each page of a PDF as `{width, height, lines}`, in points and from top
 * to bottom. unpdf is ESM-only and does not load in Jest, hence the subprocess.
 */
export const readPdfText = base64 =>
  JSON.parse(
    execFileSync(process.execPath, ['__tests__/support/readPdfTextCli.mjs'], {
      input: Buffer.from(base64, 'base64'),
      encoding: 'utf8',
    }),
  );
