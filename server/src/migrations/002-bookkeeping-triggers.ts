const FACTS = `capsule_id, author_id, kind, is_surprise, review, phase, fade_at,
  media_bytes + octet_length(enc_meta) as bytes`;
const ARRIVED = `select ${FACTS}, 1 as sign from arrived`;
const DEPARTED = `select ${FACTS}, -1 as sign from departed`;

/** Once per statement, so a bulk review updates each tally once. */
function tallyTrigger(event: string, referencing: string, changes: string): string[] {
  return [
    `create function tally_memories_on_${event}() returns trigger language plpgsql as $$
    begin
      with changes as (${changes}),
      tallied as (
        insert into memory_tallies as tally
        select capsule_id, author_id, kind, is_surprise, review, sum(sign)
        from changes where phase = 'committed'
        group by capsule_id, author_id, kind, is_surprise, review having sum(sign) <> 0
        on conflict (capsule_id, author_id, kind, is_surprise, review)
        do update set count = tally.count + excluded.count
      ),
      totals as (
        select capsule_id, sum(sign * bytes) as bytes,
          min(fade_at) filter (where sign = 1 and phase = 'committed' and review = 'pending') as fade_at
        from changes group by capsule_id
      )
      update capsules
      set used_bytes = used_bytes + totals.bytes, next_fade_at = least(next_fade_at, totals.fade_at)
      from totals
      where id = totals.capsule_id
        and (totals.bytes <> 0 or totals.fade_at < coalesce(next_fade_at, 'infinity'));
      return null;
    end $$`,
    `create trigger tally_on_${event} after ${event} on memories referencing ${referencing}
    for each statement execute function tally_memories_on_${event}()`,
  ];
}

export const bookkeepingTriggers = [
  ...tallyTrigger('insert', 'new table as arrived', ARRIVED),
  ...tallyTrigger('delete', 'old table as departed', DEPARTED),
  ...tallyTrigger(
    'update',
    'old table as departed new table as arrived',
    `${ARRIVED} union all ${DEPARTED}`,
  ),

  `create function queue_object_removals() returns trigger language plpgsql as $$
  begin
    insert into object_removals (object_key) select object_key from departed
    on conflict (object_key) do update set not_before = null;
    return null;
  end $$`,
  `create trigger queue_removals after delete on segments referencing old table as departed
  for each statement execute function queue_object_removals()`,
];
