import type { Position } from '@ptarmigan/domain/geo/geometry';
import type { Feature } from 'geojson';

/** Each route is model-placed "lat lon" waypoints: the towns, junctions and passes that it joins. */
const HIGHWAYS = {
  // The border, Northway Junction, Tok, Dot Lake, Delta Junction
  'Alaska Highway': `62.62 -141.0, 62.8 -141.4, 63.01 -141.8, 63.2 -142.2, 63.31 -142.6,
    63.337 -142.985, 63.36 -143.4, 63.4 -143.78, 63.663 -144.049, 63.7 -144.6, 63.82 -145.0,
    64.038 -145.732`,
  // Livengood, the Yukon River bridge, Coldfoot, Atigun Pass, Deadhorse
  'Dalton Highway': `65.49 -148.66, 65.68 -149.1, 65.88 -149.72, 66.1 -150.16, 66.36 -150.47,
    66.56 -150.81, 66.8 -150.68, 67.02 -150.29, 67.251 -150.174, 67.42 -150.07, 67.6 -149.8,
    68.0 -149.75, 68.13 -149.48, 68.45 -149.36, 68.64 -149.52, 68.85 -148.85, 69.42 -148.68,
    69.85 -148.76, 70.21 -148.418`,
  // Paxson, Tangle Lakes, the Maclaren and Susitna bridges, Cantwell
  'Denali Highway': `63.033 -145.498, 63.08 -145.64, 63.04 -145.88, 63.05 -146.02, 63.08 -146.2,
    63.09 -146.43, 63.12 -146.53, 63.04 -146.87, 63.05 -147.25, 63.1 -147.52, 63.2 -147.65,
    63.28 -148.05, 63.39 -148.45, 63.38 -148.7, 63.39 -148.9`,
  // Kenny Lake, Chitina
  'Edgerton Highway': '61.66 -145.18, 61.738 -144.945, 61.65 -144.65, 61.516 -144.437',
  // Fox, Livengood, Manley Hot Springs
  'Elliott Highway': `64.958 -147.618, 65.09 -147.73, 65.18 -148.05, 65.38 -148.27, 65.51 -148.55,
    65.49 -148.66, 65.3 -149.1, 65.22 -149.55, 65.16 -150.2, 65.001 -150.634`,
  // Anchorage, Eagle River, Palmer, Sutton, Eureka Summit, Glennallen
  'Glenn Highway': `61.217 -149.87, 61.24 -149.7, 61.322 -149.567, 61.45 -149.37, 61.49 -149.24,
    61.56 -149.25, 61.6 -149.113, 61.68 -149.05, 61.711 -148.894, 61.79 -148.46, 61.8 -147.8,
    61.82 -147.45, 61.94 -147.17, 61.99 -146.77, 62.07 -146.35, 62.109 -145.546, 62.108 -145.475`,
  // Haines, Klukwan, the border
  'Haines Highway': '59.236 -135.445, 59.28 -135.65, 59.399 -135.894, 59.42 -136.1, 59.45 -136.36',
  // Skagway, White Pass
  'Klondike Highway': '59.458 -135.314, 59.53 -135.22, 59.63 -135.16',
  // Wasilla, Willow, Trapper Creek, Cantwell, Healy, Nenana, Fairbanks
  'Parks Highway': `61.56 -149.25, 61.581 -149.439, 61.63 -149.818, 61.75 -150.05, 62.13 -150.05,
    62.311 -150.246, 62.57 -150.23, 62.75 -150.12, 62.98 -149.64, 63.25 -149.26, 63.39 -148.9,
    63.6 -148.8, 63.73 -148.89, 63.87 -149.02, 64.2 -149.28, 64.33 -149.07, 64.56 -149.1,
    64.72 -148.6, 64.847 -148.014, 64.838 -147.716`,
  // Valdez, Thompson Pass, Copper Center, Gulkana, Paxson, Delta Junction, North Pole, Fairbanks
  'Richardson Highway': `61.137 -146.347, 61.13 -146.22, 61.07 -145.95, 61.13 -145.73, 61.25 -145.28,
    61.45 -145.12, 61.66 -145.18, 61.955 -145.32, 62.108 -145.475, 62.29 -145.36, 62.53 -145.51,
    62.85 -145.47, 63.033 -145.498, 63.17 -145.53, 63.33 -145.73, 63.53 -145.86, 63.8 -145.78,
    64.038 -145.732, 64.153 -145.842, 64.29 -146.35, 64.36 -146.85, 64.529 -146.98,
    64.751 -147.349, 64.838 -147.716`,
  // Seward, Moose Pass, Turnagain Pass, Portage, Girdwood, Anchorage
  'Seward Highway': `60.104 -149.442, 60.34 -149.34, 60.488 -149.367, 60.535 -149.54, 60.65 -149.49,
    60.78 -149.43, 60.73 -149.3, 60.8 -149.18, 60.82 -148.97, 60.945 -149.17, 60.99 -149.5,
    61.08 -149.83, 61.217 -149.87`,
  // Fairbanks, Fox, Chatanika, Eagle Summit, Central, Circle
  'Steese Highway': `64.838 -147.716, 64.958 -147.618, 65.11 -147.47, 65.22 -147.1, 65.29 -146.5,
    65.4 -145.97, 65.48 -145.41, 65.572 -144.803, 65.7 -144.35, 65.825 -144.06`,
  // Cooper Landing, Sterling, Soldotna, Ninilchik, Anchor Point, Homer
  'Sterling Highway': `60.535 -149.54, 60.491 -149.833, 60.49 -150.1, 60.53 -150.4, 60.538 -150.758,
    60.488 -151.058, 60.32 -151.26, 60.231 -151.38, 60.05 -151.64, 59.777 -151.82, 59.68 -151.68,
    59.648 -151.548`,
  // Tetlin Junction, Chicken, Eagle
  'Taylor Highway': `63.31 -142.6, 63.67 -142.28, 63.9 -142.2, 64.073 -141.936, 64.07 -141.63,
    64.16 -141.36, 64.31 -141.41, 64.55 -141.22, 64.788 -141.2`,
  // Gakona, Chistochina, Slana, Mentasta Pass, Tok
  'Tok Cutoff': `62.29 -145.36, 62.36 -145.1, 62.565 -144.665, 62.68 -144.35, 62.72 -143.97,
    62.9 -143.67, 62.98 -143.36, 63.15 -143.22, 63.337 -142.985`,
};

