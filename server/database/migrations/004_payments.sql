-- What one order or teleconsult costs, and how far its payment has come.
create table charges (
  id uuid primary key default new_id(),
  user_id uuid references users on delete set null,
  purpose text not null check (purpose in ('order', 'teleconsult')),
  total_paise int not null check (total_paise >= 100),
  wallet_paise int not null default 0 check (wallet_paise between 0 and total_paise),
  status text not null default 'pending' check (status in ('pending', 'paid', 'lapsed')),
  link_id text unique,
  pay_url text,
  -- The processor's id. On a lapsed charge it is money that came late, and is refunded.
  payment_id text unique,
  expires_at timestamptz not null,
  next_check_at timestamptz,
  created_at timestamptz not null
);
create index on charges (user_id);
create index on charges (next_check_at) where next_check_at is not null;

create table refunds (
  id uuid primary key default new_id(),
  charge_id uuid not null references charges,
  destination text not null check (destination in ('processor', 'wallet')),
  amount_paise int not null check (amount_paise > 0),
  status text not null default 'requested' check (status in ('requested', 'processed', 'failed')),
  processor_refund_id text,
  -- Part of the idempotency key: the operator's retry of a failed refund starts the next round.
  round int not null default 1,
  attempts int not null default 0,
  next_attempt_at timestamptz,
  -- A refusal before this is taken for a passing one, such as a low balance.
  give_up_at timestamptz,
  ended_at timestamptz,
  created_at timestamptz not null,
  unique (charge_id, destination)
);
create index on refunds (next_attempt_at) where status = 'requested';
