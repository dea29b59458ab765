import type { Message } from './messages';

const MAX_REMEMBERED = 64;

/** Damage seldom strikes twice alike, so an unknown line that comes again unchanged is the unit's own. */
export class OwnLines {
  private readonly isOwn = new Map<string, boolean>();
  private previous?: string;

  recognise(message: Message): Message {
    const { isOwn, previous } = this;
    const text = (this.previous = message.kind === 'unknown' ? message.text : undefined);
    if (text === undefined) return message;
    if (isOwn.size > MAX_REMEMBERED) isOwn.clear();
    // A new line that comes twice running is a flood of junk, and has not come again.
    if (text !== previous) isOwn.set(text, isOwn.has(text));
    else if (!isOwn.get(text)) isOwn.delete(text);
    return isOwn.get(text) ? { kind: 'own' } : message;
  }
}
