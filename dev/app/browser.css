/* A phone detaches an inactive tab. A browser only covers it, which leaves it focusable. */
[aria-hidden='true'] main {
  visibility: hidden;
}

[tabindex='-1'] {
  outline: none;
}

/*
 * A covered screen keeps its layout on a phone. With display: none its rows would measure 0, so a
 * list would render them all and load further pages. The stack also sets visibility: hidden.
 */
#root div[style='display: none;']:has(> [aria-hidden='true']) {
  display: flex !important;
}
