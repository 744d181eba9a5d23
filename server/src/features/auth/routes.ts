import { createRoute } from '@hono/zod-openapi';
import type { App } from '../../http/createHttpApp';
import { getClientAddress } from '../../http/getClientAddress';
import { describeJsonBody, describeJsonResponses, emptyResponseSchema } from '../../http/routeParts';
import { userAccess } from './authenticate';
import { requestCode } from './requestCode';
import { codeRequestSchema, codeVerificationSchema, refreshRequestSchema, signInSchema, tokensSchema } from './schemas';
import { deleteSession, refreshSession } from './sessions';
import { verifyCode } from './verifyCode';

const requestCodeRoute = createRoute({
  operationId: 'requestCode',
  summary: 'Sends a one-time sign-in code by SMS',
  method: 'post',
  path: '/auth/request-code',
  request: { body: describeJsonBody(codeRequestSchema) },
  responses: describeJsonResponses(emptyResponseSchema),
});

const verifyCodeRoute = createRoute({
  operationId: 'verifyCode',
  summary: 'Exchanges a one-time code for tokens, creating the user if needed',
  method: 'post',
  path: '/auth/verify',
  request: { body: describeJsonBody(codeVerificationSchema) },
  responses: describeJsonResponses(signInSchema),
});

const refreshTokensRoute = createRoute({
  operationId: 'refreshTokens',
  summary: 'Rotates the refresh token and issues a new access token',
  method: 'post',
  path: '/auth/refresh',
  request: { body: describeJsonBody(refreshRequestSchema) },
  responses: describeJsonResponses(tokensSchema),
});

const signOutRoute = createRoute({
  ...userAccess,
  operationId: 'signOut',
  summary: 'Revokes the tokens of this device',
  method: 'post',
  path: '/auth/sign-out',
  responses: describeJsonResponses(emptyResponseSchema),
});

export function registerAuthRoutes(app: App): void {
  app.openAPIRegistry.registerComponent('securitySchemes', 'ownerToken', { type: 'http', scheme: 'bearer' });

  app.openapi(requestCodeRoute, async context => {
    await requestCode(context.var.dependencies, context.req.valid('json').phone, getClientAddress(context));
    return context.json({}, 200);
  });

  app.openapi(verifyCodeRoute, async context =>
    context.json(await verifyCode(context.var.dependencies, context.req.valid('json')), 200),
  );

  app.openapi(refreshTokensRoute, async context =>
    context.json(await refreshSession(context.var.dependencies, context.req.valid('json').refreshToken), 200),
  );

  app.openapi(signOutRoute, async context => {
    await deleteSession(context.var.dependencies, context.var.sessionId);
    return context.json({}, 200);
  });
}
