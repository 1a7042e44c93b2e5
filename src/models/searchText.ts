import characterTable from './simplifiedCharacters.json';

const LATIN_ACCENTS = /[\u0300-\u036f]/g;
const HAN_CHARACTERS = /[\u3400-\u9fff]/g;

let simplifiedByTraditional: Map<string, string> | undefined;

function simplifyCharacter(character: string): string {
  simplifiedByTraditional ??= new Map(
    Array.from(characterTable.traditional, (key, index) => [
      key,
      characterTable.simplified.charAt(index),
    ]),
  );
  return simplifiedByTraditional.get(character) ?? character;
}

/**
 * Folds case, width, accents, apostrophes, white space and Traditional characters, so that a
 * substring match between two results ignores them. The result is for matching, not for display.
 */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(LATIN_ACCENTS, '')
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .replace(HAN_CHARACTERS, simplifyCharacter)
    .trim();
}
