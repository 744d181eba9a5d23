import type { TextList } from '../store/TextList';
import { CellContent, decodeString } from './CellContent';
import { parseXml } from './parseXml';

/** Appends the workbook's shared strings to `texts`, in the order of their indexes. */
export function readSharedStrings(xml: AsyncIterable<string>, texts: TextList): Promise<void> {
  let content: CellContent | undefined;
  return parseXml(xml, {
    onOpen(name) {
      if (name === 'si') {
        content = new CellContent();
      }
      content?.onOpen(name);
    },
    onText: text => content?.onText(text),
    onClose(name) {
      content?.onClose(name);
      if (name === 'si' && content) {
        texts.add(decodeString(content.text));
        content = undefined;
      }
    },
  });
}
