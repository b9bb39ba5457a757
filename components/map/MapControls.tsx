import type { Coordinate, LocationFix } from '@ptarmigan/domain/geo/geometry';
import { isWithinPanLimits, MAX_ZOOM, MIN_ZOOM } from '@ptarmigan/domain/map/camera';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, type ColorName } from '@/constants/theme';
import { useFixRequest, useLocationAccess } from '@/hooks/useLocation';

import { MapPanel } from './MapPanel';

interface ControlButtonProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  disabled: boolean;
  busy?: boolean;
  onPress: () => void;
}

function ControlButton({
  icon,
  label,
  color = 'text',
  disabled,
  busy = false,
  onPress,
}: ControlButtonProps): ReactNode {
  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      {busy ? (
        <ActivityIndicator color={colors[color]} aria-hidden />
      ) : (
        <Icon name={icon} size={22} color={disabled ? 'fieldBorder' : color} />
      )}
    </Touchable>
  );
}

interface ZoomControlProps {
  zoom: number;
  onChange: (zoom: number) => void;
}

/** Steps to whole zooms, at which tiles are sharpest. */
export function ZoomControl({ zoom, onChange }: ZoomControlProps): ReactNode {
  return (
    <MapPanel>
      <ControlButton
        icon="plus"
        label="Zoom in"
        disabled={zoom >= MAX_ZOOM}
        onPress={() => onChange(Math.round(zoom) + 1)}
      />
      <View style={styles.divider} />
      <ControlButton
        icon="minus"
        label="Zoom out"
        disabled={zoom <= MIN_ZOOM}
        onPress={() => onChange(Math.round(zoom) - 1)}
      />
    </MapPanel>
  );
}

interface LocateControlProps {
  /** The position that the map shows, if it has one yet. */
  position: LocationFix | null;
  isFollowing: boolean;
  onLocate: (coordinate: Coordinate) => void;
  onStopFollowing: () => void;
  onFailure: (message: string) => void;
}

export function LocateControl(props: LocateControlProps): ReactNode {
  const { position, isFollowing, onLocate, onStopFollowing, onFailure } = props;
  const { isBlocked } = useLocationAccess();
  const { requestFix, cancelFix, isLocating } = useFixRequest();

  function reportFix({ lat, lon }: LocationFix): void {
    if (isWithinPanLimits({ lat, lon })) onLocate({ lat, lon });
    else onFailure('You are outside the area that this map covers.');
  }

  async function locateUser(): Promise<void> {
    if (position) return reportFix(position);
    const result = await requestFix();
    if (result.status === 'found') reportFix(result.fix);
    if (result.status === 'noFix') onFailure('No GPS signal. Try again under open sky.');
  }

  if (isFollowing && !isBlocked) {
    return (
      <MapPanel style={styles.following}>
        <ControlButton
          icon="crosshairs-gps"
          label="Stop following my position"
          disabled={false}
          onPress={onStopFollowing}
        />
      </MapPanel>
    );
  }
  return (
    <MapPanel>
      <ControlButton
        icon={isBlocked ? 'crosshairs-off' : 'crosshairs-gps'}
        label={isLocating ? 'Stop looking for my position' : 'Show my position'}
        color="blue"
        disabled={isBlocked}
        busy={isLocating}
        onPress={isLocating ? cancelFix : locateUser}
      />
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  following: { backgroundColor: colors.mapPosition },
  divider: { height: 1, backgroundColor: colors.softHairline },
});
