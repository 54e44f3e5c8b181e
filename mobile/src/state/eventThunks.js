import { feedChanged } from './feedRevisionSlice';
import { baseApi } from '../api/baseApi';
import { refetchPostCounts } from '../api/postCounts';

const LIVE_TAGS = ['Notifications', 'Post', 'Reactions', 'Comments'];

const { invalidateTags } = baseApi.enhanceEndpoints({ addTagTypes: LIVE_TAGS }).util;

/** Recovers what happened while no socket was open. */
export function refetchLiveData() {
  return (dispatch) => {
    dispatch(invalidateTags(LIVE_TAGS));
    dispatch(feedChanged());
  };
}

const ACTIONS_BY_EVENT_TYPE = {
  connected: () => [refetchLiveData()],
  'feed.item': () => [feedChanged()],
  'reactions.changed': (id) => [invalidateTags([{ type: 'Reactions', id }]), refetchPostCounts(id)],
  'comments.changed': (id) => [invalidateTags([{ type: 'Comments', id }]), refetchPostCounts(id)],
  'notification.created': () => [invalidateTags(['Notifications'])],
};

/** Ignores the event types of a newer server. @param {{type: string, id?: string}} event */
export function handleServerEvent({ type, id }) {
  return (dispatch) => ACTIONS_BY_EVENT_TYPE[type]?.(id).forEach((action) => dispatch(action));
}
