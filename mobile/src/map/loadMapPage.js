/** On the web the page is a chunk of its own, which keeps Leaflet out of the first load. */
export const loadMapPage = async () => (await import('../../generated/mapPage.js')).MAP_PAGE;
