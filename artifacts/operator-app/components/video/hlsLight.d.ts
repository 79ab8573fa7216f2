// The light build, which leaves out subtitles and DRM, ships no types of its own.
declare module 'hls.js/light' {
  export { default } from 'hls.js';
}