const MAJOR_ROADS = {
  'Chena Hot Springs Road':
    '64.89 -147.67, 64.877 -147.038, 64.9 -146.4, 64.98 -146.2, 65.053 -146.056',
  'Denali Park Road': `63.73 -148.89, 63.73 -149.3, 63.66 -149.57, 63.55 -149.66, 63.52 -150.04,
    63.43 -150.31, 63.45 -150.85, 63.525 -150.958`,
  'Hope Road': '60.78 -149.43, 60.89 -149.44, 60.92 -149.64',
  'Kenai Spur Highway': '60.488 -151.058, 60.56 -151.13, 60.56 -151.258, 60.639 -151.32',
  'McCarthy Road': '61.516 -144.437, 61.49 -144.02, 61.37 -143.65, 61.38 -143.2, 61.433 -142.922',
  'Nabesna Road': '62.72 -143.97, 62.58 -143.55, 62.5 -143.15, 62.372 -143.009',
  'Nome-Council Road': `64.505 -165.4, 64.46 -165.0, 64.561 -164.439, 64.7 -164.25, 64.72 -163.98,
    64.895 -163.676`,
  'Nome-Teller Road': '64.505 -165.4, 64.63 -165.75, 64.8 -166.1, 65.05 -166.2, 65.255 -166.35',
  'Talkeetna Spur Road': '62.13 -150.05, 62.25 -150.07, 62.324 -150.109',
};

function parseRoute(route: string): Position[] {
  return route.split(',').map((waypoint) => {
    const [lat, lon] = waypoint.trim().split(' ');
    return [Number(lon), Number(lat)];
  });
}

function buildRoads(routesByName: Record<string, string>, roadClass: string): Feature[] {
  return Object.entries(routesByName).map(([name, route]) => ({
    type: 'Feature',
    properties: { name, class: roadClass },
    geometry: { type: 'LineString', coordinates: parseRoute(route) },
  }));
}

export function buildSampleRoads(): Feature[] {
  return [...buildRoads(HIGHWAYS, 'highway'), ...buildRoads(MAJOR_ROADS, 'major')];
}
