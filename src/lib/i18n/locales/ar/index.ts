import { auth } from './auth';
import { browse } from './browse';
import { chat } from './chat';
import { common } from './common';
import { editor } from './editor';
import { errors } from './errors';
import { legal } from './legal';
import { listings } from './listings';
import { location } from './location';
import { matches } from './matches';
import { media } from './media';
import { members } from './members';
import { moderation } from './moderation';
import { notifications } from './notifications';
import { offers } from './offers';
import { profile } from './profile';
import { reviews } from './reviews';
import { safety } from './safety';
import { saved } from './saved';
import { shell } from './shell';

export const ar = {
  auth,
  browse,
  chat,
  common,
  editor,
  errors,
  legal,
  listings,
  location,
  matches,
  media,
  members,
  moderation,
  notifications,
  offers,
  profile,
  reviews,
  safety,
  saved,
  shell,
};
