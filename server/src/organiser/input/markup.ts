import {escape} from 'es-toolkit';
import {compile} from 'html-to-text';
import {Marked} from 'marked';
import {InputError} from '../diagnostics';
import {cleanLines} from './text';

// Bounds the parser's work. The limits on the converted text are far lower.
const MAX_MARKUP_LENGTH = 50_000;

// Other text in angle brackets, such as "List<Item>", is prose.
const HTML_TAG =
  /<(!|\/?(a|b|blockquote|body|br|code|div|em|font|h[1-6]|hr|html|i|iframe|img|li|o:p|ol|p|pre|s|script|section|small|span|strong|style|sub|sup|table|tbody|td|th|thead|tr|u|ul)[\s/>])/i;

const markdown = new Marked({
  breaks: true,
  // Indented text is not code, and a bare URL needs no link.
  tokenizer: {code: () => undefined, url: () => undefined},
  renderer: {html: ({text}) => (HTML_TAG.test(text) ? text : escape(text))},
});

const convertHtml = compile({
  wordwrap: false,
  selectors: [
    {
      selector: 'a',
      options: {hideLinkHrefIfSameAsText: true, linkBrackets: ['(', ')']},
    },
    {selector: 'img', format: 'skip'},
    {selector: 'hr', format: 'skip'},
    {selector: 'td', format: 'block'},
    {selector: 'th', format: 'block'},
    {selector: 'ul', options: {itemPrefix: '• '}},
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'blockquote'].map(selector => ({
      selector,
      format: 'paragraph',
    })),
  ],
});

/** Accepts Markdown, HTML or plain text. */
export function convertToPlainText(markup: string): string {
  if (markup.length > MAX_MARKUP_LENGTH) {
    throw new InputError('The description is too long.');
  }
  try {
    return cleanLines(convertHtml(markdown.parse(markup, {async: false})));
  } catch {
    throw new InputError('The description’s formatting cannot be read.');
  }
}
