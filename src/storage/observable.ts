import type { Unsubscribe } from "../device/clock";

export interface ReadonlyObservable<TValue> {
  getValue: () => TValue;
  subscribe: (listener: () => void) => Unsubscribe;
}

/** A value with the interface that `useSyncExternalStore` expects. */
export class Observable<TValue> implements ReadonlyObservable<TValue> {
  private readonly listeners = new Set<() => void>();

  constructor(private value: TValue) {}

  getValue = (): TValue => this.value;

  subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setValue(value: TValue): void {
    this.value = value;
    for (const listener of [...this.listeners]) {
      listener();
    }
  }
}
