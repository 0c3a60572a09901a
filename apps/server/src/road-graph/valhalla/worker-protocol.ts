export interface WorkerRequest {
  callId: number;
  action: 'route' | 'status';
  query: object;
}

export type WorkerResponse = { callId: number } & (
  | { result: unknown }
  /** `code` is absent where Valhalla did not classify the error. */
  | { error: { code?: number; message: string } }
);
