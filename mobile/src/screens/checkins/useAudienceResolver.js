import { useListJoinedRondasQuery } from '../../api/rondas';

/**
 * Returns a function from the form's values to the request's `audience` and `rondaIds`.
 * It drops remembered Rondas that the user has left, because the form has no row to deselect them.
 */
export function useAudienceResolver() {
  const { data: rondas } = useListJoinedRondasQuery();
  // Until the list has loaded, the server decides.
  const isJoined = (rondaId) => rondas?.some((ronda) => ronda.id === rondaId) ?? true;
  return ({ audience, rondaIds }) => ({
    audience,
    rondaIds: audience === 'rondas' ? rondaIds.filter(isJoined) : [],
  });
}
