import type { ReactNode } from 'react';

import type { MapViewProps } from '../../mapView';

/** Metro chooses the `.ios` or `.android` file, so each bundle holds one map library. */
export function PhoneMapView(props: MapViewProps): ReactNode;
