// Which of an extract's elements the routing engine needs. Each test takes a cursor of blockCursor.js.

const MAIN_ROAD = /^(motorway|trunk|primary|secondary)(_link)?$/;
const CROSSINGS = ['ferry', 'shuttle_train'];

const isCrossing = (way) => CROSSINGS.includes(way.tag('route'));

export const isRoad = (way) => way.tag('highway') !== undefined || isCrossing(way);

/** A road that a drive from one town to another is likely to take. */
export const isMainRoad = (way) => MAIN_ROAD.test(way.tag('highway') ?? '') || isCrossing(way);

export const isTurnRule = (relation) => relation.tag('type')?.startsWith('restriction') ?? false;
