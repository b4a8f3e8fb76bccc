import path from 'node:path';
import {limits} from '@foyer/contract';
import react from '@vitejs/plugin-react';
import type {Express} from 'express';
import type {Connect, InlineConfig, ProxyOptions} from 'vite';

type Options = {apiUrl: string; port: number; panelApi: Express};

// Each phone calls /api/<its id>/…, so that its network can fail on its own.
const API_PREFIX = /^\/api\/(\w+)/;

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

/** Applies the network mode that the phone stand-in records in a cookie. */
const simulateNetwork: Connect.NextHandleFunction = (
  request,
  response,
  next,
) => {
  const phoneId = request.url?.match(API_PREFIX)?.[1];
  const mode =
    phoneId && request.headers.cookie?.match(`network-${phoneId}=(\\w+)`)?.[1];
  if (mode === 'offline') {
    response.destroy();
  } else if (mode === 'portal') {
    response
      .writeHead(401, {'content-type': 'text/html'})
      .end('<h1>Sign in to the venue Wi-Fi</h1>');
  } else if (mode === 'hanging') {
    setTimeout(() => response.destroy(), limits.requestTimeoutMs).unref();
  } else {
    next();
  }
};

export function createViteConfig({
  apiUrl,
  port,
  panelApi,
}: Options): InlineConfig {
  const apiProxy: ProxyOptions = {
    target: apiUrl,
    ws: true,
    rewrite: url => url.replace(API_PREFIX, ''),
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
    middlewares.use('/panel-api', panelApi).use(simulateNetwork);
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
