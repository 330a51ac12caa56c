import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { type UseFormReturn, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isMapAvailable, MapCard, PlaceMarker } from './MapCard';
import { formatDistance } from './descriptions';
import { locatePhone } from './device';
import { getMapBounds } from './geometry';
import { parseCoordinates, type PlaceValues } from './placeForm';
import { MAX_RADIUS_M, MIN_RADIUS_M, MIN_RELIABLE_RADIUS_M } from './types';
import { offerSettingsAfterDenial } from './useSender';

import { Button, Card, FieldGroup, FieldMessage, Notice, TextField } from '@/components';
import type { Coordinates } from '@/platform/interfaces/location';
import { useOnlineAction } from '@/store/onlineAction';
import { useRecords } from '@/store/records';
import { showToast } from '@/store/toast';
import { size, spacing, useTheme } from '@/theme';

const RADIUS_STEP_M = 25;
/** Five decimals are about one metre. */
const COORDINATE_DECIMALS = 5;
const UPDATE_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** The centre and radius of a Safe Place. The centre can also be set without the map. */
export function PlacePicker({ form }: { form: UseFormReturn<PlaceValues> }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { control, setValue } = form;
  const places = useRecords('safe-places');
  const [lat, lng, radius_m, kind] = useWatch({
    control,
    name: ['lat', 'lng', 'radius_m', 'kind'],
  });
  const { isSubmitted } = useFormState({ control });
  // The map zooms when the thumb is released, so that the circle visibly grows while it moves.
  const [settledRadiusM, setSettledRadiusM] = useState(radius_m);
  const pin = parseCoordinates(lat, lng);

  function dropPin(coordinates: Coordinates): void {
    setValue('lat', coordinates.lat.toFixed(COORDINATE_DECIMALS), UPDATE_OPTIONS);
    setValue('lng', coordinates.lng.toFixed(COORDINATE_DECIMALS), UPDATE_OPTIONS);
  }

  const locate = useOnlineAction(async () => {
    const result = await locatePhone();
    if (result === 'denied') offerSettingsAfterDenial();
    else if (result === 'noPosition') showToast(t('safety.noPosition'));
    else dropPin(result);
  });

  const pinHint = t(isMapAvailable() ? 'safety.pinHint' : 'safety.noMapHint');

  return (
    <>
      <MapCard
        label={t('safety.pinMap')}
        bounds={getMapBounds(pin ? [{ ...pin, radius_m: settledRadiusM }] : places)}
        circles={pin ? [{ id: 'pin', ...pin, radius_m }] : []}
        markers={pin ? [{ id: 'pin', ...pin, content: <PlaceMarker kind={kind} /> }] : []}
        onPress={dropPin}
      />
      <View style={styles.hint}>
        <FieldMessage hint={pinHint} error={isSubmitted && !pin ? pinHint : undefined} />
      </View>
      <Button
        isCompact
        variant="tinted"
        color="safety"
        icon="navigate"
        label={t('safety.useMyLocation')}
        isLoading={locate.isRunning}
        onPress={locate.run}
      />
      <Card>
        <FieldGroup
          label={t('safety.radiusValue', { distance: formatDistance(radius_m) })}
          hint={radius_m < MIN_RELIABLE_RADIUS_M ? undefined : t('safety.radiusHint')}
        >
          <Slider
            accessibilityLabel={t('safety.radius')}
            minimumValue={MIN_RADIUS_M}
            maximumValue={MAX_RADIUS_M}
            step={RADIUS_STEP_M}
            value={settledRadiusM}
            tapToSeek
            minimumTrackTintColor={colors.safety}
            maximumTrackTintColor={colors.border}
            thumbTintColor={colors.safety}
            onValueChange={(value) => setValue('radius_m', Math.round(value), UPDATE_OPTIONS)}
            onSlidingComplete={setSettledRadiusM}
            style={styles.slider}
          />
          {radius_m < MIN_RELIABLE_RADIUS_M && (
            <Notice color="rewards" icon="warning-outline" message={t('safety.radiusHint')} />
          )}
        </FieldGroup>
      </Card>
      <Card>
        <TextField
          control={control}
          name="lat"
          label={t('safety.latitude')}
          keyboardType="numbers-and-punctuation"
        />
        <TextField
          control={control}
          name="lng"
          label={t('safety.longitude')}
          keyboardType="numbers-and-punctuation"
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.xs },
  slider: { minHeight: size.touchTarget },
});
