import { convert } from 'html-to-text';

/** Google Calendar and My Maps write descriptions as HTML. Any other text is left as it is. */
export const plainText = (text) =>
  /<(br|p|div|b|i|u|a|ul|ol|span|img|table)\b[^>]*>/i.test(text)
    ? convert(text, {
        wordwrap: false,
        preserveNewlines: true,
        limits: { maxDepth: 50 },
        selectors: [
          { selector: 'a', options: { hideLinkHrefIfSameAsText: true } },
          { selector: 'img', format: 'skip' },
        ],
      })
    : text;
