import { parse, type TNode } from 'txml/txml';
import { Refusal } from './limits';

export type XmlElement = TNode;

const HEAD_LENGTH = 4000;

/** Without its prefix, which each exporter chooses for itself. */
function nameOf({ tagName }: Pick<XmlElement, 'tagName'>): string {
  return tagName.slice(tagName.indexOf(':') + 1).toLowerCase();
}

export function xmlRootName(text: string): string | null {
  const head = text.slice(0, HEAD_LENGTH).replace(/<!--[^]*?-->/g, '');
  const tagName = /^\s*</.test(head) ? /<([A-Za-z][\w:.-]*)/.exec(head)?.[1] : undefined;
  return tagName ? nameOf({ tagName }) : null;
}

/** The elements that a path of lower-case names leads to. */
export function elementsAt(parent: Pick<XmlElement, 'children'>, ...path: string[]): XmlElement[] {
  const [name, ...rest] = path;
  const found = parent.children.filter(
    (child): child is XmlElement => typeof child !== 'string' && nameOf(child) === name,
  );
  return rest.length === 0 ? found : found.flatMap((child) => elementsAt(child, ...rest));
}

export function textAt(parent: XmlElement, ...path: string[]): string {
  const children = elementsAt(parent, ...path)[0]?.children ?? [];
  return children
    .filter((child) => typeof child === 'string')
    .join('')
    .trim();
}

export function numberIn(text: string | null | undefined): number | undefined {
  const value = text ? Number(text.replace(',', '.')) : NaN;
  return Number.isFinite(value) ? value : undefined;
}

export function parseXml(text: string, rootName: string): XmlElement {
  // txml accepts a document that stops midway, and never returns from an unclosed script or style element.
  const isClosed = new RegExp(`</([\\w.-]+:)?${rootName}\\s*>`, 'i').test(text.trimEnd().slice(-HEAD_LENGTH));
  const wouldHang = ['script', 'style'].some(
    (tag) => text.lastIndexOf(`<${tag}`) > text.lastIndexOf(`</${tag}>`),
  );
  if (!isClosed || wouldHang) throw new Refusal('This file is cut short: its XML does not end.');
  try {
    const children = parse(text, { selfClosingTags: [], decodeEntities: true });
    const [root] = elementsAt({ children }, rootName);
    if (root) return root;
  } catch (error) {
    if (error instanceof RangeError) throw new Refusal('This file’s XML is nested too deeply.');
  }
  throw new Refusal('This file is damaged: its XML tags do not match.');
}
