// pdfjs is an ES module, which Jest cannot evaluate. This loads the real package through Node's own loader.
const { createRequire } = process.getBuiltinModule('node:module');

module.exports = createRequire(__filename)('pdfjs-dist/legacy/build/pdf.mjs');
