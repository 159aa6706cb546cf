import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {parseTypedNumber, toDecimal} from '../src';

describe('parseTypedNumber', () => {
  it.each([
    ['47.90', '47.90'],
    ['47,90', '47.90'],
    [' 47.9 ', '47.90'],
    ['٤٧٫٩٠', '47.90'],
    ['۴۷٫۹۰', '47.90'],
    ['４７．９０', '47.90'],
    [47.9, '47.90'],
    ['1,250.00', '1250.00'],
    ['1.250,00', '1250.00'],
    ['1 250,00', '1250.00'],
    ["1'250.00", '1250.00'],
    ['١٬٢٥٠', '1250.00'],
    ['1,250,000', '1250000.00'],
    ['1.250.000', '1250000.00'],
    ['1,25,000.50', '125000.50'],
    ['.5', '0.50'],
    ['5.', '5.00'],
    ['+5', '5.00'],
    ['−5', '-5.00'],
    ['-0', '0.00'],
  ])('reads %j as the amount %s', (input, expected) => {
    expect(parseTypedNumber(input, 2).value?.toFixed(2)).toBe(expected);
  });

  it.each([
    ['0,125', '0.125'],
    ['1.025', '1.025'],
    ['1234,567', '1234.567'],
    ['0.103333', '0.103333'],
  ])('reads %j as the unit cost %s', (input, expected) => {
    expect(parseTypedNumber(input, 6).value?.toFixed()).toBe(expected);
  });

  it.each([0, 2, 6])('names both readings of an ambiguous comma at maxScale %i', maxScale => {
    expect(parseTypedNumber('1,250', maxScale)).toEqual({
      error: '1,250 could mean 1250 or 1.25. Type one of those',
    });
  });

  it.each(['47.905', '1.250', '0,125', 0.1 + 0.2])('refuses the third decimal of %j', input => {
    expect(parseTypedNumber(input, 2)).toEqual({error: 'Use at most 2 decimals'});
  });

  it.each([
    '',
    ' ',
    '.',
    '-',
    'abc',
    '1e3',
    '1.2.3',
    '12 50',
    '1,2,3',
    '0x10',
    1e21,
    '9'.repeat(41),
  ])('refuses %j', input => {
    expect(parseTypedNumber(input, 2)).toEqual({error: 'Enter a number, like 12.50'});
  });

  it('refuses a fraction at maxScale 0', () => {
    expect(parseTypedNumber('2.5', 0)).toEqual({error: 'Enter a whole number'});
  });

  it('reads back any amount as a locale formats it', () => {
    const locales = fc.constantFrom('en-GB', 'en-IN', 'de-DE', 'de-CH', 'fr-FR', 'ar-EG', 'fa-IR');
    fc.assert(
      fc.property(locales, fc.integer({min: 0, max: 999_999_999_999}), (locale, cents) => {
        const text = (cents / 100).toLocaleString(locale, {minimumFractionDigits: 2});
        expect(parseTypedNumber(text, 2).value?.toFixed(2)).toBe(
          toDecimal(cents).div(100).toFixed(2),
        );
      }),
      {seed: 1, numRuns: 500},
    );
  });
});
