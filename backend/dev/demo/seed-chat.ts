import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import type { NewMessage } from '../../src/chat/chat.schemas.ts';
import { ChatsService } from '../../src/chat/chats.service.ts';
import { updateMessages } from '../../src/chat/messages.repository.ts';
import { MessagesService } from '../../src/chat/messages.service.ts';
import { messages } from '../../src/db/schema/chat.ts';
import { getFamilyChatId } from '../../src/domain/chat.ts';
import { MINUTE_MS } from '../../src/domain/local-date.ts';
import { SpaceWriter } from '../../src/sync/space-writer.ts';
import { drawPicture } from '../media/demo-pictures.ts';
import { writeMp4 } from '../media/mp4-writer.ts';
import { createSilentAudioTrack } from '../media/tracks.ts';
import { uploadDemoFile } from '../media/upload-demo-file.ts';
import type { DemoFamily, DemoMemberKey, DemoText } from './demo-family.ts';

const DAY_MINUTES = 1440;
const VOICE_DURATION_MS = 14_000;
const VOICE_WAVEFORM = [
  20, 45, 70, 40, 95, 60, 35, 55, 80, 100, 50, 30, 60, 85, 45, 25, 40, 65, 35, 20, 30, 45, 25, 15,
];

/** Writes to one chat. Each message is dated `ageMinutes` before now. */
class DemoChat {
  private messageCount = 0;

  constructor(
    private readonly family: DemoFamily,
    private readonly chatId: string,
  ) {}

  async sendMessage(sender: DemoMemberKey, ageMinutes: number, content: Omit<NewMessage, 'id'>) {
    const { id } = await this.family
      .getService(MessagesService)
      .sendMessage(this.family.members[sender], this.chatId, { id: randomUUID(), ...content });
    await this.backdateMessage(id, ageMinutes);
    return id;
  }

  sendText(sender: DemoMemberKey, ageMinutes: number, text: DemoText) {
    return this.sendMessage(sender, ageMinutes, { body: this.family.selectText(text) });
  }

  async sendNudge(sender: DemoMemberKey, ageMinutes: number, nudged: DemoMemberKey) {
    const { members, getService } = this.family;
    const service = getService(MessagesService);
    const { id } = await service.sendNudge(members[sender], this.chatId, members[nudged].userId);
    await this.backdateMessage(id, ageMinutes);
  }

  async markRead(readers: DemoMemberKey[]) {
    const service = this.family.getService(ChatsService);
    for (const reader of readers) {
      await service.markChatRead(this.family.members[reader], this.chatId, this.messageCount);
    }
  }

  private async backdateMessage(messageId: string, ageMinutes: number) {
    this.messageCount += 1;
    const sentAt = new Date(Date.now() - ageMinutes * MINUTE_MS);
    await this.family
      .getService(SpaceWriter)
      .applySystemWrite(this.family.spaceId, (write) =>
        updateMessages(write, eq(messages.id, messageId), { sentAt }),
      );
  }
}

async function createGroup(family: DemoFamily, name: DemoText, others: DemoMemberKey[]) {
  const { id } = await family.getService(ChatsService).createGroup(family.members.mei, {
    id: randomUUID(),
    name: family.selectText(name),
    memberIds: others.map((key) => family.members[key].userId),
  });
  return new DemoChat(family, id);
}

async function seedFamilyChat(family: DemoFamily): Promise<void> {
  const { members, selectText } = family;
  const chat = new DemoChat(family, getFamilyChatId(family.spaceId));
  await chat.sendText('xiulan', DAY_MINUTES + 40, [
    'The plum tree in the yard is in bud. It will be flowering when you come.',
    '院子里的梅花打苞了，等你们回来正好开。',
    '院子裡的梅花結苞了，等你們回來正好開。',
  ]);
  await chat.sendText('mei', DAY_MINUTES + 35, [
    'We can’t wait, Grandma!',
    '好想快点回去，奶奶！',
    '好想快點回去，奶奶！',
  ]);

  const tracks = [createSilentAudioTrack(VOICE_DURATION_MS)];
  const voice = writeMp4({ brand: 'M4A ', durationMs: VOICE_DURATION_MS, tracks });
  await chat.sendMessage('xiulan', 95, {
    mediaId: await uploadDemoFile(family, 'xiulan', voice),
    waveform: VOICE_WAVEFORM,
  });
  await chat.sendMessage('anna', 87, {
    mediaId: await uploadDemoFile(family, 'anna', await drawPicture('sunset', 12)),
  });
  await chat.sendNudge('xiulan', 60, 'wei');
  const appointment = selectText(['Dentist Tue 3pm', '周二下午三点看牙医', '週二下午三點看牙醫']);
  const replyToId = await chat.sendMessage('wei', 16, {
    body: `@${members.mei.displayName} ${appointment}`,
    mentionedUserIds: [members.mei.userId],
  });
  await chat.sendMessage('mei', 7, {
    body: selectText(['Got it, I’ll take him.', '好，我带他去。', '好，我帶他去。']),
    replyToId,
  });
  await chat.markRead(['mei', 'wei', 'xiulan', 'anna']);
}

export async function seedChat(family: DemoFamily): Promise<void> {
  await seedFamilyChat(family);

  const giftGroup = await createGroup(
    family,
    ['Grandma’s present', '奶奶的礼物', '奶奶的禮物'],
    ['wei', 'anna'],
  );
  await giftGroup.sendText('mei', 200, [
    'What shall we bring Grandma this year?',
    '今年给奶奶带点什么好？',
    '今年給奶奶帶點什麼好？',
  ]);
  await giftGroup.markRead(['mei', 'wei', 'anna']);
  await giftGroup.sendText('anna', 48, [
    'A photo book! I can pick the pictures.',
    '做本相册吧！照片我来挑。',
    '做本相簿吧！照片我來挑。',
  ]);
  await giftGroup.sendText('anna', 47, [
    'Leo wants to draw the cover.',
    '弟弟想画封面。',
    '弟弟想畫封面。',
  ]);
  await giftGroup.sendText('wei', 31, [
    'Lovely. I’ll find a printer.',
    '好主意，我去找地方印。',
    '好主意，我去找地方印。',
  ]);

  const parentsGroup = await createGroup(family, ['Just us two', '我们俩', '我們倆'], ['wei']);
  await parentsGroup.sendText('wei', DAY_MINUTES + 120, [
    'Shall I pick up rice on the way home?',
    '回家路上要不要买点米？',
    '回家路上要不要買點米？',
  ]);
  await parentsGroup.sendText('mei', DAY_MINUTES + 118, [
    'Yes please, and ginger.',
    '好呀，再带点姜。',
    '好呀，再帶點薑。',
  ]);
  await parentsGroup.markRead(['mei', 'wei']);
}
