/** The part of the system's text size that the platform leaves to us: on phones, none. */
export const ownSystemScale = () => 1;
