import { baseApi } from './baseApi';
import { roundPosition } from '../lib/geo';

export const { useGetPositionQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    // Reads the device, not the server. As a query, one reading serves every screen.
    getPosition: build.query({
      async queryFn(_argument, { extra: services }) {
        const { status, position } = await services.location.readPosition();
        return { data: { status, position: position ? roundPosition(position) : null } };
      },
    }),
  }),
});
