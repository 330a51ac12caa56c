import { useTranslation } from 'react-i18next';

import { formatDistance } from './descriptions';
import { PLACE_ICONS, type SafePlace } from './types';

import { IconTile, Row } from '@/components';

export function PlaceRow({ place, onPress }: { place: SafePlace; onPress?(): void }) {
  const { t } = useTranslation();
  return (
    <Row
      recordId={place.id}
      leading={<IconTile name={PLACE_ICONS[place.kind]} color="safety" />}
      title={place.name}
      detail={t('safety.around', { distance: formatDistance(place.radius_m) })}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}
