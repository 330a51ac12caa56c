import { billing } from './billing';
import { calendar } from './calendar';
import { chat } from './chat';
import { common } from './common';
import { health } from './health';
import { home } from './home';
import { lists } from './lists';
import { media } from './media';
import { members } from './members';
import { more } from './more';
import { notes } from './notes';
import { notifications } from './notifications';
import { onboarding } from './onboarding';
import { rewards } from './rewards';
import { routines } from './routines';
import { safety } from './safety';
import { school } from './school';
import { search } from './search';
import { settings } from './settings';
import { sync } from './sync';
import { tasks } from './tasks';
import { transfer } from './transfer';

export const bs = {
  billing,
  calendar,
  chat,
  common,
  health,
  home,
  lists,
  media,
  members,
  more,
  notes,
  notifications,
  onboarding,
  rewards,
  routines,
  safety,
  school,
  search,
  settings,
  sync,
  tasks,
  transfer,
};
