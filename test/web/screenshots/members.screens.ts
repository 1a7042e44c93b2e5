import type { Page } from '@playwright/test';

import { captureScreen, expect, test } from '../support/fixtures';
import {
  confirmJoin,
  createFreeSpace,
  createLink,
  inviteAccount,
} from '../support/invitationSteps';
import { getApiUrl } from '../support/serverUrls';

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

async function captureText(page: Page, text: string, name: string): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}

test('managing', async ({ openApp, devApi, family, t }) => {
  await createLink(family.mei);
  await inviteAccount(family.mei, await devApi.createUser('Lily'));
  const page = await openApp({ user: family.mei });
  await page.getByRole('tab', { name: t('tabs.more') }).click();

  await pressButton(page, t('settings:more.showCode'));
  await page
    .getByRole('radio', { name: t('tree:relationship.kinds.daughter'), exact: true })
    .click();
  await captureScreen(page, 'invite');
  await pressButton(page, t('members:account.title'));
  await page.getByLabel(t('members:account.label')).fill('222 222 222');
  await pressButton(page, t('members:account.send'));
  await captureText(page, t('members:errorCodes.ACCOUNT_NOT_FOUND'), 'invite-account');
  await pressButton(page, t('actions.close'));

  await pressButton(page, t('members:list.waiting'));
  await captureText(page, t('members:list.family'), 'members');
  await pressButton(page, t('members:manage.menu', { name: family.wei.displayName }));
  await captureText(page, t('members:manage.transfer.label'), 'member-menu');
  await pressButton(page, t('actions.close'));
  await page
    .getByRole('button', { name: new RegExp(t('members:request.correct', { name: '.+' })) })
    .click();
  await captureText(page, t('members:request.existingPerson'), 'request-correction');
  await pressButton(page, t('actions.close'));
  await page.context().setOffline(true);
  await captureText(page, t('members:offline'), 'members-offline');
  await page.context().setOffline(false);
  await pressButton(page, t('actions.back'));

  await pressButton(page, t('members:log.title'));
  const planName = t('settings:plan.names.household');
  await captureText(page, t('members:log.actions.planChanged', { planName }), 'log');
  await pressButton(page, t('actions.back'));

  await pressButton(page, t('settings:more.spaceSettings'));
  await captureText(page, t('members:settings.leave.label'), 'settings');
  await pressButton(page, t('members:settings.nameAndCover'));
  await captureText(page, t('spaces:create.usePhoto'), 'settings-cover');
});

test('joining', async ({ openApp, devApi, family, t }) => {
  const user = await devApi.createUser('Lily');
  const freeSpaceCreator = await createFreeSpace(devApi);
  await inviteAccount(family.mei, user);
  const page = await openApp({ user, permissions: ['camera'] });

  await pressButton(page, t('spaces:list.join'));
  await captureText(page, t('members:join.accountHint'), 'join');
  await pressButton(page, t('members:scan.title'));
  await expect(page.locator('video')).toHaveJSProperty('paused', false);
  await captureScreen(page, 'scan');
  await pressButton(page, t('actions.back'));
  await page.getByLabel(t('members:join.label')).fill(freeSpaceCreator.inviteCode);
  await pressButton(page, t('actions.continue'));
  await page.getByRole('radio', { name: t('tree:relationship.kinds.sister'), exact: true }).click();
  await captureScreen(page, 'join-by-code');
  await pressButton(page, t('members:confirm.request'));
  await captureText(page, t('members:withdraw.awaitingApproval.label'), 'result-waiting');
  await pressButton(page, t('actions.done'));
  await captureText(page, t('members:own.accept'), 'spaces-invited');

  await pressButton(page, t('members:own.accept'));
  await captureText(page, t('members:confirm.correct'), 'join-confirm');
  await pressButton(page, t('members:confirm.join'));
  await captureText(page, t('members:results.open'), 'result-joined');
});

test('refusals', async ({ openApp, devApi, t }) => {
  const [creator, user] = [await createFreeSpace(devApi), await devApi.createUser('Rose')];
  const route = `/spaces/${creator.spaceId}/invitations`;
  const requestId = await confirmJoin(user, { code: creator.inviteCode });
  await creator.api.post(`${route}/${requestId}/rejection`);
  const [usedLink, revokedLink] = [await createLink(creator), await createLink(creator)];
  await confirmJoin(await devApi.createUser('Lily'), { token: usedLink.token });
  await creator.api.delete(`${route}/${revokedLink.id}`);

  const page = await openApp({ user });
  await pressButton(page, t('members:own.rejected'));
  await captureText(page, t('members:withdraw.rejected.label'), 'result-rejected');
  const paths = {
    EXPIRED: (await createLink(creator, 8)).path,
    ALREADY_USED: usedLink.path,
    REVOKED: revokedLink.path,
    INVITATION_NOT_FOUND: '/join#code=22222222',
  };
  for (const [code, path] of Object.entries(paths)) {
    await page.goto(path);
    await captureText(
      page,
      t(`members:results.${code as keyof typeof paths}.title`),
      `result-${code.toLowerCase()}`,
    );
  }
  await page.goto((await createLink(creator)).path);
  await pressButton(page, t('members:confirm.join'));
  await captureText(page, t('members:results.PLAN_FULL.title'), 'result-plan_full');

  await pressButton(page, t('actions.done'));
  await pressButton(page, t('spaces:list.join'));
  await pressButton(page, t('members:scan.title'));
  await captureText(page, t('members:scan.deniedTitle'), 'scan-denied');

  const creatorPage = await openApp({ user: creator });
  await creatorPage.getByRole('tab', { name: t('tabs.more') }).click();
  await pressButton(creatorPage, t('settings:more.showCode'));
  await captureText(creatorPage, t('members:planFull.action'), 'invite-plan-full');

  await page.goto(getApiUrl() + usedLink.path);
  await captureScreen(page, 'landing-page');
});
