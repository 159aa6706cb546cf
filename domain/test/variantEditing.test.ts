import {describe, expect, it} from 'vitest';

import {
  assignVariants,
  type Attribute,
  type EditedAttribute,
  formatAttrs,
  generateCombinations,
  splitAttributeValues,
} from '../src';

const SIZE = {name: 'Size', values: ['S', 'M']};
const COLOUR = {name: 'Colour', values: ['Black', 'Red']};

/** Names the previous variant that each combination keeps, and the removed ones. */
function describeAssignment(previous: Attribute[], edited: EditedAttribute[], archivedLabel = '') {
  const variants = generateCombinations(previous).map(attrs => ({
    attrs,
    label: formatAttrs(attrs),
    archived: formatAttrs(attrs) === archivedLabel,
  }));
  const {combinations, removedVariants} = assignVariants({attributes: previous, variants}, edited);
  return {
    kept: combinations.map(({variant}) => variant?.label ?? null),
    removed: removedVariants.map(variant => variant.label),
  };
}

describe('assignVariants', () => {
  it('gives existing variants the first value of a new attribute', () => {
    expect(describeAssignment([SIZE], [SIZE, COLOUR]).kept).toEqual(['S', null, 'M', null]);
    expect(describeAssignment([], [SIZE]).kept).toEqual(['', null]);
  });

  it('ignores the order and the letter case of names and values', () => {
    const edited = [COLOUR, {name: 'SIZE', values: ['m', 's']}];
    expect(describeAssignment([SIZE, COLOUR], edited).kept).toEqual([
      'M, Black',
      'S, Black',
      'M, Red',
      'S, Red',
    ]);
  });

  it('recognises a renamed attribute by its values', () => {
    const edited = [{name: 'Taille', values: ['XS', 'M']}];
    expect(describeAssignment([SIZE], edited)).toEqual({kept: [null, 'M'], removed: ['S']});
  });

  it('follows renamed values, even when two are swapped', () => {
    const renamedValues = [
      {from: 'S', to: 'M'},
      {from: 'M', to: 'S'},
    ];
    expect(describeAssignment([SIZE], [{...SIZE, renamedValues}]).kept).toEqual(['M', 'S']);
  });

  it('keeps the first active variant when an attribute is removed', () => {
    expect(describeAssignment([SIZE, COLOUR], [SIZE], 'M, Black')).toEqual({
      kept: ['S, Black', 'M, Red'],
      removed: ['S, Red', 'M, Black'],
    });
  });
});

describe('splitAttributeValues', () => {
  it.each([
    [' S, M ,L,, ', ['S', 'M', 'L']],
    ['Navy blue; Off white\nRed', ['Navy blue', 'Off white', 'Red']],
    ['أحمر، أزرق', ['أحمر', 'أزرق']],
    ['4,5,6', ['4', '5', '6']],
    ['48,50,52', ['48', '50', '52']],
    ['38,5', ['38,5']],
    ['7, 7,5, 8.5', ['7', '7,5', '8.5']],
  ])('reads %j', (text, expected) => {
    expect(splitAttributeValues(text)).toEqual(expected);
  });
});
