import { createMiddleware } from 'hono/factory';
import { ApiError } from './ApiError';

const MAX_DEPTH = 32;
/** Objects and arrays together. A body of the maximum size holds about 50,000 sale lines. */
const MAX_CONTAINER_COUNT = 100_000;

export function exceedsStructureLimits(json: string): boolean {
  let depth = 0;
  let containerCount = 0;
  let isInString = false;
  for (let index = 0; index < json.length; index++) {
    const character = json[index];
    if (character === '\\') {
      index++;
    } else if (character === '"') {
      isInString = !isInString;
    } else if (!isInString && (character === '[' || character === '{')) {
      if (++depth > MAX_DEPTH || ++containerCount > MAX_CONTAINER_COUNT) {
        return true;
      }
    } else if (!isInString && (character === ']' || character === '}')) {
      depth--;
    }
  }
  return false;
}

/** Runs before JSON.parse, which needs over 100 MB for a 4 MB body of brackets. */
export const limitJsonStructure = createMiddleware(async (context, next) => {
  if (context.req.header('Content-Type')?.toLowerCase().includes('json')) {
    // Hono caches the read, so the route's validator reports a body that could not be read.
    const json = await context.req.text().catch(() => '');
    if (exceedsStructureLimits(json)) {
      const message = `The body exceeds ${MAX_DEPTH} levels of nesting or ${MAX_CONTAINER_COUNT} objects and arrays`;
      throw new ApiError(400, 'malformed_request', message);
    }
  }
  await next();
});
