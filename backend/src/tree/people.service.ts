import { Injectable, type OnModuleInit } from '@nestjs/common';

import type { PersonRow } from '../db/schema/tree.ts';
import { getCustomTermId, toBirthdayFields, toPersonFields } from '../domain/tree/person.ts';
import type { WriteContext } from '../http/request-context.ts';
import { MembershipHooks } from '../spaces/membership-hooks.ts';
import { findActiveMembership } from '../spaces/memberships.repository.ts';
import { assertPermitted } from '../spaces/permissions.ts';
import { mergeFieldEdits } from '../sync/field-merge.ts';
import type { MemberWrite } from '../sync/space-write.ts';
import { SpaceWriter } from '../sync/space-writer.ts';
import { deleteCustomTerms, saveCustomTerm } from './custom-terms.repository.ts';
import { getPerson, insertPerson, updatePerson } from './persons.repository.ts';
import { applyTreeEdit } from './tree-editor.ts';
import type { NewRelative, PersonEdit, TreeEditRequest } from './tree.schemas.ts';

/** The edits that members make to people and relations. */
@Injectable()
export class PeopleService implements OnModuleInit {
  constructor(
    private readonly writer: SpaceWriter,
    private readonly hooks: MembershipHooks,
  ) {}

  onModuleInit(): void {
    this.hooks.registerHook('erasePrivateData', (write, userId) =>
      deleteCustomTerms(write, { userId }),
    );
  }

  addRelative(context: WriteContext, input: NewRelative) {
    const { id, anchorPersonId, relationship, birthday, ...details } = input;
    return this.writer.applyWrite(context, async (write) => {
      await getPerson(write, anchorPersonId);
      await insertPerson(write, { id, ...details, ...toBirthdayFields(birthday) });
      await applyTreeEdit(write, { type: 'place', personId: id, anchorPersonId, relationship }, id);
      return id;
    });
  }

  /** Any member edits a relative without an account. Members edit their own gender and birthday. */
  editPerson(context: WriteContext, personId: string, edit: PersonEdit) {
    return this.writer.applyWrite(context, async (write) => {
      const person = await getPerson(write, personId);
      const { name, isDeceased } = edit.changes;
      const isOwnEdit = personId === write.member.personId && name === undefined && !isDeceased;
      assertPermitted(isOwnEdit || !(await isActiveMember(write, person)), write.member);

      const { acceptedChanges, fieldStamps } = mergeFieldEdits(write, person.fieldStamps, edit);
      await updatePerson(write, personId, { ...toPersonFields(acceptedChanges), fieldStamps });
      return personId;
    });
  }

  editTree(context: WriteContext, { edit, idSeed }: TreeEditRequest) {
    return this.writer.applyWrite(context, async (write) => {
      if (edit.type === 'remove') await removeRelative(write, edit.personId, idSeed);
      else await applyTreeEdit(write, edit, idSeed);
      return idSeed;
    });
  }

  setCustomTerm(context: WriteContext, personId: string, term: string) {
    const { userId } = context;
    return this.writer.applyWrite(context, async (write) => {
      await getPerson(write, personId);
      if (term) await saveCustomTerm(write, { userId, personId, term });
      else await deleteCustomTerms(write, { userId, personId });
      return getCustomTermId(userId, personId);
    });
  }
}

async function isActiveMember({ db, space }: MemberWrite, { userId }: PersonRow): Promise<boolean> {
  return userId !== null && (await findActiveMembership(db, space.id, userId)) !== undefined;
}

async function removeRelative(write: MemberWrite, personId: string, idSeed: string): Promise<void> {
  const person = await getPerson(write, personId);
  assertPermitted(!person.isPlaceholder && !(await isActiveMember(write, person)), write.member);
  await applyTreeEdit(write, { type: 'remove', personId }, idSeed);
  await deleteCustomTerms(write, { personId });
  await updatePerson(write, personId, { isRemoved: true, ...toBirthdayFields(null) });
}
