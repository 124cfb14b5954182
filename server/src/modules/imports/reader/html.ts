import { createRequire } from 'node:module';
import type * as HtmlToText from 'html-to-text';

const HTML =
  /<\/?(p|br|div|span|a|b|i|u|em|strong|[uo]l|li|h\d|table|img|meta|script|style)\b[^<>]*>|&(#x?[\da-f]+|[a-z]{2,8});/i;

const OPTIONS: HtmlToText.HtmlToTextOptions = {
  wordwrap: false,
  limits: { maxDepth: 100 },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    { selector: 'tr', format: 'block' },
    ...['td', 'th'].map((selector) => ({
      selector,
      format: 'inlineSurround',
      options: { suffix: ' ' },
    })),
    ...[1, 2, 3, 4, 5, 6].map((level) => ({ selector: `h${level}`, format: 'paragraph' })),
  ],
};

// Loaded for the first cell that needs it, since most files have none.
const load: (name: 'html-to-text') => typeof HtmlToText = createRequire(import.meta.url);
let convert: ((html: string) => string) | undefined;

export function plainText(text: string): string {
  if (!HTML.test(text)) return text;
  convert ??= load('html-to-text').compile(OPTIONS);
  return convert(text).trim();
}
