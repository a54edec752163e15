// Validation of place names and trip labels.

import {
  normaliseName,
  validateLabel,
  validatePlaceName,
} from '../../src/domain/names';

test('pasted line breaks and runs of spaces collapse to one space', () => {
  expect(normaliseName('  Central\r\n\t Station ')).toBe('Central Station');
});

test('a label is optional', () => {
  expect(validateLabel('')).toBeNull();
});

test.each(['', '   ', '\u200B'])(
  'the blank place name %j is rejected',
  text => {
    expect(validatePlaceName(text)).toBe('Give this place a name.');
  }
);

test.each([
  ['letters', 'a'],
  ['family emoji', '👨‍👩‍👧‍👦'],
  ['letters with a combining accent', 'e\u0301'],
])('a name can hold 40 %s', (_name, character) => {
  expect(validatePlaceName(character.repeat(40))).toBeNull();
});

test('surrounding spaces do not count toward the limit', () => {
  expect(validateLabel(`  ${'a'.repeat(40)}  `)).toBeNull();
});

test.each([41, 100_000])(
  'a label of %d characters is rejected with its length',
  length => {
    expect(validateLabel('a'.repeat(length))).toBe(
      `Use 40 characters or fewer. This has ${length}.`
    );
  }
);

test('one character with thousands of combining marks is rejected', () => {
  expect(validateLabel(`a${'\u0301'.repeat(5000)}`)).toBe(
    'Use a shorter name.'
  );
});
