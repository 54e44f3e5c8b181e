import auth from './auth.json';
import badges from './badges.json';
import catalog from './catalog.json';
import checkins from './checkins.json';
import common from './common.json';
import media from './media.json';
import posts from './posts.json';
import reviews from './reviews.json';
import rondas from './rondas.json';
import settings from './settings.json';
import users from './users.json';

export default [
  auth,
  badges,
  catalog,
  checkins,
  common,
  media,
  posts,
  reviews,
  rondas,
  settings,
  users,
];
