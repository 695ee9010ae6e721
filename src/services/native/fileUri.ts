const SCHEME = 'file://';

export const uriFromPath = (path: string) =>
  SCHEME + path.split('/').map(encodeURIComponent).join('/');

/** react-native-fs drops the scheme by itself, but leaves the escapes in. */
export const pathFromUri = (uri: string) =>
  decodeURIComponent(uri.replace(SCHEME, ''));
