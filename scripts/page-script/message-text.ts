import { findMatchRanges, foldText, replaceLineBreaks } from '../../src/core/chat/search-folding';

/** Times, labels, sender names and quotes are not what the sender wrote. */
const SEARCHABLE_SELECTOR = '.text, .poll li > span, .tile b, .file-name, .placeholder small';
const IGNORED_SELECTOR = '.meta, .edited';

function listTextNodes(element: Element): Text[] {
  return [...element.childNodes].flatMap((node) => {
    if (node instanceof Text) return [node];
    return node instanceof Element && !node.matches(IGNORED_SELECTOR) ? listTextNodes(node) : [];
  });
}

function listSearchableBlocks(message: Element): Text[][] {
  return [...message.querySelectorAll(SEARCHABLE_SELECTOR)].map(listTextNodes);
}

const joinNodeText = (nodes: Text[]) => nodes.map(({ data }) => data).join('');

export function getFoldedText(message: Element): string {
  return foldText(listSearchableBlocks(message).map(joinNodeText).map(replaceLineBreaks).join('\n'));
}

function markNode(node: Text, start: number, end: number): void {
  const range = new Range();
  range.setStart(node, start);
  range.setEnd(node, end);
  range.surroundContents(document.createElement('mark'));
}

/** A match can span several nodes. Marking from the end keeps the earlier offsets valid. */
export function markMatches(message: Element, foldedQuery: string): void {
  for (const nodes of listSearchableBlocks(message)) {
    const ranges = findMatchRanges(joinNodeText(nodes), foldedQuery).reverse();
    let nodeStart = 0;
    for (const node of nodes) {
      const nodeEnd = nodeStart + node.length;
      for (const { start, end } of ranges.filter((range) => range.start < nodeEnd && range.end > nodeStart)) {
        markNode(node, Math.max(start, nodeStart) - nodeStart, Math.min(end, nodeEnd) - nodeStart);
      }
      nodeStart = nodeEnd;
    }
  }
}

export function removeMarks(message: Element): void {
  for (const mark of message.querySelectorAll('mark')) mark.replaceWith(...mark.childNodes);
  message.normalize();
}
