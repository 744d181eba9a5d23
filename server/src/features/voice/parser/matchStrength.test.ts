import { expect, test } from 'vitest';
import { readCaseSet } from '../../../../test/voiceCases';
import { getMatchStrength, listStandaloneTerms } from './matchStrength';
import { extractTerms } from './nameTerms';
import { tokenize } from './tokenize';

test('every term that identifies a product alone is a standalone term', () => {
  const texts = [...readCaseSet('development').items.map(item => item.name), '500g đường', '1kg hộp'];

  const omittedTerms = texts.flatMap(text => {
    const terms = extractTerms(tokenize(text));
    const name = { terms, variants: [], isAlias: false, isMadeToOrder: false };
    return terms
      .filter(
        (_term, index) => getMatchStrength({ name, termIndexes: [index], modifiers: {}, end: 1, cost: 0 }) !== 'none',
      )
      .filter(term => !listStandaloneTerms(terms).includes(term));
  });

  expect(omittedTerms).toEqual([]);
});

test('the standalone terms of a name are its first word and its brand', () => {
  const terms = extractTerms(tokenize('Sữa tươi Vinamilk có đường 180ml'));

  expect(listStandaloneTerms(terms).map(term => term.token.text)).toEqual(['Sữa', 'Vinamilk']);
});
