// Turns typed words into regular expressions, so that thousands of names are searched without an index.
import { canBeChoseong, combineCharacter, disassemble, hasBatchim, removeLastCharacter } from 'es-hangul';

/** Spaces, all ASCII punctuation, and the dots that a 천지인 keypad shows halfway through a vowel. */
export const SEPARATOR = '[\\s!-/:-@[-`{-~·‘’“”‥ㆍ\\u119e\\u11a2\\u200b]';
const GAP = `${SEPARATOR}*`;
const LONGEST_SEARCH = 100;
const SYLLABLES_AN_INITIAL = 21 * 28;

/** Nothing that is left has a meaning in a regular expression. */
export const wordsIn = (typed: string) =>
  typed
    .normalize('NFC')
    .slice(0, LONGEST_SEARCH)
    .replace(/[！-～]/g, (fullWidth) => fullWidth.normalize('NFKC'))
    .split(new RegExp(SEPARATOR))
    .filter(Boolean);

const firstSyllableWith = (initial: string) => combineCharacter(initial, 'ㅏ').charCodeAt(0);

/** A lone consonant stands for any syllable that starts with it. Keyboards join ㅂ and ㅅ into ㅄ. */
function finishedLetter(letter: string): string {
  if (!/[ㄱ-ㅎ]/.test(letter)) return letter;
  if (!canBeChoseong(letter)) return [...disassemble(letter)].map(finishedLetter).join(GAP);
  const first = firstSyllableWith(letter);
  return `[${letter}${String.fromCharCode(first)}-${String.fromCharCode(first + SYLLABLES_AN_INITIAL - 1)}]`;
}

/** The syllable being typed may still grow (바 to 밭), or hand its last consonant on (팤 to 파크). */
function unfinishedLetter(letter: string) {
  if (!/[가-힣]/.test(letter)) return finishedLetter(letter);
  const keys = disassemble(letter);
  const first = firstSyllableWith(keys.charAt(0));
  const grown = Array.from({ length: SYLLABLES_AN_INITIAL }, (_, index) => String.fromCharCode(first + index))
    .filter((syllable) => disassemble(syllable).startsWith(keys))
    .join('');
  if (!hasBatchim(letter)) return `[${grown}]`;
  return `(?:[${grown}]|${removeLastCharacter(letter)}${GAP}${finishedLetter(keys.slice(-1))})`;
}

/** The source of a pattern for one of `wordsIn`, however it is spaced. */
export const patternOf = (word: string, { unfinished }: { unfinished: boolean }) =>
  [...word]
    .map((letter, index, { length }) =>
      unfinished && index === length - 1 ? unfinishedLetter(letter) : finishedLetter(letter),
    )
    .join(GAP);
