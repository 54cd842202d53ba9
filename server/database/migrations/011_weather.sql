create table weather (
  city_id text not null references cities,
  -- Part of the key, so that a reading never takes on figures that were only forecast for its time.
  is_forecast boolean not null,
  time timestamptz not null,
  temp_c float8,
  aqi int check (aqi between 0 and 500),
  condition text,
  primary key (city_id, is_forecast, time)
);
