create table metrics (
  id uuid primary key default new_id(),
  owner_id uuid not null references users on delete cascade,
  member_id uuid not null references members on delete cascade,
  kind text not null check (kind in ('bmi', 'bmr', 'bodyfat', 'ideal_weight', 'calories')),
  inputs jsonb not null,
  value float8 not null check (value > 0),
  created_at timestamptz not null
);
create index on metrics (owner_id, id);
create index on metrics (member_id, id);
