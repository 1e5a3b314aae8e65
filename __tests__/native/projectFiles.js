import {readdirSync, readFileSync} from 'node:fs';
import {resolve} from 'node:path';
import {XMLParser} from 'fast-xml-parser';

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
});

export const resolvePath = path => resolve(__dirname, '../..', path);

export const readText = path => readFileSync(resolvePath(path), 'utf8');

/** Throws if the file is not well-formed XML. */
export const readXml = path => xmlParser.parse(readText(path), true);

/** Paths relative to the repository, sorted. */
export const listFiles = (directory, pattern) =>
  readdirSync(resolvePath(directory), {recursive: true})
    .filter(file => pattern.test(file))
    .map(file => `${directory}/${file}`)
    .sort();

/** The distinct values of the first group of `pattern` in the file, sorted. */
export const listMatches = (path, pattern) =>
  [
    ...new Set(Array.from(readText(path).matchAll(pattern), match => match[1])),
  ].sort();
