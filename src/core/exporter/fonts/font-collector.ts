import type { DocumentMessage, DocumentSender } from '../document/model';
import type { FontSelector } from './font-selector';
import type { FontFace, FontSlice, Typeface } from './model';

const BASE64_BYTES_PER_BYTE = 4 / 3;

/** The selector skips ASCII. This character selects the slice that holds ASCII and the templates' punctuation. */
const LATIN_SAMPLE = '·';

/** Collects the font faces that one HTML document needs. */
export class FontCollector {
  readonly selector: FontSelector;
  /** The typeface of the message text. */
  readonly typeface: Typeface;
  readonly faces = new Set<FontFace>();
  private readonly senders = new Set<DocumentSender>();

  constructor(selector: FontSelector, typeface: Typeface) {
    this.selector = selector;
    this.typeface = typeface;
    this.addText('', typeface);
  }

  /** The size of the collected faces as base64. */
  getEmbeddedBytes(): number {
    return sumEmbeddedBytes([...this.faces]);
  }

  /** Returns what `addMessage(message)` would add to `getEmbeddedBytes()`. */
  getAddedBytes(message: DocumentMessage): number {
    const candidate = new FontCollector(this.selector, this.typeface);
    candidate.addMessage(message);
    return sumEmbeddedBytes([...candidate.faces].filter((face) => !this.faces.has(face)));
  }

  addText(text: string, typeface: Typeface = this.typeface, isItalic = false): void {
    const addSlice = isItalic ? this.addAllFaces : this.addUprightFaces;
    this.selector.forEachSlice(LATIN_SAMPLE, typeface, addSlice);
    this.selector.forEachSlice(text, typeface, addSlice);
  }

  /** Adds all the text that the templates show for `message`. */
  addMessage({ kind, sender, content, quote, attachment, pollOptions }: DocumentMessage): void {
    if (sender && !this.senders.has(sender)) {
      this.senders.add(sender);
      this.addBodyText(sender.name);
    }
    this.addBodyText(content.text);
    for (const { start, end, style } of content.spans) {
      if (style === 'mono') this.addText(content.text.slice(start, end), 'mono');
      if (style === 'italic') this.addText(content.text.slice(start, end), this.typeface, true);
    }
    if (kind === 'deleted') this.addText(content.text, this.typeface, true);
    if (quote?.status === 'included') this.addBodyText(`${quote.senderName} ${quote.text}`);
    if (attachment?.fileName) this.addBodyText(attachment.fileName);
    pollOptions?.forEach(({ label }) => this.addBodyText(label));
  }

  private addBodyText(text: string): void {
    this.selector.forEachSlice(text, this.typeface, this.addUprightFaces);
  }

  private readonly addUprightFaces = ({ faces }: FontSlice): void => {
    for (const face of faces) if (!face.isItalic) this.faces.add(face);
  };

  private readonly addAllFaces = ({ faces }: FontSlice): void => {
    for (const face of faces) this.faces.add(face);
  };
}

function sumEmbeddedBytes(faces: readonly FontFace[]): number {
  return faces.reduce((sum, { bytes }) => sum + Math.ceil(bytes * BASE64_BYTES_PER_BYTE), 0);
}
