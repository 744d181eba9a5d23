import { DOMParser, onErrorStopParsing, type Element } from '@xmldom/xmldom';

type XmlChild = string | false | null;

/** XML 1.0 forbids some of these characters, and parsers rewrite the others, which would break the signature. */
const UNSAFE_CHARACTERS = /[\p{Control}\u2028\u2029\ufffe\uffff]/gu;

/** An element that holds text or a number. A null value omits the element. */
function formatField(name: string, value: string | number | null): string {
  if (value === null) {
    return '';
  }
  const text = String(value).replace(UNSAFE_CHARACTERS, ' ');
  return `<${name}>${text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;')}</${name}>`;
}

/** Fields in the order of their keys. */
export function formatFields(fields: Record<string, string | number | null>): string {
  return Object.entries(fields)
    .map(([name, value]) => formatField(name, value))
    .join('');
}

/** An element whose children are already XML. */
export function formatElement(name: string, ...children: XmlChild[]): string {
  return `<${name}>${children.filter(Boolean).join('')}</${name}>`;
}

/** Returns the root element, and throws for malformed XML. */
export function parseXml(xml: string): Element {
  const { documentElement } = new DOMParser({ onError: onErrorStopParsing }).parseFromString(xml, 'text/xml');
  if (!documentElement) {
    throw new Error('xml has no root element');
  }
  return documentElement;
}

export function listElements(parent: Element, name: string): Element[] {
  return [...parent.getElementsByTagName(name)];
}

/** Follows `path` through the first descendant with each name. */
export function findElement(parent: Element, ...path: string[]): Element | undefined {
  return path.reduce<Element | undefined>((element, name) => element && listElements(element, name)[0], parent);
}

export function findText(parent: Element, ...path: string[]): string | undefined {
  return findElement(parent, ...path)?.textContent?.trim();
}
