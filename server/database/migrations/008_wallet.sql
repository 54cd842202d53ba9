create table wallet_txns (
  id uuid primary key default new_id(),
  user_id uuid references users on delete set null,
  amount_paise int not null,
  reason text not null check (reason in ('opd_cashback', 'reversal', 'spent', 'returned')),
  appointment_id uuid references appointments,
  charge_id uuid references charges,
  spendable_at timestamptz not null,
  created_at timestamptz not null,
  check (amount_paise <> 0 and (amount_paise > 0) = (reason in ('opd_cashback', 'returned'))),
  constraint one_cashback_an_appointment unique (appointment_id, reason),
  unique (charge_id, reason)
);
create index on wallet_txns (user_id, id);
