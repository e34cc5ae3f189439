import {ABSTRACT_SCENES} from './abstract.js';
import {CITY_SCENES} from './city.js';
import {COUNTRYSIDE_SCENES} from './countryside.js';
import {CRIME_SCENES} from './crime.js';
import {FLIGHT_SCENES} from './flight.js';
import {HISTORY_SCENES} from './history.js';
import {HORROR_SCENES} from './horror.js';
import {INTERIOR_SCENES} from './interiors.js';
import {PERFORMANCE_SCENES} from './performance.js';
import type {Scene} from './scene.js';
import {SPORT_SCENES} from './sport.js';
import {TOWN_SCENES} from './town.js';
import {TRANSPORT_SCENES} from './transport.js';
import {WATER_SCENES} from './water.js';
import {WILDERNESS_SCENES} from './wilderness.js';

export const SCENES: Record<string, Scene> = {
  ...COUNTRYSIDE_SCENES,
  ...WILDERNESS_SCENES,
  ...WATER_SCENES,
  ...FLIGHT_SCENES,
  ...CITY_SCENES,
  ...TOWN_SCENES,
  ...TRANSPORT_SCENES,
  ...HISTORY_SCENES,
  ...HORROR_SCENES,
  ...CRIME_SCENES,
  ...PERFORMANCE_SCENES,
  ...SPORT_SCENES,
  ...INTERIOR_SCENES,
  ...ABSTRACT_SCENES,
};
