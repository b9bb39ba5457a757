import type { Coordinate } from '../geo/geometry';

export interface MainTown extends Coordinate {
  name: string;
}

/** The towns that people find their way by, most important first. Packages carry no population. */
export const MAIN_TOWNS: MainTown[] = [
  { name: 'Anchorage', lat: 61.22, lon: -149.9 },
  { name: 'Fairbanks', lat: 64.84, lon: -147.72 },
  { name: 'Juneau', lat: 58.3, lon: -134.42 },
  { name: 'Nome', lat: 64.5, lon: -165.41 },
  { name: 'Utqiaġvik', lat: 71.29, lon: -156.79 },
  { name: 'Bethel', lat: 60.79, lon: -161.76 },
  { name: 'Kodiak', lat: 57.79, lon: -152.41 },
  { name: 'Kotzebue', lat: 66.9, lon: -162.6 },
  { name: 'Ketchikan', lat: 55.34, lon: -131.65 },
  { name: 'Unalaska', lat: 53.87, lon: -166.53 },
  { name: 'Adak', lat: 51.88, lon: -176.65 },
  { name: 'Dillingham', lat: 59.04, lon: -158.46 },
  { name: 'Sitka', lat: 57.05, lon: -135.33 },
  { name: 'Homer', lat: 59.64, lon: -151.55 },
  { name: 'Tok', lat: 63.34, lon: -142.99 },
  { name: 'Cordova', lat: 60.54, lon: -145.76 },
  { name: 'McGrath', lat: 62.96, lon: -155.6 },
  { name: 'Galena', lat: 64.73, lon: -156.93 },
  { name: 'Fort Yukon', lat: 66.56, lon: -145.27 },
  { name: 'Deadhorse', lat: 70.21, lon: -148.42 },
  { name: 'Yakutat', lat: 59.55, lon: -139.73 },
  { name: 'Cold Bay', lat: 55.19, lon: -162.72 },
  { name: 'Wasilla', lat: 61.58, lon: -149.44 },
  { name: 'Kenai', lat: 60.55, lon: -151.26 },
  { name: 'Valdez', lat: 61.14, lon: -146.35 },
  { name: 'Seward', lat: 60.1, lon: -149.44 },
  { name: 'Glennallen', lat: 62.11, lon: -145.55 },
  { name: 'Delta Junction', lat: 64.04, lon: -145.73 },
  { name: 'Talkeetna', lat: 62.32, lon: -150.11 },
  { name: 'King Salmon', lat: 58.69, lon: -156.66 },
  { name: 'Haines', lat: 59.24, lon: -135.45 },
];
