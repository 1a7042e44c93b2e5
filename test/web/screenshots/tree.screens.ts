import { randomUUID } from 'node:crypto';

import type { Relationship } from '@domain/tree/relationship';

import { captureScreen, expect, test } from '../support/fixtures';
import { createSoleMember, openTab } from '../support/treePages';

test('tree and profiles', async ({ family, openApp, t }) => {
  const page = await openTab(await openApp({ user: family.mei }), t('tabs.tree'));
  const pressButton = (name: string | RegExp) => page.getByRole('button', { name }).first().click();
  await expect(page.getByRole('button', { name: t('tree:showList') })).toBeVisible();
  await captureScreen(page, 'tree');

  await pressButton(/^(Guo|林建.) · (Uncle|伯父)/);
  await captureScreen(page, 'profile-relative');
  await page.getByRole('button', { name: t('tree:profile.remove') }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-relative-end');
  await pressButton(t('tree:profile.customTerm'));
  await captureScreen(page, 'custom-term');
  await pressButton(t('actions.close'));
  await pressButton(t('tree:editor.editTitle'));
  await captureScreen(page, 'edit-profile');
  await pressButton(t('actions.close'));
  await pressButton(t('actions.back'));

  await pressButton(/^(Wei|张伟|張偉) · /);
  await page.getByRole('button', { name: t('tree:profile.link') }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-member');
  await pressButton(t('tree:profile.link'));
  await pressButton(t('tree:profile.linkSteps.sibling'));
  await expect(page.getByRole('radio').first()).toBeVisible();
  await captureScreen(page, 'link-person');
  await page
    .getByRole('button', { name: t('actions.close') })
    .last()
    .click();
  await pressButton(t('actions.back'));

  await pressButton(t('tree:showList'));
  await captureScreen(page, 'list');
});

test('adding a relative', async ({ family, openApp, t }) => {
  const page = await openTab(await openApp({ user: family.mei }), t('tabs.tree'));
  const pressButton = (name: string) => page.getByRole('button', { name }).first().click();
  const pressRadio = (name: string) =>
    page.getByRole('radio', { name, exact: true }).first().click();

  await pressButton(t('tree:addRelative'));
  await pressButton(t('actions.save'));
  await captureScreen(page, 'add-errors');
  await page.getByRole('textbox').fill('Yan');
  await pressRadio(t('tree:relationship.kinds.daughter'));
  await captureScreen(page, 'add-daughter');
  await pressButton(t('tree:relationship.more'));
  await captureScreen(page, 'add-more');
  await pressRadio(t('tree:relationship.kinds.uncle'));
  await captureScreen(page, 'add-uncle');
  await pressButton(t('tree:birthday.label'));
  await page
    .getByRole('radiogroup', { name: t('tree:birthday.month') })
    .getByRole('radio')
    .nth(1)
    .click();
  await pressRadio('31');
  await captureScreen(page, 'birthday-error');
  await pressRadio(t('tree:birthday.lunar'));
  await page
    .getByRole('radiogroup', { name: t('tree:birthday.day') })
    .getByRole('radio')
    .nth(7)
    .click();
  await captureScreen(page, 'birthday-lunar');
});

test('an extended family', async ({ family, openApp, t }) => {
  const relatives: [name: string, gender: string, relationship: Relationship][] = [
    ['Kai', 'm', { kind: 'maleCousin', side: 'fathersBrother' }],
    ['Yun', 'f', { kind: 'femaleCousin', side: 'mothersSister' }],
    ['Christopher Alexander', 'm', { kind: 'fatherInLaw', side: 'husband' }],
    ['Lan', 'f', { kind: 'sisterInLaw', side: 'husband' }],
    ['Susan', 'f', { kind: 'stepmother', side: 'father' }],
    ['Bao', 'f', { kind: 'granddaughter', side: 'daughter' }],
    ['Qi', 'unknown', { kind: 'relative' }],
  ];
  for (const [name, gender, relationship] of relatives) {
    const details = { name, gender, birthday: null, isDeceased: name === 'Susan' };
    await family.mei.api.post(`/spaces/${family.spaceId}/people`, {
      data: { ...details, id: randomUUID(), anchorPersonId: family.mei.personId, relationship },
      failOnStatusCode: true,
    });
  }
  const page = await openTab(await openApp({ user: family.mei }), t('tabs.tree'));
  await expect(page.getByRole('button', { name: t('tree:showList') })).toBeVisible();
  await page.context().setOffline(true);
  await captureScreen(page, 'extended-offline');
  await page.context().setOffline(false);
  await page.setViewportSize({ width: 1100, height: 1000 });
  await captureScreen(page, 'extended-tablet');
});

test('a new space', async ({ devApi, openApp, t }) => {
  const page = await openTab(
    await openApp({ user: await createSoleMember(devApi, 'Mei') }),
    t('tabs.tree'),
  );
  await expect(page.getByText(t('tree:empty.title'))).toBeVisible();
  await captureScreen(page, 'empty');

  await page.getByRole('button', { name: t('tree:addRelative') }).click();
  await page.getByRole('textbox').fill('Guo');
  await page.getByRole('button', { name: t('tree:relationship.more') }).click();
  await page.getByRole('radio', { name: t('tree:relationship.kinds.uncle') }).click();
  await page.getByRole('button', { name: t('actions.save') }).click();
  await expect(page.getByText(t('tree:addName'))).toBeVisible();
  await captureScreen(page, 'placeholder');
  await page.getByRole('button', { name: t('tree:showList') }).click();
  await page.getByRole('button', { name: /Guo/ }).click();
  await captureScreen(page, 'age-question');
});

test('adding a child from the person picker', async ({ family, openApp, t }) => {
  const page = await openApp({ user: family.mei });
  await page
    .getByRole('button', { name: t('memos:add') })
    .first()
    .click();
  await page.getByRole('button', { name: t('tree:personPicker.addChild') }).click();
  await page
    .getByRole('radio', { name: t('tree:relationship.kinds.son'), exact: true })
    .last()
    .click();
  await captureScreen(page, 'add-child');
});
