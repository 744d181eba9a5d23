import { Parser } from 'htmlparser2';
import { createTooLargeError } from '../spreadsheetErrors';

const MAX_DEPTH = 32;
/** The parser buffers a tag, a comment or a CDATA section until its end. It passes text on in pieces. */
const MAX_TOKEN_LENGTH = 1024 * 1024;

export type Attributes = Partial<Record<string, string>>;

/** Element names come without their namespace prefix. */
export interface XmlHandler {
  onOpen: (name: string, attributes: Attributes) => void;
  onText?: (text: string) => void;
  onClose?: (name: string) => void;
}

export function removePrefix(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

/** Decodes only XML's predefined entities and character references, and none that a DTD declares. */
export async function parseXml(chunks: AsyncIterable<string>, handler: XmlHandler): Promise<void> {
  let depth = 0;
  let bufferedLength = 0;
  const parser = new Parser(
    {
      onopentag(name, attributes) {
        bufferedLength = 0;
        if (++depth > MAX_DEPTH) {
          throw new Error(`Elements are nested more than ${MAX_DEPTH} deep`);
        }
        handler.onOpen(removePrefix(name), attributes);
      },
      ontext(text) {
        bufferedLength = 0;
        handler.onText?.(text);
      },
      onclosetag(name) {
        depth--;
        handler.onClose?.(removePrefix(name));
      },
    },
    { xmlMode: true },
  );
  for await (const chunk of chunks) {
    bufferedLength += chunk.length;
    parser.write(chunk);
    if (bufferedLength > MAX_TOKEN_LENGTH) {
      throw createTooLargeError(`An XML tag or comment has more than ${MAX_TOKEN_LENGTH} characters`);
    }
  }
  if (depth > 0) {
    throw new Error('The XML ends inside an element');
  }
}
