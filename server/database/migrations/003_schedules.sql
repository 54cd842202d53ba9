create extension if not exists btree_gist;
create extension if not exists pg_trgm;

create table doctors (
  id uuid primary key default new_id(),
  user_id uuid unique references users on delete set null,
  name text not null,
  specialty text not null,
  registration_no text not null,
  qualifications text,
  practising_since int,
  partner_id uuid references partners,
  fee_paise int not null default 0 check (fee_paise >= 0),
  tele_fee_paise int not null default 0 check (tele_fee_paise = 0 or tele_fee_paise >= 100),
  tele_enabled boolean generated always as (tele_fee_paise > 0) stored,
  available_until timestamptz,
  active boolean not null default true
);
create index on doctors (partner_id);
create index on doctors (name, id);
create index on doctors (specialty) include (partner_id, tele_enabled) where active;
create index on doctors using gin (lower(name || ' ' || specialty) gin_trgm_ops) with (fastupdate = off);
create index on partners using gin (lower(name) gin_trgm_ops) with (fastupdate = off);

-- In the tables below, owner_id is a doctor's id or a lab's partner id.
create table schedules (
  owner_id uuid primary key,
  owner_type text not null check (owner_type in ('doctor', 'lab')),
  -- The day on which its slots were last made for the days ahead.
  filled_on date
);
create index on schedules (filled_on);

create table weekly_hours (
  id uuid primary key default new_id(),
  owner_type text not null check (owner_type in ('doctor', 'lab')),
  owner_id uuid not null,
  -- Monday is 1. Minutes count from midnight in India.
  weekday int not null check (weekday between 1 and 7),
  from_minute int not null check (from_minute >= 0),
  to_minute int not null check (to_minute <= 1440),
  minutes int not null check (minutes > 0),
  mode text not null check (mode in ('in_person', 'video', 'audio', 'lab')),
  seats int not null default 1 check (seats > 0),
  check (from_minute + minutes <= to_minute)
);
create index on weekly_hours (owner_id);

create table leaves (
  id uuid primary key default new_id(),
  owner_id uuid not null,
  first_date date not null,
  last_date date not null check (last_date >= first_date)
);
create index on leaves (owner_id);

-- No index names `booked`, and pages keep some room, so claiming a slot touches no index.
create table slots (
  id uuid primary key default new_id(),
  owner_type text not null check (owner_type in ('doctor', 'lab')),
  owner_id uuid not null,
  start timestamptz not null,
  ends_at timestamptz not null check (ends_at > start),
  mode text not null check (mode in ('in_person', 'video', 'audio', 'lab')),
  seat int not null default 1,
  -- Taken by an appointment or a teleconsult hold.
  booked boolean not null default false,
  -- Withdrawn by staff.
  blocked boolean not null default false,
  one_off boolean not null default false,
  check ((owner_type = 'lab') = (mode = 'lab')),
  unique (owner_id, start, seat),
  constraint doctor_slots_never_overlap
    exclude using gist (owner_id with =, tstzrange(start, ends_at) with &&)
    where (owner_type = 'doctor')
) with (fillfactor = 90);

-- Slots that staff removed while a picker may still show them. They are kept until their day ends.
create table withdrawn_slots (
  id uuid primary key,
  owner_id uuid not null,
  start timestamptz not null
);
create index on withdrawn_slots (owner_id, start);
