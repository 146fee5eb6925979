/** Zero-width, directional and soft-hyphen characters that apps add to copied text. */
const INVISIBLE_CHARACTERS = /[\u00AD\u061C\u180E\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const GROUP_SEPARATORS = /[\s.\-\u00B7\u2010-\u2015\u2022\u2212\u3002\u30FB\u30FC\uFF0D\uFF0E]/g;

/** Code points of the digit zero in the scripts that phone keyboards type. */
const ZERO_CODE_POINTS = [
  0x0660, 0x06f0, 0x07c0, 0x0966, 0x09e6, 0x0a66, 0x0ae6, 0x0b66, 0x0be6, 0x0c66, 0x0ce6, 0x0d66,
  0x0e50, 0x0ed0, 0x0f20, 0x1040, 0x17e0, 0x1810, 0xff10,
];

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '');
}

export function convertDigitsToAscii(text: string): string {
  return text.replace(/[\u0660-\uFF19]/g, (character) => {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
    return zero === undefined ? character : String(codePoint - zero);
  });
}

/** Removes separators from a typed digit sequence. Any other character is kept for validation. */
export function normalizeDigitSequence(text: string): string {
  return convertDigitsToAscii(removeInvisibleCharacters(text)).replace(GROUP_SEPARATORS, '');
}
