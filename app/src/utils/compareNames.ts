export const compareNames = new Intl.Collator('en', {numeric: true}).compare;
