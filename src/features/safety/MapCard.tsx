import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components';
import type { MapViewProps } from '@/platform/interfaces/maps';
import { getServices } from '@/platform/services';
import { createStyles, radius } from '@/theme';

export function isMapAvailable(): boolean {
  return getServices().maps.MapView !== null;
}

/** Renders nothing in a build without a map key. */
export function MapCard(props: MapViewProps) {
  const styles = useStyles();
  const { MapView } = getServices().maps;
  if (!MapView) return null;
  return (
    <Card style={styles.map}>
      <MapView {...props} />
    </Card>
  );
}

/** Sets a marker's content off from the map. */
export function MarkerFrame({ children }: { children: ReactNode }) {
  return <View style={useStyles().marker}>{children}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  map: { height: 230 },
  marker: { padding: 2, borderRadius: radius.round, backgroundColor: colors.surface },
}));
