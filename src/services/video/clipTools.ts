// All that needs mediabunny, gathered so that `loadClipTools` can fetch it as one piece.
export { needsTrimming, openClip, readTimeline } from './openClip';
export { prepareClip } from './prepareClip';
