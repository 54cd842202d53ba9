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

-- Equal for medicines of one salt, strength and form, and null unless all three are known.
create function formula_of(salt text, strength text, form text) returns text
language sql immutable
return md5(replace(lower(salt || '|' || strength || '|' || form), ' ', ''));
create index on medicines (formula_of(salt, strength, form));

-- How often a subject has changed is the sum of its rows. Servers compare that sum with the one
-- that their search index was built at. A subject is a table's name, or a partner's id for its shelf.
create table revisions (
  subject text,
  id bigint generated always as identity,
  changes bigint not null,
  primary key (subject, id)
);

-- Folds in the rows that nobody else holds, so a clerk never waits for a long import.
create function revise(changed text) returns void language sql as $$
  with folded as (
    delete from revisions
    where subject = changed
      and id in (select id from revisions where subject = changed for update skip locked)
    returning changes
  )
  insert into revisions (subject, changes) select changed, 1 + coalesce(sum(changes), 0) from folded
$$;

-- Takes the subject and the columns that matter to it. An update of any other, such as a price,
-- is no change.
create function revise_subject() returns trigger language plpgsql as $$
declare
  unchanged text := case when tg_op = 'UPDATE' then format('except select %s from earlier', tg_argv[1]) end;
begin
  execute format('select revise($1) where exists (select %s from changed %s)', tg_argv[1], unchanged)
  using tg_argv[0];
  return null;
end $$;

create function revise_shelves() returns trigger language plpgsql as $$
begin
  perform revise(partner_id::text) from changed group by partner_id;
  if found then perform revise('sellers'); end if;
  return null;
end $$;

do $$
declare
  watch record;
begin
  for watch in
    select *
    from (values
      ('medicines', 'revise_subject(medicines, "id, name, salt, strength, form")'),
      ('lab_tests', 'revise_subject(lab_tests, "id, name, kind")'),
      ('partners', 'revise_subject(sellers, "*")'),
      ('stock', 'revise_shelves()'),
      ('lab_prices', 'revise_shelves()')
    ) as tables (name, action),
    (values
      ('insert', 'new table as changed'),
      ('update', 'new table as changed old table as earlier'),
      ('delete', 'old table as changed')
    ) as events (event, sides)
  loop
    execute format(
      'create trigger revise_on_%1$s after %1$s on %2$I referencing %3$s
       for each statement execute function %4$s',
      watch.event, watch.name, watch.sides, watch.action
    );
  end loop;
end $$;
