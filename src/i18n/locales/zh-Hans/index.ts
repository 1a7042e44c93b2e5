import album from './album.json';
import auth from './auth.json';
import chat from './chat.json';
import common from './common.json';
import errors from './errors.json';
import ledger from './ledger.json';
import media from './media.json';
import members from './members.json';
import memos from './memos.json';
import reminders from './reminders.json';
import settings from './settings.json';
import spaces from './spaces.json';
import sync from './sync.json';
import tree from './tree.json';

export const zhHans = {
  common,
  errors,
  auth,
  spaces,
  sync,
  memos,
  reminders,
  tree,
  members,
  media,
  album,
  chat,
  ledger,
  settings,
};
