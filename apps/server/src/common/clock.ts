/** The source of the current time. Services inject it, so that tests can pass their own. */
export class Clock {
  /** Milliseconds since the Unix epoch. */
  getTimeMs(): number {
    return Date.now();
  }

  getDate(): Date {
    return new Date(this.getTimeMs());
  }
}
