create table appointments (
  id uuid primary key default new_id(),
  user_id uuid references users on delete set null,
  member_id uuid references members on delete set null,
  kind text not null check (kind in ('doctor', 'lab', 'tele')),
  mode text not null check (mode in ('in_person', 'video', 'audio', 'lab')),
  -- The times are copied, because the slot of a cancelled appointment may be removed.
  slot_id uuid references slots on delete set null,
  start timestamptz not null,
  ends_at timestamptz not null,
  doctor_id uuid references doctors,
  lab_test_id uuid references lab_tests,
  partner_id uuid references partners,
  listed_paise int not null,
  price_paise int not null check (price_paise between 0 and listed_paise),
  cashback_paise int not null default 0 check (cashback_paise between 0 and 20000),
  status text not null default 'booked'
    check (status in ('booked', 'confirmed', 'completed', 'cancelled', 'no_show')),
  charge_id uuid references charges,
  call_room text,
  -- Why the patient asked for a teleconsult.
  reason text,
  -- A teleconsult booked through "Available now".
  instant boolean not null default false,
  doctor_joined_at timestamptz,
  patient_joined_at timestamptz,
  created_at timestamptz not null,
  check ((kind = 'lab') = (lab_test_id is not null)),
  check ((kind = 'lab') = (doctor_id is null)),
  check ((kind = 'tele') = (charge_id is not null))
);
create unique index one_live_appointment_a_slot on appointments (slot_id) where status <> 'cancelled';
create unique index on appointments (charge_id) where charge_id is not null;
create index on appointments (slot_id);
create index on appointments (user_id, start);
create index on appointments (member_id);
create index on appointments (partner_id, start);
create index on appointments (doctor_id, start);

create table appointment_events (
  appointment_id uuid references appointments,
  id uuid default new_id(),
  status text not null,
  -- A role, or 'system'.
  by_role text not null,
  by_user_id uuid references users on delete set null,
  reason text,
  at timestamptz not null,
  primary key (appointment_id, id)
);

create table concierge_tasks (
  id uuid primary key default new_id(),
  appointment_id uuid not null references appointments,
  type text not null check (type in ('registration', 'documentation', 'bill_payment')),
  status text not null default 'open' check (status in ('open', 'done')),
  agent_id uuid references users on delete set null,
  done_at timestamptz,
  unique (appointment_id, type)
);
create index on concierge_tasks (agent_id) where status = 'open';

create table reminders (
  id uuid primary key default new_id(),
  appointment_id uuid not null references appointments,
  send_at timestamptz not null,
  sent boolean not null default false
);
create index on reminders (appointment_id);
create index on reminders (send_at) where not sent;
