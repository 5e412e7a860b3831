import { account } from './account';
import { common } from './common';
import { compare } from './compare';
import { feedback } from './feedback';
import { friends } from './friends';
import { gpx } from './gpx';
import { record } from './record';
import { runs } from './runs';
import { settings } from './settings';
import { spots } from './spots';
import { stats } from './stats';
import { upload } from './upload';

export const en = {
  account,
  common,
  compare,
  feedback,
  friends,
  gpx,
  record,
  runs,
  settings,
  spots,
  stats,
  upload,
} as const;
