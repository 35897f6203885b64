const { mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const { basename, join } = require('node:path');
const subsetFont = require('subset-font');
const { ICON_NAMES } = require('tsx/cjs/api').require('../constants/icons.ts', __filename);

const VENDOR = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const FONT = require.resolve(`${VENDOR}/Fonts/Ionicons.ttf`);
const GLYPH_MAP = require.resolve(`${VENDOR}/glyphmaps/Ionicons.json`);

/** Cuts Ionicons down to `ICON_NAMES`. Maps each of the library's files to the one in its place. */
async function cutIconFont(folder) {
  const all = JSON.parse(readFileSync(GLYPH_MAP, 'utf8'));
  const glyphs = Object.fromEntries(ICON_NAMES.map((name) => [name, all[name]]));
  const characters = String.fromCodePoint(...Object.values(glyphs));
  const font = await subsetFont(readFileSync(FONT), characters, { targetFormat: 'sfnt' });

  mkdirSync(folder, { recursive: true });
  const replace = (original, content) => {
    const file = join(folder, basename(original));
    writeFileSync(file, content);
    return [original, file];
  };
  return new Map([replace(FONT, font), replace(GLYPH_MAP, JSON.stringify(glyphs))]);
}

module.exports = { cutIconFont };
