import type { DevDependencies } from '../dev/createDevDependencies';
import { signAccessToken, verifyAccessToken } from '../src/features/auth/accessToken';
import type { SignIn } from '../src/features/auth/schemas';
import type { Shop, ShopInput } from '../src/features/shops/schemas';
import type { App } from '../src/http/createHttpApp';
import { ApiClient, getSuccessBody } from './ApiClient';

type Server = DevDependencies & { app: App };

export interface TestUser extends SignIn {
  /** Renews its access token, so a test can advance the clock freely. */
  client: ApiClient;
}

export interface TestShop extends TestUser {
  shop: Shop;
}

export const shopInput: ShopInput = { name: 'Tạp hóa Lan', ownerName: 'Lan', province: '79', address: '12 Lê Lợi' };

let phoneCount = 0;

/** Returns an unused number in E.164 form. */
export function createPhone(): string {
  return `+84${912_000_000 + ++phoneCount}`;
}

export async function requestSignInCode(server: Server, phone: string): Promise<string> {
  getSuccessBody(await new ApiClient(server.app).post('/auth/request-code', { phone }));
  return server.smsSender.findLastCode(phone) ?? '';
}

/** Pass the phone of an existing user to sign in a second device. */
export async function signInUser(server: Server, phone = createPhone()): Promise<TestUser> {
  const code = await requestSignInCode(server, phone);
  const signIn = getSuccessBody(await new ApiClient(server.app).post<SignIn>('/auth/verify', { phone, code }));
  const sessionId = (await verifyAccessToken(server, signIn.accessToken)) ?? '';
  return { ...signIn, client: new ApiClient(server.app, { getToken: () => signAccessToken(server, sessionId) }) };
}

/** Signs in a new owner and completes Shop setup. */
export async function createTestShop(server: Server, overrides: Partial<ShopInput> = {}): Promise<TestShop> {
  const user = await signInUser(server);
  return { ...user, shop: getSuccessBody(await user.client.post<Shop>('/shop', { ...shopInput, ...overrides })) };
}
