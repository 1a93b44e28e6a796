import { createAction, isAnyOf } from '@reduxjs/toolkit';

/** `{documents, faults, now}`: what launch could and could not read. */
export const launched = createAction('app/launched');

/** `{documents, histories, undo, now, cause}`: a change that is now on disk. */
export const committed = createAction('app/committed');

/** `{now}` */
export const foregrounded = createAction('app/foregrounded');

/** `{now}` */
export const minutePassed = createAction('app/minutePassed');

/** `extraReducers` for a slice that mirrors one stored document. */
export const mirrorDocument = name => builder =>
  builder.addMatcher(
    isAnyOf(launched, committed),
    (state, { payload }) => payload.documents[name] ?? state,
  );
