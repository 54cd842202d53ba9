-- A teleconsult slot, kept for a patient while they pay.
create table holds (
  id uuid primary key default new_id(),
  user_id uuid references users on delete set null,
  member_id uuid references members on delete set null,
  doctor_id uuid not null references doctors,
  slot_id uuid references slots on delete set null,
  start timestamptz not null,
  ends_at timestamptz not null,
  mode text not null check (mode in ('video', 'audio')),
  -- Kept only while held: it then moves to the appointment, or is dropped.
  reason text,
  instant boolean not null,
  charge_id uuid not null unique references charges,
  status text not null default 'held' check (status in ('held', 'booked', 'released')),
  appointment_id uuid references appointments,
  consented_at timestamptz not null,
  expires_at timestamptz not null,
  check ((status = 'booked') = (appointment_id is not null))
);
create unique index one_hold_an_account on holds (user_id) where status = 'held';
create index on holds (user_id);
create index on holds (member_id);
create index on holds (slot_id);

create index on doctors (available_until) where available_until is not null;
create index unattended_teleconsults on appointments (start)
  where kind = 'tele' and doctor_joined_at is null and status in ('booked', 'confirmed');

-- Who is in a room. Each connection has a new id, and a role has one seat, so a room holds two.
create table call_seats (
  id uuid primary key default new_id(),
  appointment_id uuid not null references appointments,
  role text not null check (role in ('patient', 'doctor')),
  taken_at timestamptz not null,
  seen_at timestamptz not null,
  unique (appointment_id, role)
);

-- Signals on their way to a seat. They name network addresses, so they stay out of the WAL.
create unlogged table call_signals (
  to_seat uuid references call_seats on delete cascade,
  id bigint generated always as identity,
  from_seat uuid not null,
  body text not null,
  primary key (to_seat, id)
);
