import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

/** Libraries ship their browser code in `.web.*` files. The app has none. */
const EXTENSIONS = ['.web.mjs', '.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

const workletsPlugin: Plugin = {
  name: 'worklets',
  async transform(code, filename) {
    if (filename.includes('node_modules') || !code.includes('react-native-reanimated')) {
      return null;
    }
    const result = await transformAsync(code, {
      filename,
      configFile: false,
      plugins: ['react-native-worklets/plugin'],
      sourceMaps: true,
    });
    return { code: result?.code ?? code, map: result?.map };
  },
};

export default defineConfig(({ mode }) => {
  const define = { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' };
  return {
    root: import.meta.dirname,
    envPrefix: 'AI_PROVIDER_NAME',
    plugins: [react(), workletsPlugin],
    define,
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
      // With the default 'jsnext:main', moment's locales would register on a second copy of moment.
      mainFields: ['browser', 'module'],
      tsconfigPaths: true,
    },
    optimizeDeps: {
      rolldownOptions: { resolve: { extensions: EXTENSIONS }, transform: { define } },
    },
    server: {
      host: '127.0.0.1',
      port: Number(process.env.PORT ?? 5173),
      strictPort: true,
      proxy: {
        '/v1': `http://${process.env.RELAY_HOST ?? '127.0.0.1'}:${process.env.RELAY_PORT ?? 8787}`,
      },
    },
  };
});
