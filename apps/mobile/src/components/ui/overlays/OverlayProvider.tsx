import { createContext, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRequiredContext } from '../../../lib/useRequiredContext';
import { layout } from '../../../theme';

interface OverlayStack {
  /** Adds a layer on top, or updates it in place. */
  setLayer: (layerId: string, content: ReactNode) => void;
  removeLayer: (layerId: string) => void;
}

const OverlayContext = createContext<OverlayStack | undefined>(undefined);

/**
 * Stacks sheets and dialogs over the navigator, and hides all but the top layer from screen readers.
 * React Native's `Modal` is not used: it would cover the toast, and iOS presents only one at a time.
 */
export function OverlayProvider({ children }: PropsWithChildren): ReactNode {
  const [layers, setLayers] = useState<ReadonlyMap<string, ReactNode>>(new Map());
  const overlayStack = useMemo<OverlayStack>(
    () => ({
      setLayer: (layerId, content) => setLayers((current) => new Map(current).set(layerId, content)),
      removeLayer: (layerId) =>
        setLayers((current) => new Map([...current].filter(([id]) => id !== layerId))),
    }),
    [],
  );

  return (
    <OverlayContext value={overlayStack}>
      {/* Not collapsable: toggling `aria-hidden` would otherwise re-parent the native views. */}
      <View collapsable={false} aria-hidden={layers.size > 0} style={layout.fill}>
        {children}
      </View>
      {[...layers].map(([layerId, content], index) => (
        <View
          key={layerId}
          collapsable={false}
          aria-hidden={index < layers.size - 1}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </View>
      ))}
    </OverlayContext>
  );
}

export function useOverlayStack(): OverlayStack {
  return useRequiredContext(OverlayContext, 'OverlayContext');
}
