import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { createSoleMember, openTab } from './support/treePages';

function getCard(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

test('acceptance check 12: the address term follows the language and relative age', async ({
  devApi,
  openApp,
}) => {
  const user = await createSoleMember(devApi, 'Mei');
  const page = await openTab(await openApp({ user, language: 'zh-Hans' }), '家谱');

  await page.getByRole('button', { name: '添加家人' }).click();
  await page.getByRole('textbox', { name: '名字' }).fill('Ping');
  await page.getByRole('radio', { name: '爸爸' }).click();
  await page.getByRole('button', { name: '保存' }).click();
  await getCard(page, 'Ping · 爸爸').click();
  await page.getByRole('button', { name: '添加Ping的家人' }).click();
  await page.getByRole('textbox', { name: '名字' }).fill('Guo');
  await page.getByRole('radio', { name: '兄弟' }).click();
  await page.getByRole('button', { name: '保存' }).click();
  await page.getByRole('button', { name: '返回' }).click();

  await getCard(page, 'Guo · 伯父/叔叔').click();
  await page.getByRole('radio', { name: 'Guo' }).click();
  await page.getByRole('button', { name: '返回' }).click();
  await getCard(page, 'Guo · 伯父').click();
  await page.getByRole('radio', { name: '爸爸' }).click();
  await page.getByRole('button', { name: '返回' }).click();
  await expect(getCard(page, 'Guo · 叔叔')).toBeVisible();

  const englishPage = await openTab(await openApp({ user, language: 'en' }), 'Tree');
  await expect(getCard(englishPage, 'Guo · Uncle')).toBeVisible();
});

test("a relative whom one member adds appears with another member's own term", async ({
  family,
  openApp,
}) => {
  const meiPage = await openTab(await openApp({ user: family.mei }), 'Tree');
  const weiPage = await openTab(await openApp({ user: family.wei }), 'Tree');

  await meiPage.getByRole('button', { name: 'Add a relative' }).click();
  await meiPage.getByRole('textbox', { name: 'Name' }).fill('Yan');
  await meiPage.getByRole('radio', { name: 'Sister' }).click();
  await meiPage.getByRole('button', { name: 'Save' }).click();

  await expect(getCard(meiPage, 'Yan · Sister')).toBeAttached();
  await expect(getCard(weiPage, 'Yan · Sister-in-law')).toBeAttached();
});

test('dragging a card moves the tree without opening it, and Back to me returns', async ({
  family,
  openApp,
}) => {
  const page = await openTab(await openApp({ user: family.mei }), 'Tree');
  const card = getCard(page, 'Mei · Me');
  const getLeft = async () => Math.round((await card.boundingBox())?.x ?? NaN);
  await card.hover();
  const homeLeft = await getLeft();

  await page.mouse.down();
  await page.mouse.move(60, 300, { steps: 8 });
  await page.mouse.up();
  await expect.poll(getLeft).toBeLessThan(homeLeft - 50);
  await page.getByRole('button', { name: 'Back to me' }).click();

  await expect.poll(getLeft).toBe(homeLeft);
});
