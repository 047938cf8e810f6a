import {
  PDFArray,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFNull,
  PDFRawStream,
  PDFRef,
  PDFString,
  type PDFObject,
} from '@cantoo/pdf-lib';

import { GRAYSCALE_GROUP } from './grayscale';
import type { ObjectWriter } from './object-writer';
import { decodeStream, type PrintedPage } from './parse-printed-pdf';
import { formatOperands, type Reference } from './pdf-syntax';

function joinContentStreams({ dictionary, contentStreams }: PrintedPage): PDFRawStream {
  const [firstStream] = contentStreams;
  if (firstStream && contentStreams.length === 1) return firstStream;
  return dictionary.context.flateStream(contentStreams.map(decodeStream).join('\n'));
}

/** Copies the pages of one printed PDF into the output as Form XObjects. Streams keep their encoded bytes. */
export class FormCopier {
  private readonly references = new Map<PDFRef, Reference>();
  private readonly pendingObjects: [PDFRef, Reference][] = [];
  private readonly writer: ObjectWriter;
  private readonly isGrayscale: boolean;

  constructor(writer: ObjectWriter, isGrayscale: boolean) {
    this.writer = writer;
    this.isGrayscale = isGrayscale;
  }

  /** The form's origin is the page's top left corner. It is cropped to the part from `fromPt` to `toPt` below that. */
  async copyPage(page: PrintedPage, fromPt: number, toPt: number): Promise<Reference> {
    const { dictionary, mediaBox } = page;
    const top = mediaBox.y + mediaBox.height;
    const content = joinContentStreams(page);
    const printedGroup = dictionary.get(PDFName.of('Group'));
    const group = this.isGrayscale ? GRAYSCALE_GROUP : printedGroup && this.serializeObject(printedGroup);
    const entries = [
      '/Type/XObject/Subtype/Form',
      `/BBox[${formatOperands(mediaBox.x, top - toPt, mediaBox.x + mediaBox.width, top - fromPt)}]`,
      `/Matrix[${formatOperands(1, 0, 0, 1, -mediaBox.x, -top)}]`,
      `/Resources ${this.serializeObject(dictionary.getInheritableAttribute(PDFName.Resources) ?? dictionary.context.obj({}))}`,
      group ? `/Group ${group}` : '',
      this.serializeStreamEntries(content),
    ];
    const form = await this.writer.writeStream(entries.join(''), content.contents);
    for (let pending = this.pendingObjects.pop(); pending; pending = this.pendingObjects.pop()) {
      await this.copyObject(dictionary.context.lookup(pending[0]) ?? PDFNull, pending[1]);
    }
    return form;
  }

  private copyObject(object: PDFObject, reference: Reference): Promise<Reference> {
    if (!(object instanceof PDFRawStream)) return this.writer.writeObject(this.serializeObject(object), reference);
    return this.writer.writeStream(this.serializeStreamEntries(object), object.contents, reference);
  }

  private mapReference(source: PDFRef): Reference {
    let reference = this.references.get(source);
    if (!reference) {
      reference = this.writer.reserveReference();
      this.references.set(source, reference);
      this.pendingObjects.push([source, reference]);
    }
    return reference;
  }

  private serializeEntries(entries: [PDFName, PDFObject][]): string {
    return entries.map(([key, value]) => `${key.toString()} ${this.serializeObject(value)}`).join('');
  }

  private serializeStreamEntries(stream: PDFRawStream): string {
    const entries = stream.dict.entries();
    return this.serializeEntries(entries.filter(([key]) => key !== PDFName.Length));
  }

  private serializeObject(object: PDFObject): string {
    if (object instanceof PDFRef) return this.mapReference(object);
    if (object instanceof PDFDict) return `<<${this.serializeEntries(object.entries())}>>`;
    if (object instanceof PDFArray) {
      const elements = object.asArray().map((element) => this.serializeObject(element));
      return `[${elements.join(' ')}]`;
    }
    // A literal string can hold bytes above 127, which the writer would encode as UTF-8.
    if (object instanceof PDFString) return PDFHexString.fromBytes(object.asBytes()).toString();
    return object.toString();
  }
}
