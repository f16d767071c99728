/** Collects the timers, listeners and reactions that the stores start, so that they can all be stopped. */
export class Lifetime {
  private readonly stops: (() => void)[] = [];

  add(...stops: (() => void)[]): void {
    this.stops.push(...stops);
  }

  end(): void {
    for (const stop of this.stops.splice(0)) stop();
  }
}
