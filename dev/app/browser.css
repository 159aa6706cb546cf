/* A phone detaches an inactive tab. A browser only covers it, which leaves it focusable. */
[aria-hidden='true'] main {
  visibility: hidden;
}

[tabindex='-1'] {
  outline: none;
}
