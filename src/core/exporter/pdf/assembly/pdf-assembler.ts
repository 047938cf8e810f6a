import type { TextDirection } from '../../../chat/model';
import type { Palette } from '../../html/styles/palette';
import type { Frame, PageGeometry } from '../page-geometry';
import { FormCopier } from './form-copier';
import type { ObjectWriter } from './object-writer';
import { createPeriodBookmarks, writeOutline, type Bookmark } from './outline';
import { PageFlow, type Placement, type Position, type Section } from './page-flow';
import { writePageTree } from './page-tree';
import type { PrintedPage } from './parse-printed-pdf';
import { formatTextString } from './pdf-syntax';

export interface AssemblyOptions {
  geometry: PageGeometry;
  palette: Palette;
  title: string;
  direction: TextDirection;
  hasDaysInFooter: boolean;
}

export type SectionName = 'messages' | 'record';

export interface PrintedChunk {
  sectionName: SectionName;
  pages: PrintedPage[];
  /** The height of the blank space at its start: 0, or `getEndOffsetPt` of the previous chunk of the same section. */
  startOffsetPt: number;
  /** Day markers replace the titles of message chunks, where the printer reports them. */
  bookmarkTitle: string | null;
}

/** Streams printed pages into one PDF. Call `addFrontMatter`, then `addChunk` in reading order, then `finish`. */
export class PdfAssembler {
  private readonly flow = new PageFlow();
  private readonly bookmarks: Record<'cover' | SectionName, Bookmark[]> = { cover: [], messages: [], record: [] };
  private readonly sections: Record<'cover' | SectionName, Section>;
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
    this.sections = { cover: fullWidth, messages, record: { ...fullWidth } };
    this.writer = writer;
    this.options = options;
  }

  /** `pages` holds the footer title, the table header if the layout has one, and then the cover if there is one. */
  async addFrontMatter(pages: readonly PrintedPage[]): Promise<void> {
    const { footer, tableHeader } = this.options.geometry;
    const { messages, record } = this.sections;
    const copier = new FormCopier(this.writer);
    const remainingPages = [...pages];

    async function cropNextPage(frame: Frame): Promise<Placement> {
      const page = remainingPages.shift();
      if (!page) throw new Error(`the front matter has only ${pages.length} pages`);
      return { form: await copier.copyPage(page, 0, frame.heightPt), frame };
    }

    messages.footerTitle = record.footerTitle = await cropNextPage(footer);
    if (tableHeader) messages.tableHeader = await cropNextPage(tableHeader);
    const [start] = await this.placePages(copier, this.sections.cover, remainingPages, 0);
    if (start) this.bookmarks.cover.push({ title: 'Cover', ...start });
  }

  async addChunk({ sectionName, pages, startOffsetPt, bookmarkTitle }: PrintedChunk): Promise<void> {
    const [start] = await this.placePages(
      new FormCopier(this.writer),
      this.sections[sectionName],
      pages,
      startOffsetPt,
    );
    if (start && bookmarkTitle) this.bookmarks[sectionName].push({ title: bookmarkTitle, ...start });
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

  private async placePages(copier: FormCopier, section: Section, pages: readonly PrintedPage[], startOffsetPt: number) {
    const positions: Position[] = [];
    for (const page of pages) {
      const offsetPt = positions.length === 0 ? startOffsetPt : 0;
      const form = await copier.copyPage(page, offsetPt, page.mediaBox.height);
      positions.push(this.flow.place(section, form, page.links, offsetPt));
    }
    return positions;
  }

  private listBookmarks(): Bookmark[] {
    const { cover, messages, record } = this.bookmarks;
    const { dayStarts } = this.flow;
    return [...cover, ...(dayStarts.length > 0 ? createPeriodBookmarks(dayStarts) : messages), ...record];
  }
}
