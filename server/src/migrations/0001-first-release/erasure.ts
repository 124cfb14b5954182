export const erasure = `
-- Why a user cannot be erased yet, or null.
create function erasure_obstacle(who uuid) returns text language sql stable as $$
  select case
    when exists (
      select from orders
      where (customer_id = who or vendor_id = who and (reached_vendor or pay_by is not null))
        and status not in ('delivered', 'rejected', 'cancelled', 'failed')
    ) or exists (
      select from deliveries
      where partner_id = who and status in ('assigned', 'accepted', 'picked_up')
    ) then 'has an open order'
    when exists (select from settlements where payee_id = who and status = 'pending')
      then 'is owed money'
  end
$$;

create function erase_vendor_details(who uuid) returns void language plpgsql as $$
begin
  -- A customer's saved checkout reply names the store, and must stay to stop a second order.
  update retry_keys set reply = jsonb_set(reply::jsonb, '{orders}', (
    select jsonb_agg(case when placed ->> 'vendorId' = who::text
      then placed || '{"storeName": "Former store"}' else placed end order by place)
    from jsonb_array_elements(reply::jsonb -> 'orders') with ordinality as saved (placed, place)))
  where user_id in (select customer_id from orders where vendor_id = who)
    and strpos(reply, who::text) > 0 and reply::jsonb ? 'orders';

  update vendors set status = 'suspended', is_open = false, store_name = 'Former store',
    owner_name = '', phone = null, pickup_address = '{}', logo_url = null
  where id = who;
  update orders set store_name = 'Former store', pickup_address = '{}', items = (
    select jsonb_agg(item || '{"photo": null}' order by place)
    from jsonb_array_elements(items) with ordinality as line (item, place))
  where vendor_id = who;
  update products set archived = true, photos = '{}', description = '' where vendor_id = who;
  update stock_moves set note = null where vendor_id = who and note is not null;
  delete from photos where owner_id = who;
  delete from imports where vendor_id = who;
end $$;

create function erase_user(who uuid) returns text language plpgsql as $$
declare
  person users;
  obstacle text;
  guard_before text := coalesce(current_setting('marketplace.by_server', true), '');
begin
  -- New orders and assignments wait behind these locks, so the check below stays true.
  perform from vendors where id = who for update;
  perform from delivery_partners where id = who for update;
  select * into person from users where id = who for update;
  if not found then
    raise exception 'There is no user %', who;
  end if;
  obstacle := erasure_obstacle(who);
  if obstacle is not null then
    raise exception 'This % cannot be erased yet: the account %', person.role, obstacle;
  end if;

  update users set erased_at = coalesce(erased_at, now()) where id = who;
  perform set_config('marketplace.by_server', 'on', true);
  if person.role = 'customer' then
    update orders set customer_name = 'Former customer', address = '{}', notes = null
    where customer_id = who;
  elsif person.role = 'vendor' then
    perform erase_vendor_details(who);
  else
    update delivery_partners
    set status = 'suspended', online = false, name = 'Former partner', phone = null where id = who;
  end if;
  -- Whoever typed a reason, it can speak of anyone who had a part in the order.
  update orders set status_log = (
    select jsonb_agg(entry - 'reason' order by place)
    from jsonb_array_elements(status_log) with ordinality as log (entry, place))
  where who in (customer_id, vendor_id, partner_id) and status_log @? '$[*].reason';
  perform set_config('marketplace.by_server', guard_before, true);

  update users set name = '', phone = null, email = null, password_hash = null where id = who;
  delete from addresses where user_id = who;
  delete from devices where user_id = who;
  delete from sessions where user_id = who;
  delete from retry_keys where user_id = who;
  delete from sign_in_codes where phone = person.phone;
  delete from sign_in_limits where subject in (person.phone, person.email);
  perform announce(jsonb_build_object('type', 'disconnect', 'userId', who));
  return 'Erased';
end $$;

create view deletions_due as
  select id, role, name, phone, email, deletion_requested_at as requested_at,
    deletion_requested_at + interval '30 days' as due_by, erasure_obstacle(id) as obstacle
  from users
  where deletion_requested_at is not null and erased_at is null
  order by deletion_requested_at;
`;
