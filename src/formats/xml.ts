import { parse, type ParseOptions, type TNode } from 'txml/txml';
import type { Job } from './job';
import { Refusal } from './limits';

export type XmlElement = TNode;

/** A recording, whose track points were read on the way and are not kept as elements. */
export interface XmlRecording<Point> {
  root: XmlElement;
  /** The points that are children of this element. */
  pointsIn(parent: XmlElement): Point[];
}

const HEAD_LENGTH = 4000;
const POINTS_PER_STEP = 100;
const DAMAGED = 'This file is damaged: its XML tags do not match.';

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

/** txml accepts a document that stops midway, and never returns from an unclosed script or style element. */
function checkEnd(text: string, rootName: string): void {
  const isClosed = new RegExp(`</([\\w.-]+:)?${rootName}\\s*>`, 'i').test(text.trimEnd().slice(-HEAD_LENGTH));
  const wouldHang = ['script', 'style'].some(
    (tag) => text.lastIndexOf(`<${tag}`) > text.lastIndexOf(`</${tag}>`),
  );
  if (!isClosed || wouldHang) throw new Refusal('This file is cut short: its XML does not end.');
}

function parseOrRefuse(text: string, options?: ParseOptions): unknown {
  try {
    return parse(text, { selfClosingTags: [], decodeEntities: true, ...options });
  } catch (error) {
    throw new Refusal(error instanceof RangeError ? 'This file’s XML is nested too deeply.' : DAMAGED);
  }
}

/**
 * Nearly all of a recording is track points. They are parsed one at a time, so that the screen keeps moving,
 * and each run of them leaves one `<points>` element in the small document that remains.
 */
export async function parseRecording<Point>(
  text: string,
  names: { root: string; point: string },
  readPoint: (element: XmlElement) => Point,
  job: Job,
): Promise<XmlRecording<Point>> {
  checkEnd(text, names.root);
  const nextPoint = new RegExp(`<([\\w.-]{1,40}:)?${names.point}[\\s/>]`, 'gi');
  const runs: Point[][] = [];
  let rest = '';
  let end = 0;
  for (let count = 0, found = nextPoint.exec(text); found; count++, found = nextPoint.exec(text)) {
    if (count % POINTS_PER_STEP === 0) await job.step(end / text.length);
    const between = text.slice(end, found.index);
    if (between.trim() !== '') rest += `${between}<points run="${runs.push([]) - 1}"/>`;
    const element = parseOrRefuse(text, { pos: found.index, parseNode: true, setPos: true });
    end = (element as { pos: number }).pos;
    if (end <= found.index) throw new Refusal(DAMAGED);
    nextPoint.lastIndex = end;
    runs.at(-1)?.push(readPoint(element as XmlElement));
  }
  rest += text.slice(end);
  checkEnd(rest, names.root);
  const [root] = elementsAt({ children: parseOrRefuse(rest) as XmlElement[] }, names.root);
  if (!root) throw new Refusal(DAMAGED);
  return {
    root,
    pointsIn: (parent) =>
      elementsAt(parent, 'points').flatMap(({ attributes }) => runs[Number(attributes.run)] ?? []),
  };
}
