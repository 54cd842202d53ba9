create table notices (
  id uuid primary key default new_id(),
  user_id uuid not null references users on delete cascade,
  kind text not null,
  details jsonb not null,
  read boolean not null default false,
  created_at timestamptz not null
);
create index on notices (user_id, created_at, id);

-- SMS and mail waiting to leave. A row is deleted once its gateway has taken it.
create table messages (
  id uuid primary key default new_id(),
  user_id uuid references users on delete cascade,
  channel text not null check (channel in ('sms', 'email')),
  recipient text not null,
  language text not null,
  template text not null,
  details jsonb not null,
  attempts int not null default 0,
  next_attempt_at timestamptz not null
);
create index on messages (next_attempt_at);
