const BROWSER_DEFAULT_PX = 16;
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / BROWSER_DEFAULT_PX;

/** A browser's text size setting does not reach sizes given in pixels. */
export const ownSystemScale = () => scale;
