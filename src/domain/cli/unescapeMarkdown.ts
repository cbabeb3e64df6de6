/** Text that was exported as Markdown reads `\# version` or `roll\_srate \= 70`. */
export function unescapeMarkdown(text: string): string {
  return text.replace(/\\([#_=-])/g, '$1');
}
