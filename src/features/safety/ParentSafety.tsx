import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecentAlerts } from './AlertsScreen';
import { ChildStatusRow } from './ChildStatusRow';
import { isMapAvailable, MapCard, MemberMarker, PlaceMarker } from './MapCard';
import { PickupRequestsCard } from './PickupRequestsCard';
import { PlaceRow } from './PlaceRow';
import { getMapBounds } from './geometry';
import { findLocation, getLastPosition, sortPlaces } from './selectors';

import { Card, EmptyState, SectionTitle } from '@/components';
import type { Member } from '@/lib/api/types';
import { ensureCapacity } from '@/lib/tiers';
import { useNow } from '@/lib/useNow';
import { useActiveMembers, useFamily, useRecords } from '@/store/records';

export function ParentSafety() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const children = useActiveMembers().filter(({ role }) => role === 'child');
  const [focusedChildId, setFocusedChildId] = useState<string | null>(null);

  function toggleFocus(childId: string): void {
    setFocusedChildId(childId === focusedChildId ? null : childId);
  }

  return (
    <>
      <PickupRequestsCard />
      <FamilyMap members={children} focusedChildId={focusedChildId} />
      <Card>
        {children.map((child) => (
          <ChildStatusRow
            key={child.id}
            child={child}
            onShowOnMap={isMapAvailable() ? () => toggleFocus(child.id) : undefined}
          />
        ))}
        {children.length === 0 && (
          <EmptyState
            icon="shield-checkmark-outline"
            color="safety"
            title={t('safety.noChildren')}
            message={t('safety.noChildrenMessage')}
            action={{
              label: t('safety.openMembers'),
              onPress: () => navigation.navigate('Members'),
            }}
          />
        )}
      </Card>
      <SafePlaces />
      <RecentAlerts />
    </>
  );
}

function FamilyMap(props: { members: readonly Member[]; focusedChildId: string | null }) {
  const { t } = useTranslation();
  const now = useNow();
  const places = useRecords('safe-places');
  const locations = useRecords('child-locations');

  const childMarkers = props.members.flatMap((child) => {
    const position = getLastPosition(findLocation(locations, child.id), now);
    if (!position) return [];
    const content = <MemberMarker member={child} />;
    return { id: child.id, ...position, radius_m: position.accuracy_m ?? 0, content };
  });
  const focusedMarker = childMarkers.find(({ id }) => id === props.focusedChildId);
  const bounds = getMapBounds(focusedMarker ? [focusedMarker] : [...places, ...childMarkers]);
  if (!bounds) return null;

  const placeMarkers = places.map((place) => ({
    ...place,
    content: <PlaceMarker kind={place.kind} />,
  }));
  const markers = focusedMarker
    ? [...placeMarkers, focusedMarker]
    : [...placeMarkers, ...childMarkers];
  return <MapCard label={t('safety.map')} bounds={bounds} circles={places} markers={markers} />;
}

function SafePlaces() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const family = useFamily();
  const places = sortPlaces(useRecords('safe-places'));

  function handleAdd(): void {
    if (ensureCapacity(family, 'safe_places', places.length)) {
      navigation.navigate('SafePlaceEditor', {});
    }
  }

  const addLabel = t('safety.addPlace');
  const addAction = { label: t('common.add'), accessibilityLabel: addLabel, onPress: handleAdd };
  return (
    <>
      <SectionTitle title={t('safety.places')} action={places.length > 0 ? addAction : undefined} />
      <Card>
        {places.map((place) => (
          <PlaceRow
            key={place.id}
            place={place}
            onPress={() => navigation.navigate('SafePlaceEditor', { placeId: place.id })}
          />
        ))}
        {places.length === 0 && (
          <EmptyState
            icon="location-outline"
            color="safety"
            title={t('safety.noPlaces')}
            message={t('safety.noPlacesMessage')}
            action={{ label: addLabel, onPress: handleAdd }}
          />
        )}
      </Card>
    </>
  );
}
