import {ACTION_SCENES} from './action.js';
import {ARTS_SCENES} from './arts.js';
import {CITY_SCENES} from './city.js';
import {COUNTRYSIDE_SCENES} from './countryside.js';
import {CRIME_SCENES} from './crime.js';
import {DRYLANDS_SCENES} from './drylands.js';
import {FANTASY_SCENES} from './fantasy.js';
import {FESTIVITIES_SCENES} from './festivities.js';
import {FLIGHT_SCENES} from './flight.js';
import {FORESTS_SCENES} from './forests.js';
import {GOTHIC_SCENES} from './gothic.js';
import {INTERIORS_SCENES} from './interiors.js';
import {LANDMARKS_SCENES} from './landmarks.js';
import {MUSIC_SCENES} from './music.js';
import {NOIR_SCENES} from './noir.js';
import {OCCULT_SCENES} from './occult.js';
import {OUTDOORS_SCENES} from './outdoors.js';
import {ROMANCE_SCENES} from './romance.js';
import type {Scene} from './scene.js';
import {SCIENCE_SCENES} from './science.js';
import {SEA_SCENES} from './sea.js';
import {SHORE_SCENES} from './shore.js';
import {SPACE_SCENES} from './space.js';
import {SPORT_SCENES} from './sport.js';
import {SURREAL_SCENES} from './surreal.js';
import {SUSPENSE_SCENES} from './suspense.js';
import {TOWN_SCENES} from './town.js';
import {TRANSPORT_SCENES} from './transport.js';
import {UNDERWORLD_SCENES} from './underworld.js';
import {WAR_SCENES} from './war.js';

export const SCENES: Record<string, Scene> = {
  ...ACTION_SCENES,
  ...ARTS_SCENES,
  ...CITY_SCENES,
  ...COUNTRYSIDE_SCENES,
  ...CRIME_SCENES,
  ...DRYLANDS_SCENES,
  ...FANTASY_SCENES,
  ...FESTIVITIES_SCENES,
  ...FLIGHT_SCENES,
  ...FORESTS_SCENES,
  ...GOTHIC_SCENES,
  ...INTERIORS_SCENES,
  ...LANDMARKS_SCENES,
  ...MUSIC_SCENES,
  ...NOIR_SCENES,
  ...OCCULT_SCENES,
  ...OUTDOORS_SCENES,
  ...ROMANCE_SCENES,
  ...SCIENCE_SCENES,
  ...SEA_SCENES,
  ...SHORE_SCENES,
  ...SPACE_SCENES,
  ...SPORT_SCENES,
  ...SURREAL_SCENES,
  ...SUSPENSE_SCENES,
  ...TOWN_SCENES,
  ...TRANSPORT_SCENES,
  ...UNDERWORLD_SCENES,
  ...WAR_SCENES,
};
