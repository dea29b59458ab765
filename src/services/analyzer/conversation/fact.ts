import { isSameLine } from '../wire/commands';

/** A line that three reports in a row leave out is one that the unit does not send. */
const REPORTS_TO_WAIT = 3;

/** Something that a unit says of itself. Lines have no checksum, so news counts when heard twice. */
export class Fact<Value> {
  believed?: Value;
  private rumour?: Value;
  private reportsToWait = 0;

  get isSettled(): boolean {
    return this.reportsToWait === 0;
  }

  get latest(): Value | undefined {
    return this.rumour ?? this.believed;
  }

  /** Only an answer to the app's own question can confirm a rumour, where that is told apart. */
  hear(value: Value, isAnswer = true): void {
    if (isSameLine(value, this.believed) || (isAnswer && isSameLine(value, this.rumour))) {
      this.settle(value);
    } else {
      this.rumour = value;
      this.reportsToWait = REPORTS_TO_WAIT;
    }
  }

  settle(value: Value | undefined): void {
    this.believed = value;
    this.rumour = undefined;
    this.reportsToWait = 0;
  }

  /** It may have changed unheard, and has to be heard again. */
  doubt(): void {
    this.reportsToWait ||= REPORTS_TO_WAIT;
  }

  /** For a line that a report need not hold. */
  countReport(): void {
    if (this.reportsToWait > 0 && --this.reportsToWait === 0) this.rumour = undefined;
  }
}
