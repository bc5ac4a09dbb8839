import { createContext } from 'react';

/**
 * A native sheet has its own window, so it stays on screen when an ancestor view is hidden.
 * Provide true beside `display: none`: the sheets below leave the screen, and return when it is false again.
 */
export const SheetsHiddenContext = createContext(false);
