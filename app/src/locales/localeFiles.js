// The bundler finds the files, so a new language needs no line of code.
const folder = require.context('.', true, /\.json$/);

export const localeFiles = Object.fromEntries(folder.keys().map((path) => [path, folder(path)]));
