-- The SQL form of rules/match.js, for ordering inside a query. A property test holds the two together.
-- `gap` is the sum of the three axis differences, or null for a place with no taste average.
CREATE FUNCTION match_percent(gap float8, weight integer) RETURNS integer LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN floor(60 - 5 * coalesce(gap, 6) + 0.4::float8 * weight + 0.500000001::float8)::integer;
