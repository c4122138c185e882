import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Delete from 'lucide-react-native/icons/delete';
import type { EditCommand } from '../../domain/calculator/editSource';
import type { KeypadKeyProps } from '../KeypadKey';

export type KeypadPageName = 'numbers' | 'functions' | 'letters';

export interface KeyDefinition extends Omit<KeypadKeyProps, 'onPress'> {
  action: EditCommand | { type: 'openPage'; pageName: KeypadPageName };
}

/** `spokenLabel` must contain any letters or digits of `label`, so that voice control can name the key. */
function createKey(
  label: string,
  spokenLabel: string = label,
  action: KeyDefinition['action'] = { type: 'insert', text: label },
): KeyDefinition {
  const variant = /^[\d.]$/.test(label) ? 'digit' : 'function';
  return { label, spokenLabel, variant, action };
}

function createKeys(characters: string): KeyDefinition[] {
  return [...characters].map(character => createKey(character));
}

function createCallKey(name: string, spokenLabel: string = name) {
  return createKey(name, spokenLabel, {
    type: 'insert',
    text: `${name}(`,
    closingText: ')',
  });
}

function createPageKey(
  label: string,
  spokenLabel: string,
  pageName: KeypadPageName,
) {
  return createKey(label, spokenLabel, { type: 'openPage', pageName });
}

export const EQUALS_KEY = createKey('=', 'Equals');
export const COMMA_KEY = createKey(',', 'Comma', {
  type: 'insert',
  text: ', ',
});
const NUMBERS_KEY = createPageKey('123', '123, number keys', 'numbers');
const DELETE_KEY = {
  ...createKey('Backspace', undefined, { type: 'delete' }),
  icon: Delete,
};

export const KEYPAD_PAGES: Record<KeypadPageName, KeyDefinition[][]> = {
  numbers: [
    [
      ...createKeys('xy'),
      createKey('^', 'Power'),
      ...createKeys('789'),
      createKey('÷', 'Divide'),
    ],
    [
      createKey('(', 'Open parenthesis'),
      createKey(')', 'Close parenthesis'),
      createCallKey('√', 'Square root'),
      ...createKeys('456'),
      createKey('×', 'Times'),
    ],
    [
      createKey('π', 'Pi'),
      createKey('|a|', 'Absolute value of a', {
        type: 'insert',
        text: '|',
        closingText: '|',
      }),
      EQUALS_KEY,
      ...createKeys('123'),
      createKey('−', 'Minus'),
    ],
    [
      createPageKey('more', 'More keys', 'functions'),
      {
        ...createKey('Cursor left', undefined, { type: 'moveLeft' }),
        icon: ArrowLeft,
      },
      {
        ...createKey('Cursor right', undefined, { type: 'moveRight' }),
        icon: ArrowRight,
      },
      createKey('0'),
      createKey('.', 'Decimal point'),
      DELETE_KEY,
      createKey('+', 'Plus'),
    ],
  ],
  functions: [
    [
      createCallKey('sin', 'Sine, sin'),
      createCallKey('cos', 'Cosine, cos'),
      createCallKey('tan', 'Tangent, tan'),
      createCallKey('ln', 'Natural log, ln'),
      createCallKey('log', 'Log base 10'),
      createKey('a²', 'Squared, a²', { type: 'insert', text: '²' }),
      createKey('ⁿ√', 'Nth root, ⁿ√', {
        type: 'insert',
        text: 'nthroot(',
        closingText: ', 3)',
      }),
    ],
    [
      createCallKey('arcsin', 'Inverse sine, arcsin'),
      createCallKey('arccos', 'Inverse cosine, arccos'),
      createCallKey('arctan', 'Inverse tangent, arctan'),
      createCallKey('mean', 'Mean'),
      createCallKey('median', 'Median'),
    ],
    [
      createKey('<', 'Less than'),
      createKey('>', 'Greater than'),
      createKey('≤', 'Less than or equal to'),
      createKey('≥', 'Greater than or equal to'),
      COMMA_KEY,
      createKey('%', 'Percent'),
      createKey('e'),
    ],
    [
      NUMBERS_KEY,
      ...createKeys('abkf'),
      DELETE_KEY,
      createPageKey('abc', 'abc, letter keys', 'letters'),
    ],
  ],
  letters: [
    createKeys('abcdefg'),
    createKeys('hijklmn'),
    createKeys('opqrstu'),
    [NUMBERS_KEY, ...createKeys('vwxy'), DELETE_KEY, createKey('z')],
  ],
};
