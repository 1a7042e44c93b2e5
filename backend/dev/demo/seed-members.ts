import { insertUser } from '../../src/accounts/users.repository.ts';
import { insertSystemAuditEntry } from '../../src/audit/audit.repository.ts';
import { DAY_MS } from '../../src/domain/local-date.ts';
import { insertInvitation } from '../../src/invitations/invitations.repository.ts';
import { SpaceWriter } from '../../src/sync/space-writer.ts';
import type { DemoFamily } from './demo-family.ts';

/** Adds the family's past to the management log, and Mei's brother Jun as an applicant. */
export async function seedMembers(family: DemoFamily): Promise<void> {
  const { mei, wei, xiulan, anna } = family.members;
  const history = [
    [40, { action: 'invitationAccepted', actorId: mei.userId, targetId: wei.userId }],
    [39, { action: 'adminAppointed', actorId: mei.userId, targetId: wei.userId }],
    [39, { action: 'planChanged', details: { plan: 'household' } }],
    [12, { action: 'invitationAccepted', actorId: mei.userId, targetId: anna.userId }],
    [5, { action: 'joinApproved', actorId: wei.userId, targetId: xiulan.userId }],
    [1, { action: 'coverChanged', actorId: wei.userId }],
  ] as const;

  await family.getService(SpaceWriter).applySystemWrite(family.spaceId, async (write) => {
    for (const [dayCount, entry] of history) {
      const createdAt = new Date(write.now.getTime() - dayCount * DAY_MS);
      await insertSystemAuditEntry(write, { ...entry, createdAt });
    }
    const applicant = await insertUser(write.db, {
      email: mei.email.replace('mei@', 'jun@'),
      displayName: family.selectText(['Jun', '林俊', '林俊']),
      birthYear: 1988,
      language: family.language,
      timeZone: 'Asia/Shanghai',
    });
    await insertInvitation(write, {
      channel: 'code',
      status: 'awaitingApproval',
      inviterId: mei.userId,
      inviteeId: applicant.id,
      anchorPersonId: mei.personId,
      relationship: { kind: 'brother' },
      personId: family.relativeIds.jun,
    });
  });
}
