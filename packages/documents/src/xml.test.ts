import { expect, test } from 'vitest';

import { findChild, findDescendants, getText, parseXml } from './xml';

const parseText = (text) => parseXml(Buffer.from(text));

test('Elements are found by local name whatever their prefix', () => {
  const root = parseText('<a xmlns:x="urn:x"><x:b><c><![CDATA[ 007 ]]></c></x:b></a>');
  expect(getText(findChild(root, 'b', 'c'))).toBe('007');
});

test('A root with an empty namespace prefix is accepted', () => {
  expect(getText(findChild(parseText('<:a xmlns:=""><b>1</b></:a>'), 'b'))).toBe('1');
});

test('DTD entities are not expanded', () => {
  expect(getText(parseText('<!DOCTYPE a [<!ENTITY e "expanded">]><a>&e;</a>'))).toBe('&e;');
});

test('Deep nesting does not overflow the stack', () => {
  const root = parseText(`${'<a>'.repeat(20_000)}<b>1</b>${'</a>'.repeat(20_000)}`);
  expect(findDescendants(root, 'b').map(getText)).toEqual(['1']);
});

test.each(['<a><b>1</b>', '<a><b>1</', '<?xml version="1.0"?>'])(
  'The truncated document %s is reported as corrupt',
  (text) => {
    expect(() => parseText(text)).toThrow('malformed or truncated');
  },
);

test('A document over 4 MB is rejected before parsing', () => {
  expect(() => parseText(`<a>${' '.repeat(4 * 1024 * 1024)}</a>`)).toThrow('the limit is 4 MB');
});
