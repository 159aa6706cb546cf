import {describe, expect, it} from 'vitest';

import {
  formatVariantName,
  generateCombinations,
  getCombinationKey,
  normalizeBarcode,
  splitSearchTerms,
} from '../src';

describe('combinations', () => {
  it('builds one per size and colour, in attribute order', () => {
    const combinations = generateCombinations([
      {name: 'Size', values: ['S', 'M']},
      {name: 'Colour', values: ['Red', 'Blue']},
    ]);
    expect(combinations.map(attrs => formatVariantName({productName: 'Shirt', attrs}))).toEqual([
      'Shirt (S, Red)',
      'Shirt (S, Blue)',
      'Shirt (M, Red)',
      'Shirt (M, Blue)',
    ]);
  });

  it('builds one for a product without attributes', () => {
    expect(generateCombinations([])).toEqual([{}]);
  });

  it('ignores key order and letter case in the key', () => {
    const key = getCombinationKey({Size: 'M', Colour: 'Red'});
    expect(getCombinationKey({colour: 'red', size: 'm'})).toBe(key);
    expect(getCombinationKey({Size: 'Red', Colour: 'M'})).not.toBe(key);
  });
});

describe('lookup keys', () => {
  it.each([
    ['036000291452', '00036000291452'],
    [' 0036000291452 ', '00036000291452'],
    ['96385074', '00000096385074'],
    ['٩٦٣٨٥٠٧٤', '00000096385074'],
    ['0012345', '0012345'],
    ['Ab-1', 'Ab-1'],
  ])('normalizes the barcode %j to %s', (barcode, expected) => {
    expect(normalizeBarcode(barcode)).toBe(expected);
  });

  it.each([
    ['  CRÈME  brûlée ', ['creme', 'brulee']],
    ['Größe İPEK ışık', ['grosse', 'ipek', 'isik']],
    ['Men’s', ["men's"]],
    ['أَحمر', ['احمر']],
    [' ', []],
  ])('splits the search %j into %j', (query, expected) => {
    expect(splitSearchTerms(query)).toEqual(expected);
  });
});
