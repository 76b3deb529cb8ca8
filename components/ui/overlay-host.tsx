import {
  createContext,
  use,
  useId,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

interface Portal {
  id: string;
  content: ReactNode;
}

type SetPortal = (
  update: (current: Portal | undefined) => Portal | undefined,
) => void;

const PortalContext = createContext<SetPortal | undefined>(undefined);

/**
 * Draws one overlay above `children` and hides them from screen readers meanwhile.
 * Each native route needs its own host, because an iOS modal covers the root view.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [portal, setPortal] = useState<Portal>();
  return (
    <PortalContext value={setPortal}>
      {/* Toggling aria-hidden must not make Fabric unflatten and reparent the subtree. */}
      <View
        aria-hidden={portal !== undefined}
        collapsable={false}
        style={styles.content}
      >
        {children}
      </View>
      {portal && (
        <View key={portal.id} style={StyleSheet.absoluteFill}>
          {portal.content}
        </View>
      )}
    </PortalContext>
  );
}

/** Renders `children` in the nearest `OverlayHost`. */
export function OverlayPortal({ children }: { children: ReactNode }) {
  const id = useId();
  const setPortal = use(PortalContext);
  if (!setPortal)
    throw new Error('OverlayPortal requires an OverlayHost ancestor');

  useLayoutEffect(() => {
    setPortal(() => ({ id, content: children }));
    return () =>
      setPortal((current) => (current?.id === id ? undefined : current));
  }, [id, children, setPortal]);
  return null;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
