/* A transformed ScrollView confines the web sheet's fixed scrim, so the sheet's shadow dims the page instead. */
[data-vaul-overlay] {
  background: transparent !important;
}

[data-vaul-drawer] {
  box-shadow: 0 0 0 200vmax rgb(0 0 0 / 40%) !important;
}

/* Fast Refresh's indicator would cover the tab bar. */
.__expo_fast_refresh {
  display: none !important;
}

/* A covered screen keeps its layout, as on a phone. Its list would otherwise measure rows of height 0 and mount all. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}
