import type { RouteConfig } from '@hono/zod-openapi';
import { describeJsonResponses, emptyResponseSchema } from './routeParts';

export const mimeTypes = {
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
} as const;

export interface FileDownload {
  name: string;
  mimeType: string;
  content: Uint8Array | ReadableStream<Uint8Array>;
}

export function describeFileResponses(...responseMimeTypes: string[]): RouteConfig['responses'] {
  const content = Object.fromEntries(
    responseMimeTypes.map(mimeType => [mimeType, { schema: { type: 'string', format: 'binary' } } as const]),
  );
  return { ...describeJsonResponses(emptyResponseSchema), 200: { description: 'The file', content } };
}

export function createFileResponse({ name, mimeType, content }: FileDownload): Response {
  return new Response(content, {
    headers: {
      'Content-Type': mimeType,
      'Content-Disposition': `attachment; filename="${name.replace(/[^\w.-]/g, '_')}"`,
      'Cache-Control': 'no-store',
      'X-Content-Type-Options': 'nosniff',
    },
  });
}
