/*
 * In a browser, React Navigation hides a covered screen with `display: none`. FlashList then measures
 * its rows as 0 high and mounts all of them. This keeps the screen's layout, as a phone does.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
