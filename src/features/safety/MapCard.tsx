import { View } from 'react-native';

import { PLACE_ICONS, type SafePlace } from './types';

import { Avatar, Card, Icon } from '@/components';
import type { Member } from '@/lib/api/types';
import type { MapViewProps } from '@/platform/interfaces/maps';
import { getServices } from '@/platform/services';
import { createStyles, radius, spacing } from '@/theme';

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

export function MemberMarker({ member }: { member: Member }) {
  return (
    <View style={useStyles().marker}>
      <Avatar member={member} size={40} />
    </View>
  );
}

export function PlaceMarker({ kind }: { kind: SafePlace['kind'] }) {
  const styles = useStyles();
  return (
    <View style={[styles.marker, styles.placeMarker]}>
      <Icon name={PLACE_ICONS[kind]} color="safety" size={16} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  map: { height: 230 },
  marker: { padding: 2, borderRadius: radius.round, backgroundColor: colors.surface },
  placeMarker: { padding: spacing.xs + 2 },
}));
