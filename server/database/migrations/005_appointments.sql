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
create index on appointments (member_id, ends_at);
create index on appointments (partner_id, start, id);
create index on appointments (doctor_id, start, id);
create index on appointments (partner_id, status, start);
create index on appointments (doctor_id, status, start);

create table appointment_events (
  appointment_id uuid references appointments,
  id uuid default new_id(),
  status text not null,
  -- A role, or 'system'.
  by_role text not null,
  by_user_id uuid references users on delete set null,
  reason text,
  -- Set when the event is a reschedule.
  previous_start timestamptz,
  at timestamptz not null,
  primary key (appointment_id, id)
);
create index on appointment_events (by_user_id);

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
create index on concierge_tasks (agent_id, appointment_id) where status = 'done';

-- An agent's open tasks are the sum of their rows here. A writer takes any row that nobody else
-- holds, or adds one, so the count is exact, quick to read, and never makes a booking wait.
create table concierge_loads (
  id bigint generated always as identity primary key,
  agent_id uuid not null,
  open_tasks int not null
) with (fillfactor = 20);
create index on concierge_loads (agent_id);

create function count_open_tasks() returns trigger language plpgsql as $$
declare
  change record;
begin
  for change in
    select agent_id, count(*) * tg_argv[0]::int as tasks from changed
    where status = 'open' and agent_id is not null group by agent_id
  loop
    update concierge_loads set open_tasks = open_tasks + change.tasks where id = (
      select id from concierge_loads where agent_id = change.agent_id limit 1 for update skip locked);
    if not found then
      insert into concierge_loads (agent_id, open_tasks) values (change.agent_id, change.tasks);
    end if;
  end loop;
  return null;
end $$;

create trigger count_added after insert on concierge_tasks
  referencing new table as changed execute function count_open_tasks('1');
create trigger count_removed after delete on concierge_tasks
  referencing old table as changed execute function count_open_tasks('-1');
create trigger count_before_change after update on concierge_tasks
  referencing old table as changed execute function count_open_tasks('-1');
create trigger count_after_change after update on concierge_tasks
  referencing new table as changed execute function count_open_tasks('1');

create table reminders (
  id uuid primary key default new_id(),
  appointment_id uuid not null references appointments,
  send_at timestamptz not null,
  sent boolean not null default false
);
create index on reminders (appointment_id);
create index on reminders (send_at) where not sent;

-- The tests that can be booked, at the discount that applies once every offer switch is counted.
create view lab_offers as
select price.test_id, price.partner_id, price.mrp_paise, switches.offer,
  case when switches.offer then price.discount_pct else 0 end as discount_pct,
  lab.name as partner_name, lab.city_id, lab.address, lab.locality, lab.lat, lab.lon,
  lab.licence_expiry
from lab_prices price
join lab_tests test on test.id = price.test_id
join partners lab on lab.id = price.partner_id
cross join lateral (select price.offer and test.offer and lab.offer as offer) switches
where price.available and lab.type = 'lab' and lab.active and lab.accredited;
