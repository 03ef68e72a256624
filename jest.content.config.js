/** Checks on the official list. They read the PDF and assets/generated/, so `npm test` omits them. */
module.exports = {
  testTimeout: 120_000,
  testMatch: ['<rootDir>/test/content/**/*.test.ts'],
  moduleNameMapper: {
    '^pdfjs-dist/legacy/build/pdf\\.mjs$': '<rootDir>/test/scripts/support/loadPdfjs.js',
  },
  verbose: true,
};
