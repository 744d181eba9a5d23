import { createRoute } from '@hono/zod-openapi';
import type { App } from '../../http/createHttpApp';
import { describeJsonBody, describeJsonResponses } from '../../http/routeParts';
import { shopAccess } from '../auth/authenticate';
import { consumeQuota } from '../auth/consumeQuota';
import { parseVoiceOrder } from './parseVoiceOrder';
import { saveVoiceAlias } from './saveVoiceAlias';
import { voiceAliasSchema, voiceOrderSchema, voiceTranscriptSchema } from './schemas';
import { voiceQuota } from './voiceQuota';

const parseVoiceOrderRoute = createRoute({
  ...shopAccess,
  operationId: 'parseVoiceOrder',
  summary: "Parses a spoken order against the shop's items; stores nothing",
  method: 'post',
  path: '/voice/parse',
  request: { body: describeJsonBody(voiceTranscriptSchema) },
  responses: describeJsonResponses(voiceOrderSchema),
});

const saveVoiceAliasRoute = createRoute({
  ...shopAccess,
  operationId: 'saveVoiceAlias',
  summary: 'Records that a spoken phrase means an item in this shop',
  method: 'put',
  path: '/voice/aliases',
  request: { body: describeJsonBody(voiceAliasSchema) },
  responses: describeJsonResponses(voiceAliasSchema),
});

export function registerVoiceRoutes(app: App): void {
  app.openapi(parseVoiceOrderRoute, async context => {
    const { dependencies, shopId } = context.var;
    await consumeQuota(dependencies, voiceQuota, shopId);
    return context.json(await parseVoiceOrder(dependencies, shopId, context.req.valid('json').transcript), 200);
  });

  app.openapi(saveVoiceAliasRoute, async context => {
    const { dependencies, shopId } = context.var;
    return context.json(await saveVoiceAlias(dependencies, shopId, context.req.valid('json')), 200);
  });
}
