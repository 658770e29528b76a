export const PLACE_TYPES = ['restaurant', 'grocery', 'event', 'lodging', 'parking', 'food_truck', 'activity', 'other'];

/** A journey is a stop, but never a place. */
export const STOP_TYPES = [...PLACE_TYPES, 'transport'];

/** Strongest claim first. */
export const GF_LEVELS = ['dedicated', 'gf_menu', 'options', 'unknown'];

export const LISTED_LEVELS = GF_LEVELS.filter((level) => level !== 'unknown');

export const PLACE_LIMITS = { pins: 2000, saved: 5000 };

export const isFoodType = (type) => type === 'restaurant' || type === 'food_truck';

/** A place that is under review keeps its stops but loses its claim. */
export const hasGlutenClaim = (place) => Boolean(place) && !place.hidden && place.gfLevel !== 'unknown';
