import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { AlbumService } from '../../src/album/album.service.ts';
import { addDays } from '../../src/domain/local-date.ts';
import { getLocalDate } from '../../src/domain/time-zone.ts';
import { drawPicture, drawVideo, type Scene } from '../media/demo-pictures.ts';
import { uploadDemoFile } from '../media/upload-demo-file.ts';
import type { DemoFamily, DemoMemberKey, DemoText } from './demo-family.ts';

interface DemoItem {
  daysAgo: number;
  adder: DemoMemberKey;
  scene: Scene;
  caption?: DemoText;
  videoDurationMs?: number;
  isDeleted?: boolean;
}

/** Other seeds draw low variants, and the album takes each file only once. */
const FIRST_VARIANT = 101;

const DEMO_ITEMS: DemoItem[] = [
  {
    daysAgo: 0,
    adder: 'anna',
    scene: 'sunset',
    caption: ['Sunset on the way home', '回家路上的晚霞', '回家路上的晚霞'],
  },
  {
    daysAgo: 1,
    adder: 'wei',
    scene: 'meadow',
    videoDurationMs: 12_000,
    caption: ['Leo’s first long walk', '乐乐第一次爬山', '樂樂第一次爬山'],
  },
  { daysAgo: 1, adder: 'mei', scene: 'snow' },
  {
    daysAgo: 3,
    adder: 'xiulan',
    scene: 'beach',
    caption: ['A morning by the sea', '清晨的海边', '清晨的海邊'],
  },
  { daysAgo: 4, adder: 'wei', scene: 'night' },
  {
    daysAgo: 6,
    adder: 'mei',
    scene: 'autumn',
    caption: ['The hills behind Grandma’s house', '奶奶家后面的山', '奶奶家後面的山'],
  },
  { daysAgo: 7, adder: 'mei', scene: 'meadow', isDeleted: true },
  {
    daysAgo: 31,
    adder: 'mei',
    scene: 'night',
    caption: ['Counting stars with Anna', '和安安一起数星星', '和安安一起數星星'],
  },
  { daysAgo: 32, adder: 'anna', scene: 'snow' },
  { daysAgo: 32, adder: 'xiulan', scene: 'meadow' },
  {
    daysAgo: 165,
    adder: 'wei',
    scene: 'beach',
    caption: ['Our summer holiday', '全家的暑假', '全家的暑假'],
  },
  { daysAgo: 430, adder: 'xiulan', scene: 'autumn' },
];

/** `DEMO_PHOTOS_DIRECTORY` names a directory of photos to use in place of the drawings. */
async function listPhotoPaths(): Promise<string[]> {
  const directory = process.env.DEMO_PHOTOS_DIRECTORY;
  if (!directory) return [];
  const names = (await readdir(directory)).filter((name) => /\.(jpe?g|png|heic)$/i.test(name));
  return names.map((name) => path.join(directory, name));
}

export async function seedAlbum(family: DemoFamily): Promise<void> {
  const album = family.getService(AlbumService);
  const photoPaths = await listPhotoPaths();
  const today = getLocalDate(new Date(), 'Europe/London');

  const seedItem = async (item: DemoItem, index: number) => {
    const { adder, scene, videoDurationMs } = item;
    const variant = FIRST_VARIANT + index;
    const photoPath = videoDurationMs ? undefined : photoPaths[index];
    const picture = photoPath ? await readFile(photoPath) : await drawPicture(scene, variant);
    const mediaId = videoDurationMs
      ? await uploadDemoFile(
          family,
          adder,
          await drawVideo(scene, variant, videoDurationMs),
          picture,
        )
      : await uploadDemoFile(family, adder, picture);

    const { id } = await album.addItem(family.members[adder], {
      id: randomUUID(),
      mediaId,
      caption: item.caption && family.selectText(item.caption),
      fallbackTakenLocal: `${addDays(today, -item.daysAgo)}T08:${59 - index * 3}:00`,
    });
    if (item.isDeleted) await album.deleteItem(family.members[adder], id);
  };
  await Promise.all(DEMO_ITEMS.map(seedItem));
}
