import { computeViewBox, unprojectFromPoints } from '@ptarmigan/domain/map/camera';
import { LABEL_METRICS, measureLabel } from '@ptarmigan/domain/map/labelBox';
import { listCandidatePlaces, type LabelledPlaces } from '@ptarmigan/domain/map/labelledPlaces';

import type { LabelBox } from './drawing/labelGeometry';
import { getMetatileOrigin, METATILE_POINTS, projectToMetatile, type Metatile } from './metatiles';

/** The name of a place this far outside a metatile can reach into it. */
const MARGIN_POINTS = 100;
const SEARCH_POINTS = METATILE_POINTS + 2 * MARGIN_POINTS;

/** The boxes in which the app may draw the names of `places` over `metatile`. */
export function listPlaceBoxes(places: LabelledPlaces, metatile: Metatile): LabelBox[] {
  const { zoom } = metatile;
  const origin = getMetatileOrigin(metatile);
  const centerPoint = { x: origin.x + METATILE_POINTS / 2, y: origin.y + METATILE_POINTS / 2 };
  const searchBox = computeViewBox(
    { center: unprojectFromPoints(centerPoint, zoom), zoom },
    { width: SEARCH_POINTS, height: SEARCH_POINTS },
  );
  return listCandidatePlaces(places, zoom, searchBox).map((place) => {
    const { x, y } = projectToMetatile(place, metatile);
    const { width, height } = measureLabel({ kind: place.kind, text: place.name });
    return { x, y: y + LABEL_METRICS[place.kind].offsetY, width, height, angle: 0 };
  });
}
