import { defineConfig } from 'vite';

/** Libraries ship their own web builds beside their phone code. */
const extensions = ['.web', ''].flatMap(platform =>
  ['.mjs', '.js', '.ts', '.tsx', '.json'].map(type => platform + type),
);

export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: String(mode !== 'production'),
    global: 'globalThis',
  };
  const moduleTypes = { '.js': 'jsx' } as const;
  return {
    root: 'dev/web',
    cacheDir: `../../node_modules/.vite/${mode}`,
    define,
    resolve: {
      extensions,
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        resolve: { extensions },
        transform: { define },
      },
    },
    server: { host: '127.0.0.1', warmup: { clientFiles: ['./mount.tsx'] } },
    build: {
      outDir: '../../build/web',
      emptyOutDir: true,
      assetsInlineLimit: 0,
      rolldownOptions: { moduleTypes },
    },
  };
});
