import { loadConfig, mergeConfig, runServer } from 'metro';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { parseArgs } from 'node:util';
import { DEMO_PHONE } from '../testLogin';
import { renderPage } from './renderPage';

const { values: options } = parseArgs({ options: { release: { type: 'boolean', default: false } } });
const port = Number(process.env.PREVIEW_PORT ?? 8081);
const apiUrl = `http://127.0.0.1:${process.env.PORT ?? 3000}`;
const bundlePath = `/dev/preview/index.bundle?platform=web&dev=${!options.release}&minify=false`;

function servePage(request: IncomingMessage, response: ServerResponse, next: () => void): void {
  if (request.url?.split('?')[0] !== '/') {
    next();
    return;
  }
  response.setHeader('Content-Type', 'text/html; charset=utf-8');
  response.end(renderPage({ apiUrl, bundlePath }));
}

/** Serves the phone's screens in a browser. The only substitution is react-native-web for react-native. */
async function servePreview(): Promise<void> {
  const config = mergeConfig(await loadConfig(), {
    reporter: { update: event => event.type === 'bundling_error' && console.error(event.error.message) },
    server: { port },
    resolver: {
      platforms: ['web'],
      resolverMainFields: ['browser', 'module', 'main'],
      unstable_conditionNames: [],
      unstable_conditionsByPlatform: { web: ['browser'] },
      resolveRequest: (context, moduleName, platform) =>
        context.resolveRequest(
          { ...context, preferNativePlatform: false },
          moduleName === 'react-native' ? 'react-native-web' : moduleName,
          platform,
        ),
    },
    transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
    // The preview reports no crashes, so it does without Sentry's serializer.
    serializer: { customSerializer: null, getModulesRunBeforeMainModule: () => [] },
  });
  await runServer(config, { host: '127.0.0.1', watch: !options.release, unstable_extraMiddleware: [servePage] });

  console.log('Building the preview; the first build takes about a minute.');
  await fetch(`http://127.0.0.1:${port}${bundlePath}`);
  console.log(`Preview: http://127.0.0.1:${port}  Test login: ${DEMO_PHONE} (the dev panel shows its SMS code)`);
}

void servePreview();
