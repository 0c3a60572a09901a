import type { ErrorCode, ErrorDetails } from './errors.ts';

export type Refusal = { ok: false; reason: ErrorCode } & ErrorDetails;

/** The server's answer to a client socket event. */
export type Acknowledgement<Result = object> = ({ ok: true } & Result) | Refusal;

/** The signature of a client socket event in a Socket.IO event map. */
export type AcknowledgedEvent<Payload, Result = object> = (
  payload: Payload,
  acknowledge: (acknowledgement: Acknowledgement<Result>) => void,
) => void;
