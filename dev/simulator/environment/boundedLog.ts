/** Keeps at least the latest `capacity` entries, and fewer than twice as many. */
export class BoundedLog<Entry> {
  entries: Entry[] = [];

  constructor(private readonly capacity: number) {}

  append(entry: Entry): void {
    this.entries.push(entry);
    if (this.entries.length >= 2 * this.capacity) this.entries = this.entries.slice(-this.capacity);
  }

  clear(): void {
    this.entries = [];
  }
}
