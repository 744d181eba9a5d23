const PAGE_LENGTH = 16_384;

type Page = Uint8Array | Uint16Array | Uint32Array | Float64Array;

/** An append-only list that grows a typed array at a time, so it never copies its values. */
export class NumberList {
  length = 0;
  private readonly pages: Page[] = [];
  private lastPage: Page = new Uint8Array();

  constructor(private readonly PageArray: new (length: number) => Page) {}

  push(value: number): void {
    const offset = this.length++ % PAGE_LENGTH;
    if (offset === 0) {
      this.lastPage = new this.PageArray(PAGE_LENGTH);
      this.pages.push(this.lastPage);
    }
    this.lastPage[offset] = value;
  }

  /** Returns 0 for an index outside the list. */
  get(index: number): number {
    return this.pages[Math.floor(index / PAGE_LENGTH)]?.[index % PAGE_LENGTH] ?? 0;
  }
}
