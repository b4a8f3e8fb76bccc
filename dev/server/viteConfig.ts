import path from 'node:path';

import react from '@vitejs/plugin-react';
import type {Express} from 'express';
import type {Connect, InlineConfig, ProxyOptions} from 'vite';

type Options = {apiUrl: string; port: number; panelApi: Express};

// The React Native libraries ship their own browser files, and JSX in .js files.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
const moduleTypes = {'.js': 'jsx'} as const;

export const browserBuildConfig: InlineConfig = {
  configFile: false,
  root: path.join(__dirname, '../browser'),
  logLevel: 'warn',
  appType: 'mpa',
  plugins: [react()],
  define: {global: 'globalThis', __DEV__: 'false'},
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions,
  },
  optimizeDeps: {rolldownOptions: {moduleTypes, resolve: {extensions}}},
  build: {
    outDir: path.join(__dirname, '../../build/browser'),
    emptyOutDir: true,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      moduleTypes,
      input: ['index.html', 'app.html'].map(page =>
        path.join(__dirname, '../browser', page),
      ),
    },
  },
};

export function createViteConfig({
  apiUrl,
  port,
  panelApi,
}: Options): InlineConfig {
  const apiProxy: ProxyOptions = {
    target: apiUrl,
    ws: true,
    rewrite: url => url.replace('/api', ''),
    // A browser cannot set headers on a socket, so the stand-in sends its token as the subprotocol.
    configure: proxy =>
      proxy.on('proxyReqWs', (upstream, request) =>
        upstream.setHeader(
          'authorization',
          `Bearer ${request.headers['sec-websocket-protocol']}`,
        ),
      ),
  };
  const serverOptions = {host: '127.0.0.1', port, proxy: {'/api/': apiProxy}};

  function mountMiddleware({middlewares}: {middlewares: Connect.Server}): void {
    middlewares.use('/panel-api', panelApi);
  }

  return {
    ...browserBuildConfig,
    plugins: [
      browserBuildConfig.plugins,
      {
        name: 'foyer-dev',
        configureServer: mountMiddleware,
        configurePreviewServer: mountMiddleware,
      },
    ],
    server: serverOptions,
    preview: serverOptions,
  };
}
