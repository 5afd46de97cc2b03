/** The server's time, for countdowns: a phone's own clock may be a day wrong. */
export class ServerClock {
  private offsetMs = 0;

  now(): number {
    return Date.now() + this.offsetMs;
  }

  /** A reading is as old as its journey here, so this clock never runs ahead of the server's. */
  observe(serverTime: number): void {
    this.offsetMs = serverTime - Date.now();
  }
}
