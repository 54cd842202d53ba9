create table orders (
  id uuid primary key default new_id(),
  -- What people say on the phone: K-2048.
  number bigint generated always as identity (start with 1001) unique,
  user_id uuid references users on delete set null,
  member_id uuid references members on delete set null,
  partner_id uuid not null references partners,
  subtotal_paise int not null,
  discount_paise int not null check (discount_paise >= 0),
  delivery_paise int not null default 0 check (delivery_paise = 0),
  total_paise int not null check (total_paise = subtotal_paise - discount_paise),
  address text,
  prescription_record_id uuid references records on delete set null,
  status text not null default 'pending_payment' check (status in (
    'pending_payment', 'placed', 'accepted', 'out_for_delivery', 'delivered', 'rejected', 'cancelled'
  )),
  charge_id uuid not null unique references charges,
  -- A pharmacy sees only orders that were placed.
  placed_at timestamptz,
  -- Set on delivery, if a line is monthly.
  refill_at timestamptz,
  refill_noticed boolean not null default false,
  -- The number, names and phone, kept by the triggers below so that a search reads only this table.
  search_text text not null,
  created_at timestamptz not null
);
create index on orders (user_id, id);
create index on orders (partner_id, id) where placed_at is not null;
create index on orders (partner_id, status, id) where placed_at is not null;
create index on orders (member_id, id);
create index on orders (placed_at) where status = 'placed';
create index on orders (refill_at) where refill_at is not null and not refill_noticed;
create index on orders (prescription_record_id) where prescription_record_id is not null;

create function describe_order() returns trigger language plpgsql as $$
begin
  new.search_text := concat_ws(' ', 'k' || new.number,
    (select name from members where id = new.member_id),
    (select concat_ws(' ', name, phone_spellings(phone)) from users where id = new.user_id));
  return new;
end $$;
-- Deleting a member or an account nulls its id here, and so drops its name too.
create trigger describe before insert or update of user_id, member_id, search_text on orders
  for each row execute function describe_order();

-- An account is renamed together with its "self", so this covers both names.
create function describe_orders_again() returns trigger language plpgsql as $$
begin
  update orders set search_text = '' where user_id = new.owner_id;
  return null;
end $$;
create trigger describe_orders after update of name on members
  for each row when (old.name is distinct from new.name) execute function describe_orders_again();

create table order_items (
  order_id uuid references orders,
  position int,
  medicine_id uuid not null references medicines,
  qty int not null check (qty between 1 and 20),
  monthly boolean not null,
  mrp_paise int not null check (mrp_paise > 0),
  discount_pct int not null check (discount_pct in (0, 20, 25)),
  primary key (order_id, position)
);

create table order_events (
  order_id uuid references orders,
  id uuid default new_id(),
  status text not null,
  -- A role, or 'system'.
  by_role text not null,
  by_user_id uuid references users on delete set null,
  reason text,
  at timestamptz not null,
  primary key (order_id, id)
);
create index on order_events (by_user_id) where by_user_id is not null;
