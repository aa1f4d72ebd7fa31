import { useMemo, useState } from 'react';
import { sizes } from '../../theme.js';
import { fitView, getPixelDistance, panAboveInset, toPixel } from './geometry.js';

const PAN_THRESHOLD_PIXELS = sizes.target;
const ZOOM_THRESHOLD = 0.1;

const isPannedFrom = (origin, { centre, zoom }) =>
  getPixelDistance(toPixel(centre, zoom), toPixel(origin.centre, zoom)) > PAN_THRESHOLD_PIXELS;
const isMovedFrom = (origin, view) => isPannedFrom(origin, view) || Math.abs(view.zoom - origin.zoom) > ZOOM_THRESHOLD;

/**
 * The camera state of a StreetMap, refitted to `points` whenever that array changes identity. `target` is the last
 * requested `{ centre, zoom }` and `view` is the current one. Both are null until the first layout.
 */
export function useMapCamera(points) {
  const [{ width, height }, setSize] = useState({});
  const fittedView = useMemo(() => (width ? fitView(points, { width, height }) : null), [points, width, height]);
  const fittedState = { points, fittedView, target: fittedView, view: fittedView };
  const [state, setState] = useState(fittedState);

  if (state.fittedView !== fittedView) {
    // A resize, as when a banner appears, must not undo the diner's pan or zoom.
    const keepsView = state.view && state.points === points && isMovedFrom(state.fittedView, state.view);
    setState(keepsView ? { ...state, fittedView } : fittedState);
  }

  // MapCanvas moves when `target` changes identity, so the copy lets the same view be requested twice.
  const moveCamera = (view) => setState((current) => ({ ...current, target: { ...view }, view }));

  return {
    target: state.target,
    view: state.view,
    // Measured from `target`, so that only the diner's own pan counts.
    isPanned: Boolean(state.view) && isPannedFrom(state.target, state.view),
    onLayout({ nativeEvent: { layout } }) {
      // An inactive screen can report a zero size.
      if (layout.height > 0) setSize(layout);
    },
    onMoveEnd: (view) => setState((current) => ({ ...current, view })),
    resetView: () => moveCamera(fittedView),
    revealPoint(point, bottomInset) {
      const view = panAboveInset(point, state.view, { height, bottomInset });
      if (view) moveCamera(view);
    },
  };
}
