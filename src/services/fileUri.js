const FILE_SCHEME = 'file://';

// A file name can hold a cat's name, and so spaces, "#" or "%".
export const convertPathToUri = path =>
  FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');

export const convertUriToPath = uri =>
  decodeURIComponent(uri.slice(FILE_SCHEME.length));
