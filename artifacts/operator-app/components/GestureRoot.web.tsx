// The website's sticks use pointer events, so its first load does without the gesture library.
export { Fragment as GestureRoot } from 'react';
