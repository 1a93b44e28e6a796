/** An error whose message is written for the pilot. */
export class Refusal extends Error {
  name = 'Refusal';
}

// By name, because a thunk hands its error on as a plain object.
export const isRefusal = error => error.name === 'Refusal';

export const explain = error =>
  isRefusal(error)
    ? error.message
    : `Something went wrong — try again (${error.message})`;
