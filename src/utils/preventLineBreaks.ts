/** Replaces each space in `text` with a no-break space, as a phone number in a sentence needs. */
export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00a0');
}
