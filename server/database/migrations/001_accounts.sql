-- A version 7 UUID with microseconds, so ids sort in the order they were made and page by themselves.
create function new_id() returns uuid language plpgsql as $$
declare
  micros bigint := extract(epoch from clock_timestamp()) * 1000000;
begin
  return lpad(to_hex(micros / 1000), 12, '0') || '7' || lpad(to_hex(micros % 1000 * 4), 3, '0')
    || right(gen_random_uuid()::text, 17);
end $$;

-- A phone as it is searched for: with its +91, and with a 0 in place of that.
create function phone_spellings(phone text) returns text language sql immutable
return phone || ' ' || replace(phone, '+91', '0');

create table cities (
  id text primary key,
  name text not null,
  lat float8 not null check (lat between -90 and 90),
  lon float8 not null check (lon between -180 and 180)
);

create table partners (
  id uuid primary key default new_id(),
  code text not null unique,
  type text not null check (type in ('pharmacy', 'lab', 'hospital', 'clinic')),
  name text not null,
  city_id text not null references cities,
  licence_no text not null check (licence_no <> ''),
  licence_expiry date,
  address text not null,
  locality text,
  phone text not null,
  lat float8 not null check (lat between -90 and 90),
  lon float8 not null check (lon between -180 and 180),
  accredited boolean not null default false,
  active boolean not null default true,
  offer boolean not null default true
);
create index on partners (city_id, type);

create table users (
  id uuid primary key default new_id(),
  phone text not null unique check (phone ~ '^\+91[6-9][0-9]{9}$'),
  name text,
  role text not null default 'patient'
    check (role in ('patient', 'doctor', 'partner', 'concierge')),
  city_id text references cities,
  -- True once the user chose the city, after which location never changes it.
  city_picked boolean not null default false,
  partner_id uuid references partners,
  active boolean not null default true,
  language text not null default 'en' check (language in ('en', 'hi')),
  -- Set only once confirmed.
  email text,
  -- The 'topic:channel' pairs that the user switched off.
  muted text[] not null default '{}',
  created_at timestamptz not null default now(),
  deletion_requested_at timestamptz,
  check (role <> 'partner' or partner_id is not null),
  check (role <> 'concierge' or city_id is not null)
);
create index on users (city_id) where role = 'concierge';
create index on users (deletion_requested_at) where deletion_requested_at is not null;

create table sessions (
  token_hash text primary key,
  user_id uuid not null references users on delete cascade,
  last_used_at timestamptz not null
);
create index on sessions (user_id);

-- One-time codes. A row outlives its code by an hour, because the sending limits count rows.
create table codes (
  id uuid primary key default new_id(),
  recipient_hash text not null,
  address_hash text not null,
  code_hash text not null,
  tries int not null default 0,
  used boolean not null default false,
  created_at timestamptz not null
);
create index on codes (recipient_hash, id);
create index on codes (address_hash, created_at);

create table members (
  id uuid primary key default new_id(),
  owner_id uuid not null references users on delete cascade,
  name text,
  relation text not null check (relation in ('self', 'spouse', 'child', 'parent', 'other')),
  dob date,
  sex text check (sex in ('male', 'female')),
  height_cm float8 check (height_cm between 50 and 250),
  city_id text references cities,
  phone text,
  allergies text,
  check (relation = 'self' or name is not null)
);
create index on members (owner_id);
create unique index one_self_an_account on members (owner_id) where relation = 'self';

create table addresses (
  id uuid primary key default new_id(),
  owner_id uuid not null references users on delete cascade,
  label text,
  line text not null,
  city_id text not null references cities,
  pin_code text not null check (pin_code ~ '^[1-9][0-9]{5}$')
);
create index on addresses (owner_id);

create table idempotency_keys (
  user_id uuid references users on delete cascade,
  key text,
  fingerprint text not null,
  result_id uuid,
  created_at timestamptz not null,
  primary key (user_id, key)
);
