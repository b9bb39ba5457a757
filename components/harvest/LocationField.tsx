import { formatDistance } from '@ptarmigan/domain/geo/formatDistance';
import type { Coordinate } from '@ptarmigan/domain/geo/geometry';
import { formatHarvestLocation } from '@ptarmigan/domain/harvests/formatHarvest';
import type { HarvestLocation } from '@ptarmigan/domain/harvests/harvest';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AreaChoices } from '@/components/location/AreaChoices';
import { LocationPicker } from '@/components/map/LocationPicker';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Field, InputFrame } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useApp } from '@/hooks/useApp';
import type { HarvestLocationState } from '@/hooks/useHarvestLocation';
import { useLocationAccess } from '@/hooks/useLocation';
import type { FixResult } from '@/state/locationStore';

import { FIELD_LABELS } from './harvestAppearance';

function FixFailureBanner({ status }: Pick<FixResult, 'status'>): ReactNode {
  const { isBlocked, restoreAccess } = useLocationAccess();
  if (status === 'noFix') {
    return <Banner kind="warning" message="No GPS position. Move under open sky and try again." />;
  }
  if (status === 'found' || !isBlocked) return null;
  return (
    <Banner
      kind="info"
      title={status === 'denied' ? 'Location permission denied' : 'Location is turned off'}
      message="You can submit without GPS."
      action={{ label: 'Turn on', onPress: restoreAccess }}
    />
  );
}

interface LocationFieldProps {
  location: HarvestLocation;
  error: string | undefined;
  state: HarvestLocationState;
}

export function LocationField({ location, error, state }: LocationFieldProps): ReactNode {
  const { isLocating, fixResult, uncertainArea, locateWithGps, cancelFix, confirmArea } = state;
  const hasMap = useApp().device.MapView !== null;
  const [isPicking, setIsPicking] = useState(false);

  function setCoordinate(coordinate: Coordinate | null): void {
    setIsPicking(false);
    state.setCoordinate(coordinate);
  }

  const { lat, lon } = location;
  const locationText = formatHarvestLocation(location);
  const accuracyHint =
    fixResult?.status === 'found'
      ? `Accurate to about ${formatDistance(fixResult.fix.accuracyMeters)}`
      : undefined;

  return (
    <Field
      label={FIELD_LABELS.lat}
      error={error}
      hint={isLocating ? 'Finding your position. Wait for it before you submit.' : accuracyHint}
    >
      <Column gap="sm">
        {(locationText !== null || error !== undefined) && (
          <InputFrame invalid={error !== undefined}>
            <Text style={styles.value}>{locationText ?? 'Not recorded'}</Text>
            <IconButton
              icon="close"
              color="faint"
              accessibilityLabel="Remove location"
              onPress={() => setCoordinate(null)}
            />
          </InputFrame>
        )}
        {/* Not a dialog: iOS cannot present one while the map picker is closing. */}
        {uncertainArea && <AreaChoices resolution={uncertainArea} onConfirm={confirmArea} />}
        <Row wrap>
          <Button
            label={isLocating ? 'Stop GPS' : 'Use GPS'}
            icon={isLocating ? 'close' : 'crosshairs-gps'}
            variant="secondary"
            onPress={isLocating ? cancelFix : locateWithGps}
            style={styles.button}
          />
          {hasMap && (
            <Button
              label="Pick on map"
              icon="map-marker-outline"
              variant="secondary"
              onPress={() => setIsPicking(true)}
              style={styles.button}
            />
          )}
        </Row>
        {fixResult && <FixFailureBanner status={fixResult.status} />}
      </Column>
      <LocationPicker
        visible={isPicking}
        initialCoordinate={lat === null || lon === null || error ? null : { lat, lon }}
        onPick={setCoordinate}
        onDismiss={() => setIsPicking(false)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, padding: spacing.md },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
