-- Details that diners put right and a moderator approved. They outrank whatever a file says.
ALTER TABLE restaurants ADD corrections jsonb NOT NULL DEFAULT '{}';

-- How each source last listed a place, by which its next file is recognised even after a correction.
CREATE TABLE listings (
  -- No foreign key: an import writes these before the places, so as to hold the places' locks briefly.
  provider_id text COLLATE "C",
  source text,
  source_id text,
  name_key text NOT NULL,
  address_key text,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  PRIMARY KEY (provider_id, source)
);

CREATE FUNCTION details_of(place restaurants) RETURNS jsonb LANGUAGE sql STABLE
  RETURN jsonb_build_object(
    'name', place.name, 'category', place.category, 'menuKeywords', place.menu_keywords, 'address', place.address,
    'area', place.area, 'lat', place.lat, 'lng', place.lng, 'closed', place.closed);
