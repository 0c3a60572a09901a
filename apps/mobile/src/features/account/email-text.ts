/** Inserts a zero-width space, so that a long address wraps before the @ and not inside a word. */
export function addEmailBreakPoint(email: string): string {
  return email.replace('@', '\u200B@');
}
