/*
 * A phone keeps the layout of a covered screen. React Navigation's web stack sets `display: none`,
 * so FlashList would measure every row as 0 high and mount them all.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone gives no focus to a hidden layer's controls. */
[aria-hidden='true'][style*='opacity: 0;'] {
  content-visibility: hidden;
}
