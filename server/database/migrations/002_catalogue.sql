create table medicines (
  id uuid primary key default new_id(),
  code text not null unique,
  name text not null,
  strength text,
  pack_size text not null,
  salt text,
  form text,
  sale text not null default 'prescription'
    check (sale in ('otc', 'prescription', 'counter_only')),
  mrp_paise int not null check (mrp_paise > 0)
);

create table stock (
  medicine_id uuid references medicines,
  partner_id uuid references partners,
  available boolean not null default true,
  -- The price printed on this pharmacy's packs, where it differs from the catalogue's.
  mrp_paise int check (mrp_paise > 0),
  primary key (medicine_id, partner_id)
);
create index on stock (partner_id, medicine_id);

create table lab_tests (
  id uuid primary key default new_id(),
  code text not null unique,
  name text not null,
  kind text not null check (kind in ('test', 'scan')),
  preparation text,
  offer boolean not null default true
);

create table lab_prices (
  test_id uuid references lab_tests,
  partner_id uuid references partners,
  mrp_paise int not null check (mrp_paise > 0),
  discount_pct int not null check (discount_pct between 0 and 50),
  available boolean not null default true,
  offer boolean not null default true,
  primary key (test_id, partner_id)
);
create index on lab_prices (partner_id, test_id);
