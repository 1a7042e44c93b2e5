/** A refused write changes no figure, so such a record counts as the server has it. */
function addSplits(row: 'old' | 'new', sign: 1 | -1): string {
  return `
    insert into ledger_split_sum
    select ${row}.space_id, entry ->> 'kind', entry ->> 'currency', entry ->> 'payerPersonId',
      split.value ->> 'personId', ${sign} * (split.value ->> 'amountMinor')
    from (select iif(${row}.sync_state = 'failed', ${row}.confirmed_data, ${row}.data) as entry),
      json_each(entry, '$.splits') as split
    where true
    on conflict do update set amount_minor = amount_minor + excluded.amount_minor;`;
}

/**
 * Keeps the sum of all splits for each payer and participant in step with `record`, so that
 * reading balances does not depend on the number of entries.
 */
export const SPLIT_SUM_SCHEMA = `
  create table ledger_split_sum (
    space_id text not null,
    kind text not null,
    currency text not null,
    payer_person_id text not null,
    person_id text not null,
    amount_minor integer not null,
    primary key (space_id, kind, currency, payer_person_id, person_id)
  ) without rowid;

  create trigger ledger_entry_inserted after insert on record when new.type = 'ledgerEntry'
  begin ${addSplits('new', 1)} end;

  create trigger ledger_entry_updated after update on record when new.type = 'ledgerEntry'
  begin ${addSplits('old', -1)} ${addSplits('new', 1)} end;

  create trigger ledger_entry_deleted after delete on record when old.type = 'ledgerEntry'
  begin
    ${addSplits('old', -1)}
    delete from ledger_split_sum where space_id = old.space_id and amount_minor = 0;
  end`;
