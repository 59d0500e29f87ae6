import { formatCoordinates } from '@packstring/rules/geo';

import { findByName } from './byName.js';
import { nearestTown } from './byPosition.js';
import { readCoordinates } from './coordinates.js';
import { loadGazetteer } from './gazetteer.js';

const IN_TOWN_MILES = 3;

/** "Meeker, CO" for a point in or around that town. Far from any town, the point's rounded coordinates. */
export async function labelNear(point) {
    return nearestTown(await loadGazetteer(), point)?.label ?? `${point.lat.toFixed(2)}, ${point.lng.toFixed(2)}`;
}

/** The point itself as a place, such as "12 mi from Meeker, CO". */
export async function describePoint({ lat, lng }) {
    const town = nearestTown(await loadGazetteer(), { lat, lng });
    if (!town) return { label: formatCoordinates({ lat, lng }), lat, lng };
    return {
        label: town.miles < IN_TOWN_MILES ? town.label : `${Math.round(town.miles)} mi from ${town.label}`,
        lat,
        lng,
    };
}

export async function findPlaces(query) {
    const point = readCoordinates(query);
    return point ? [await describePoint(point)] : findByName(await loadGazetteer(), query);
}
