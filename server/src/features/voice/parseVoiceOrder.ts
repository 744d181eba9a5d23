import type { Dependencies } from '../../dependencies';
import { getShopCatalog } from './getShopCatalog';
import { parseTranscript } from './parser/parseTranscript';
import type { VoiceOrder } from './schemas';

export async function parseVoiceOrder(
  { database }: Dependencies,
  shopId: string,
  transcript: string,
): Promise<VoiceOrder> {
  return { lines: await parseTranscript(transcript, await getShopCatalog(database, shopId)) };
}
