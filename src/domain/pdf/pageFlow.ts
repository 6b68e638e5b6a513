import { DomainError } from '../errors/domainError';
import { createSpacer, type Block } from './blocks';
import type { Size } from './paper';
import { PAGE_LIMIT } from './pdfLimits';

/**
 * Fills pages with blocks, top to bottom. The app paginates by itself because iOS neither repeats
 * `<thead>` nor supports `@page` margin boxes.
 */
export class PageFlow {
  readonly pages: Block[] = [];

  private currentPage: Block = { html: '', height: 0 };

  constructor(readonly size: Size) {
    this.pages.push(this.currentPage);
  }

  get remainingHeight(): number {
    return this.size.height - this.currentPage.height;
  }

  /** Does nothing while the current page is empty. */
  startPage() {
    if (this.currentPage.height === 0) return;
    if (this.pages.length === PAGE_LIMIT)
      throw new DomainError('pdf.errors.tooManyPages', { limit: PAGE_LIMIT });
    this.currentPage = { html: '', height: 0 };
    this.pages.push(this.currentPage);
  }

  /** Starts a page first when `block` does not fit on the current one. */
  appendBlock(block: Block) {
    if (block.height > this.remainingHeight) this.startPage();
    this.currentPage.html += block.html;
    this.currentPage.height += block.height;
  }

  /** A gap never starts a page, and never continues on the next. */
  appendGap(height: number) {
    if (this.currentPage.height > 0) this.appendBlock(createSpacer(Math.min(height, this.remainingHeight)));
  }
}
