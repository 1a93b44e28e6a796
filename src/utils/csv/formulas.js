// A spreadsheet runs text that starts like this, unless an apostrophe leads it.
// Text that already has apostrophes there gains one more, so that taking one off
// always gives back what the pilot wrote.
export const FORMULA_START = /^'*[=+\-@\t\r]/;

export const unescapeFormula = text =>
  text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
