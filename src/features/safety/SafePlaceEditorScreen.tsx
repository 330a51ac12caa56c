import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PlacePicker } from './PlacePicker';
import { EmergencyNote, NotAllowedScreen } from './notices';
import { getPlaceValues, parseCoordinates, placeSchema, type PlaceValues } from './placeForm';
import { PLACE_ICONS, PLACE_KINDS, type SafePlace } from './types';

import {
  Card,
  Chip,
  ChipScroller,
  EditorScreen,
  MissingRecordScreen,
  TextField,
  useZodForm,
} from '@/components';
import type { ScreenProps } from '@/lib/navigation';
import { isParent } from '@/lib/roles';
import { createRecord, deleteRecord, updateRecord } from '@/store/mutations';
import { useCurrentMember, useRecord } from '@/store/records';

export function SafePlaceEditorScreen({ route }: ScreenProps<'SafePlaceEditor'>) {
  const { placeId } = route.params;
  const member = useCurrentMember();
  const [place] = useState(useRecord('safe-places', placeId));
  if (!isParent(member)) return <NotAllowedScreen />;
  return placeId && !place ? <MissingRecordScreen /> : <SafePlaceEditor place={place} />;
}

function SafePlaceEditor({ place }: { place: SafePlace | undefined }) {
  const { t } = useTranslation();
  const form = useZodForm(placeSchema, getPlaceValues(place));

  function handleSave({ lat, lng, ...values }: PlaceValues): boolean {
    const coordinates = parseCoordinates(lat, lng);
    if (!coordinates) return false;
    const fields = { ...values, ...coordinates };
    const options = { label: values.name };
    if (place) {
      updateRecord('safe-places', place, fields, options);
    } else {
      const created_at = new Date().toISOString();
      createRecord('safe-places', { id: randomUUID(), created_at, ...fields }, options);
    }
    return true;
  }

  /** A name that the user has not typed follows the kind. */
  function selectKind(kind: SafePlace['kind']): void {
    const { name, kind: previousKind } = form.getValues();
    const options = { shouldDirty: true, shouldValidate: true };
    if (kind !== 'other' && ['', t(`safety.kind.${previousKind}`)].includes(name.trim())) {
      form.setValue('name', t(`safety.kind.${kind}`), options);
    }
    form.setValue('kind', kind, options);
  }

  const deleteAction = place && {
    label: t('safety.deletePlace'),
    onDelete: () =>
      deleteRecord('safe-places', place.id, {
        label: place.name,
        undoMessage: t('common.deleted', { name: place.name }),
      }),
  };

  return (
    <EditorScreen
      title={t(place ? 'safety.editPlace' : 'safety.newPlace')}
      form={form}
      onSave={handleSave}
      deleteAction={deleteAction}
    >
      <EmergencyNote />
      <Card>
        <TextField control={form.control} name="name" label={t('safety.placeName')} isTitle />
      </Card>
      <Controller
        control={form.control}
        name="kind"
        render={({ field }) => (
          <ChipScroller>
            {PLACE_KINDS.map((kind) => (
              <Chip
                key={kind}
                color="safety"
                icon={PLACE_ICONS[kind]}
                label={t(`safety.kind.${kind}`)}
                isSelected={kind === field.value}
                onPress={() => selectKind(kind)}
              />
            ))}
          </ChipScroller>
        )}
      />
      <PlacePicker form={form} />
    </EditorScreen>
  );
}
