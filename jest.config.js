module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['**/*.test.ts?(x)'],
  setupFiles: ['./test/unit/librarySetups.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native[^/]*|@react-navigation|@badrap|@shopify|@sayem314|lucide-react-native|react-redux|@reduxjs|immer|nitro-core|standard-navigation)/)',
  ],
};
