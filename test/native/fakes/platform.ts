export const PLATFORMS = ['ios', 'android'] as const;

export type OS = (typeof PLATFORMS)[number];

/**
 * Empties the module registry, and gives it React Native's own files for one
 * platform. The Jest preset alone is always iOS, with an inert AppState.
 */
export function loadReactNative(os: OS): typeof import('react-native') {
  jest.resetModules();
  for (const name of ['Platform', 'BackHandler']) {
    const file = `react-native/Libraries/Utilities/${name}`;
    jest.doMock(file, () => jest.requireActual(`${file}.${os}`));
  }
  jest.dontMock('react-native/Libraries/AppState/AppState');
  return require('react-native');
}
