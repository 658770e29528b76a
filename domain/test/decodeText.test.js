import assert from 'node:assert/strict';
import { test } from 'node:test';
import { decodeText } from '../decodeText.js';

const TEXT = 'name,address\nHotel Kämp,Pohjoisesplanadi 29\nCafé de la Fête,Rue de Noël 4\n';

test('a file reads the same in UTF-8, UTF-16 and Windows-1252, with or without a byte order mark', () => {
  const marked = `\uFEFF${TEXT}`;
  const files = [
    Buffer.from(TEXT),
    Buffer.from(marked),
    Buffer.from(marked, 'utf16le'),
    Buffer.from(marked, 'utf16le').swap16(),
    Buffer.from(TEXT, 'latin1'),
  ];
  for (const bytes of files) assert.equal(decodeText(new Uint8Array(bytes)), TEXT);
  assert.equal(decodeText(Buffer.from(`${TEXT}Lunch,5 \x80`, 'latin1')), `${TEXT}Lunch,5 €`);
  assert.equal(decodeText(new Uint8Array()), '');
});

test('a long file is read right when its first accent comes late', () => {
  const text = 'Harbour Cafe,Main Street 1\n'.repeat(5000) + TEXT.repeat(2000);
  for (const encoding of ['utf8', 'latin1']) assert.equal(decodeText(Buffer.from(text, encoding)), text);
});
