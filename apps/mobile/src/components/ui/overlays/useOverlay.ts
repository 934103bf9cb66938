import { createElement, Fragment, useCallback, useEffect, useId, useRef, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useOverlayStack } from './OverlayProvider';

type ShowOverlay = (render: (close: () => void) => ReactElement) => void;

/**
 * Returns a function that shows a sheet or a dialog, replacing the one that it showed before.
 * `render` runs once, so the overlay keeps the props that it opened with. It closes when its owner unmounts.
 */
export function useOverlay(): ShowOverlay {
  const { setLayer, removeLayer } = useOverlayStack();
  const layerId = useId();
  const openCountRef = useRef(0);

  useEffect(() => () => removeLayer(layerId), [layerId, removeLayer]);

  return useCallback(
    (render) => {
      openCountRef.current += 1;
      const openCount = openCountRef.current;
      // A late `close`, such as one after a slow save, must not close the overlay that replaced its own.
      function closeOverlay(): void {
        if (openCountRef.current === openCount) removeLayer(layerId);
      }
      Keyboard.dismiss();
      setLayer(layerId, createElement(Fragment, { key: openCount }, render(closeOverlay)));
    },
    [layerId, removeLayer, setLayer],
  );
}
