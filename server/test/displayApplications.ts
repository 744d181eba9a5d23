import sharp, { type Sharp } from 'sharp';
import type { DisplayApplication } from '../src/features/displayPartner/schemas';
import { getSuccessBody, type ApiClient, type ApiResponse } from './ApiClient';

interface ApplicationFields {
  id?: string;
  photo?: Buffer;
}

export function createImage(width = 40, height = 30): Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

export async function sendApplication(
  client: ApiClient,
  { id, photo }: ApplicationFields = {},
): Promise<ApiResponse<DisplayApplication>> {
  const photoBase64 = (photo ?? (await createImage().jpeg().toBuffer())).toString('base64');
  return client.post('/display-applications', { id, placement: 'Cạnh cửa ra vào', photoBase64 });
}

export async function createTestApplication(
  client: ApiClient,
  fields?: ApplicationFields,
): Promise<DisplayApplication> {
  return getSuccessBody(await sendApplication(client, fields));
}
