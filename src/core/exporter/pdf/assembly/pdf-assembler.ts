import type { TextDirection } from '../../../chat/model';
import { AppError } from '../../../errors/app-error';
import type { Frame } from '../page-geometry';
import { FormCopier } from './form-copier';
import type { ObjectWriter } from './object-writer';
import { createPeriodBookmarks, writeOutline, type Bookmark } from './outline';
import type { PageOptions } from './page-content';
import { PageFlow, type Placement, type Section } from './page-flow';
import { writePageTree } from './page-tree';
import type { PrintedPage } from './parse-printed-pdf';
import { formatTextString } from './pdf-syntax';

interface AssemblyOptions extends PageOptions {
  title: string;
  direction: TextDirection;
  hasDaysInFooter: boolean;
}

export type SectionName = 'frontMatter' | 'messages' | 'record';

export interface PrintedChunk {
  sectionName: SectionName;
  pages: PrintedPage[];
  /** The height of the blank space at its start: 0, or `getEndOffsetPt` of the previous chunk of the same section. */
  startOffsetPt: number;
  /** Day markers replace the titles of message chunks, where the printer reports them. */
  bookmarkTitle: string | null;
}

/** Streams printed pages into one PDF. Call `addChunk` in reading order, from the front matter on, then `finish`. */
export class PdfAssembler {
  private readonly flow = new PageFlow();
  private readonly bookmarks: Record<SectionName, Bookmark[]> = { frontMatter: [], messages: [], record: [] };
  private readonly sections: Record<SectionName, Section>;
  private readonly writer: ObjectWriter;
  private readonly options: AssemblyOptions;

  constructor(writer: ObjectWriter, options: AssemblyOptions) {
    const { geometry, hasDaysInFooter } = options;
    const fullWidth: Section = {
      frames: [geometry.body],
      footerTitle: null,
      tableHeader: null,
      hasDaysInFooter: false,
    };
    const messages = { ...fullWidth, frames: geometry.columns, hasDaysInFooter };
    this.sections = { frontMatter: fullWidth, messages, record: { ...fullWidth } };
    this.writer = writer;
    this.options = options;
  }

  async addChunk({ sectionName, pages, startOffsetPt, bookmarkTitle }: PrintedChunk): Promise<void> {
    const copier = new FormCopier(this.writer, this.options.isGrayscale);
    const flowPages = sectionName === 'frontMatter' ? await this.takeRepeatedElements(copier, pages) : pages;
    for (const [index, page] of flowPages.entries()) {
      const offsetPt = index === 0 ? startOffsetPt : 0;
      const form = await copier.copyPage(page, offsetPt, page.mediaBox.height);
      const position = this.flow.placeForm(this.sections[sectionName], form, page.links, offsetPt);
      if (index === 0 && bookmarkTitle) this.bookmarks[sectionName].push({ title: bookmarkTitle, ...position });
    }
  }

  /** Returns the page count. */
  async finish(): Promise<number> {
    const { writer, options } = this;
    const { root, pages } = await writePageTree(writer, this.flow.pages, options);
    const outline = await writeOutline(writer, this.listBookmarks(), pages, options.geometry.paper.heightPt);
    const preferences = `/DisplayDocTitle true/Direction${options.direction === 'rtl' ? '/R2L' : '/L2R'}`;
    const catalog = `<</Type/Catalog/Pages ${root}/Outlines ${outline}/ViewerPreferences<<${preferences}>>>>`;
    const info = `<</Title${formatTextString(options.title)}/Creator(Chatfolio)/Producer(Chatfolio)>>`;
    await writer.finish(await writer.writeObject(catalog), await writer.writeObject(info));
    return pages.length;
  }

  /** Crops the footer title and the table header from the first pages, and returns the rest: the cover, if any. */
  private async takeRepeatedElements(copier: FormCopier, pages: readonly PrintedPage[]): Promise<PrintedPage[]> {
    const { footer, tableHeader } = this.options.geometry;
    const { messages, record } = this.sections;
    const remainingPages = [...pages];

    async function cropNextPage(frame: Frame): Promise<Placement> {
      const page = remainingPages.shift();
      if (!page) throw new AppError('printFailed', `the front matter has only ${pages.length} pages`);
      return { form: await copier.copyPage(page, 0, frame.heightPt), frame };
    }

    messages.footerTitle = record.footerTitle = await cropNextPage(footer);
    if (tableHeader) messages.tableHeader = await cropNextPage(tableHeader);
    return remainingPages;
  }

  private listBookmarks(): Bookmark[] {
    const { frontMatter, messages, record } = this.bookmarks;
    const { dayStarts } = this.flow;
    return [...frontMatter, ...(dayStarts.length > 0 ? createPeriodBookmarks(dayStarts) : messages), ...record];
  }
}
