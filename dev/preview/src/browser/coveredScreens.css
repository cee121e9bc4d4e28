/*
 * A phone keeps the layout of a covered screen. React Navigation's web stack sets `display: none`,
 * so FlashList would measure every row as 0 high and mount them all.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A browser's Tab key would reach the controls of a hidden layer. */
[aria-hidden='true'][style*='opacity: 0;'] {
  content-visibility: hidden;
}
