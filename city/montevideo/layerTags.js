const ROADS = {
  trunk: { highway: ['trunk', 'trunk_link'] },
  primary: { highway: ['primary', 'primary_link'] },
  secondary: { highway: ['secondary', 'secondary_link'] },
  tertiary: { highway: ['tertiary', 'tertiary_link'] },
  minor: { highway: ['residential', 'living_street', 'unclassified', 'road'] },
  service: { highway: ['service'] },
  track: { highway: ['track'] },
  path: { highway: ['pedestrian', 'footway', 'path', 'steps', 'cycleway'] },
};

/**
 * The OpenMapTiles layers that we fill: the shape of each, and for each of its classes the OpenStreetMap tags that
 * put a feature in it. A feature's subclass is the value of the tag that matched.
 */
export const LAYERS = {
  water: {
    shape: 'Polygon',
    classes: { ocean: { place: ['sea'] }, lake: { natural: ['water'] }, river: { waterway: ['riverbank'] } },
  },
  waterway: {
    shape: 'LineString',
    classes: { river: { waterway: ['river'] }, canal: { waterway: ['canal'] }, stream: { waterway: ['stream'] } },
  },
  landcover: {
    shape: 'Polygon',
    classes: {
      grass: { leisure: ['park', 'garden', 'golf_course'], landuse: ['grass', 'recreation_ground', 'meadow'] },
      wood: { landuse: ['forest'] },
      wetland: { natural: ['wetland'] },
      sand: { natural: ['sand', 'beach'] },
    },
  },
  landuse: {
    shape: 'Polygon',
    classes: {
      school: { amenity: ['school'] },
      university: { amenity: ['university'] },
      hospital: { amenity: ['hospital'] },
      stadium: { leisure: ['stadium'] },
      pitch: { leisure: ['pitch'] },
      cemetery: { landuse: ['cemetery'] },
      zoo: { tourism: ['zoo'] },
    },
  },
  aeroway: { shape: 'LineString', classes: { runway: { aeroway: ['runway'] }, taxiway: { aeroway: ['taxiway'] } } },
  transportation: {
    shape: 'LineString',
    classes: { ...ROADS, rail: { railway: ['rail'] }, pier: { man_made: ['pier', 'breakwater'] } },
  },
  transportation_name: { shape: 'LineString', classes: ROADS },
  place: {
    shape: 'Point',
    classes: {
      city: { capital: ['yes'] },
      town: { place: ['city', 'town'] },
      suburb: { place: ['suburb'] },
      neighbourhood: { place: ['neighbourhood'] },
    },
  },
  poi: {
    shape: 'Point',
    classes: {
      park: { leisure: ['park'], place: ['square'] },
      attraction: { tourism: ['attraction'] },
      museum: { tourism: ['museum'] },
      theatre: { amenity: ['theatre'] },
      stadium: { leisure: ['stadium'] },
      college: { amenity: ['university'] },
      railway: { railway: ['station', 'halt'] },
      bus: { amenity: ['bus_station'] },
      shop: { shop: ['mall'] },
    },
  },
};
