CREATE TABLE restaurants (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  provider_id text COLLATE "C" NOT NULL UNIQUE,
  name text NOT NULL,
  category text NOT NULL,
  menu_keywords text[] NOT NULL DEFAULT '{}',
  address text,
  area text,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  closed boolean NOT NULL DEFAULT false,
  in_city boolean NOT NULL DEFAULT true,
  last_synced timestamptz NOT NULL DEFAULT now()
);
