const PAGE_LENGTH = 2 ** 20;

/** Lists of whole numbers, packed outside the JavaScript heap. Each is known by the number that `add` gave for it. */
export class PartPool {
  pages = [];
  used = PAGE_LENGTH;

  add(values) {
    if (this.used + values.length + 1 > PAGE_LENGTH) {
      this.pages.push(new Int32Array(Math.max(PAGE_LENGTH, values.length + 1)));
      this.used = 0;
    }
    const handle = (this.pages.length - 1) * PAGE_LENGTH + this.used;
    const page = this.pages.at(-1);
    page[this.used] = values.length;
    page.set(values, this.used + 1);
    this.used += values.length + 1;
    return handle;
  }

  get(handle) {
    const page = this.pages[Math.floor(handle / PAGE_LENGTH)];
    const start = (handle % PAGE_LENGTH) + 1;
    return page.subarray(start, start + page[start - 1]);
  }
}
