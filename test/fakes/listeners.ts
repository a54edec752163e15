// A set of listeners, shared by the fakes that emit events.

export class Listeners<Arguments extends unknown[] = [], Result = void> {
  private readonly entries = new Set<(...args: Arguments) => Result>();

  get size(): number {
    return this.entries.size;
  }

  add(listener: (...args: Arguments) => Result): () => void {
    this.entries.add(listener);
    return () => void this.entries.delete(listener);
  }

  emit(...args: Arguments): Result[] {
    return [...this.entries].map(listener => listener(...args));
  }
}
