create table records (
  id uuid primary key default new_id(),
  owner_id uuid not null references users,
  member_id uuid not null references members,
  title text not null,
  type text not null check (type in ('prescription', 'report', 'scan', 'bill', 'other')),
  date date not null,
  file_key text not null unique,
  mime text not null,
  size_bytes int not null check (size_bytes between 1 and 20 * 1024 * 1024),
  -- Set when staff attached the record to an appointment.
  appointment_id uuid references appointments,
  sender_id uuid references users on delete set null,
  created_at timestamptz not null
);
create index on records (owner_id, date, id);
create index on records (member_id);
create index on records (appointment_id) where appointment_id is not null;

create table shares (
  id uuid primary key default new_id(),
  record_id uuid not null references records on delete cascade,
  doctor_id uuid not null references doctors,
  granted_at timestamptz not null,
  expires_at timestamptz not null,
  revoked boolean not null default false
);
create index on shares (record_id);
create index on shares (doctor_id, id) where not revoked;
