import accounts from './accounts.json';
import auth from './auth.json';
import badges from './badges.json';
import blocks from './blocks.json';
import brandOptions from './brandOptions.json';
import catalog from './catalog.json';
import catalogForm from './catalogForm.json';
import checkins from './checkins.json';
import comments from './comments.json';
import common from './common.json';
import follows from './follows.json';
import guide from './guide.json';
import media from './media.json';
import moderation from './moderation.json';
import notifications from './notifications.json';
import offline from './offline.json';
import passwords from './passwords.json';
import policies from './policies.json';
import posts from './posts.json';
import reactions from './reactions.json';
import recommendations from './recommendations.json';
import reports from './reports.json';
import reviews from './reviews.json';
import rondas from './rondas.json';
import settings from './settings.json';
import statistics from './statistics.json';
import stores from './stores.json';
import stories from './stories.json';
import users from './users.json';
import wishlist from './wishlist.json';

export default [
  accounts,
  auth,
  badges,
  blocks,
  brandOptions,
  catalog,
  catalogForm,
  checkins,
  comments,
  common,
  follows,
  guide,
  media,
  moderation,
  notifications,
  offline,
  passwords,
  policies,
  posts,
  reactions,
  recommendations,
  reports,
  reviews,
  rondas,
  settings,
  statistics,
  stores,
  stories,
  users,
  wishlist,
];
