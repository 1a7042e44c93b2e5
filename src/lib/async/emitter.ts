type Listener<Payload> = (payload: Payload) => void;

/** One typed event with any number of listeners. */
export class Emitter<Payload = void> {
  private readonly listeners = new Set<Listener<Payload>>();

  /** Returns the function that unsubscribes. */
  subscribe(listener: Listener<Payload>): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  emit(payload: Payload): void {
    for (const listener of [...this.listeners]) listener(payload);
  }
}
