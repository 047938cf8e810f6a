import { foldText } from './fold-text';

/** Times, labels, sender names and quotes are not what the sender wrote. */
const SEARCHABLE_SELECTOR = '.text, .poll li > span, .tile b, .placeholder small';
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
  return foldText(listSearchableBlocks(message).map(joinNodeText).join('\n'));
}

/** Returns `[start, end]` offsets in `text`. Folding changes lengths, so each folded unit remembers its origin. */
function findRanges(text: string, foldedQuery: string): [number, number][] {
  const origins: number[] = [];
  let foldedText = '';
  let offset = 0;
  for (const character of text) {
    foldedText += foldText(character);
    while (origins.length < foldedText.length) origins.push(offset);
    offset += character.length;
  }
  const ranges: [number, number][] = [];
  for (let index = foldedText.indexOf(foldedQuery); index >= 0;) {
    let end = index + foldedQuery.length;
    while (end < origins.length && origins[end] === origins[end - 1]) end += 1;
    ranges.push([origins[index] ?? 0, origins[end] ?? text.length]);
    index = foldedText.indexOf(foldedQuery, end);
  }
  return ranges;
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
    const ranges = findRanges(joinNodeText(nodes), foldedQuery).reverse();
    let nodeStart = 0;
    for (const node of nodes) {
      const nodeEnd = nodeStart + node.length;
      for (const [start, end] of ranges.filter(([start, end]) => start < nodeEnd && end > nodeStart)) {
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
