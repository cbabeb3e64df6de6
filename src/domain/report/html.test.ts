import fc from 'fast-check';
import { html } from './html';

test('escapes the characters that end text or a quoted attribute', () => {
  expect(String(html`${'<a href="x">&\'\0'}`)).toBe(
    '&#60;a href=&#34;x&#34;&#62;&#38;&#39;&#0;',
  );
});

test('keeps any text recoverable from its markup', () => {
  fc.assert(
    fc.property(fc.string(), text => {
      const decodedText = String(html`${text}`).replace(
        /&#(\d+);/g,
        (_, code) => String.fromCharCode(Number(code)),
      );
      expect(decodedText).toBe(text);
    }),
  );
});

test('embeds nested markup without escaping it again', () => {
  expect(String(html`<b>${html`<i>${'&'}</i>`}</b>`)).toBe(
    '<b><i>&#38;</i></b>',
  );
});

test('escapes each item of an array', () => {
  expect(String(html`${['<', html`<b></b>`]}`)).toBe('&#60;<b></b>');
});

test('omits false and null, and keeps zero', () => {
  expect(String(html`${[false, null, 0]}`)).toBe('0');
});
