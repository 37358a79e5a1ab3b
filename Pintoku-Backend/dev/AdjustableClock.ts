import {DAY_MS} from '../utils/time';

/** A running clock that tests can move. */
export class AdjustableClock {
  private offsetMs = 0;

  readonly getCurrentTime = (): Date => new Date(Date.now() + this.offsetMs);

  setTime(timestamp: string): void {
    this.offsetMs = Date.parse(timestamp) - Date.now();
  }

  advanceDays(dayCount: number): void {
    this.offsetMs += dayCount * DAY_MS;
  }
}
