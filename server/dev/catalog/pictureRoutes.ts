import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { createNotFoundError } from '../../src/http/ApiError';
import type { App } from '../../src/http/createHttpApp';

const require = createRequire(import.meta.url);

/** The code points of Fluent Emoji pictures, by the picture keys of the demo data. */
const codePointByPicture = new Map(
  Object.entries({
    battery: '1f50b',
    beer: '1f37a',
    bread: '1f35e',
    can: '1f96b',
    candle: '1f56f-fe0f',
    candy: '1f36c',
    chili: '1f336-fe0f',
    chocolate: '1f36b',
    coffee: '2615',
    cookie: '1f36a',
    egg: '1f95a',
    envelope: '1f9e7',
    fish: '1f41f',
    fruit: '1f34a',
    gift: '1f381',
    icecream: '1f366',
    juice: '1f9c3',
    meat: '1f969',
    milk: '1f95b',
    noodles: '1f35c',
    notebook: '1f4d2',
    nuts: '1f95c',
    oil: '1fad2',
    pen: '1f58a-fe0f',
    rice: '1f35a',
    salt: '1f9c2',
    sauce: '1f376',
    shampoo: '1f9f4',
    snack: '1f37f',
    soap: '1f9fc',
    soda: '1f964',
    sponge: '1f9fd',
    tea: '1f375',
    tissue: '1f9fb',
    toothbrush: '1faa5',
    vegetable: '1f96c',
    water: '1f4a7',
  }),
);

export function createPictureUrl(picture: string): string {
  if (!codePointByPicture.has(picture)) {
    throw new Error(`picture ${picture} has no code point`);
  }
  return `/dev/pictures/${picture}`;
}

export function registerPictureRoutes(app: App): void {
  app.get('/dev/pictures/:picture', async context => {
    const picture = context.req.param('picture');
    const codePoint = codePointByPicture.get(picture);
    if (codePoint === undefined) {
      throw createNotFoundError('Picture', picture);
    }
    const content = await readFile(require.resolve(`@lobehub/fluent-emoji-3d/assets/${codePoint}.webp`));
    return new Response(content, { headers: { 'Content-Type': 'image/webp', 'Cache-Control': 'max-age=86400' } });
  });
}
