import { Hono } from 'hono';
import { compress } from 'hono/compress';

import { LOGO_SVG } from './pages/elements';
import { PORTAL_STYLESHEET } from './pages/portalStylesheet';

const CACHE_CONTROL = 'public, max-age=604800';
const FONT_HEADERS = { 'Content-Type': 'font/ttf', 'Cache-Control': CACHE_CONTROL };

/** The bundler embeds each font; `require` defers decoding it until it is requested. */
export function createAssetRoutes(): Hono {
  return new Hono()
    .use(compress())
    .get('/inter-400.ttf', (context) =>
      context.body(require('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'), 200, FONT_HEADERS),
    )
    .get('/inter-700.ttf', (context) =>
      context.body(require('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'), 200, FONT_HEADERS),
    )
    .get('/logo.svg', (context) =>
      context.body(LOGO_SVG, 200, { 'Content-Type': 'image/svg+xml', 'Cache-Control': CACHE_CONTROL }),
    )
    .get('/portal.css', (context) =>
      context.body(PORTAL_STYLESHEET, 200, { 'Content-Type': 'text/css', 'Cache-Control': 'public, max-age=300' }),
    );
}
