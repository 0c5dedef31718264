import type { components, operations } from './generated/openapi';

export type ApiSchemas = components['schemas'];
export type ApiErrorCode = ApiSchemas['ErrorDetails']['code'];
export type ClientPayloads = ApiSchemas['ClientEvents'];
export type ServerPayloads = ApiSchemas['ServerEvents'];

export type ResponseBody<OperationId extends keyof operations> =
  operations[OperationId]['responses'] extends {
    200: { content: { 'application/json': infer Body } };
  }
    ? Body
    : never;

export type ServerEvents = {
  [Name in keyof ServerPayloads]: (payload: ServerPayloads[Name]) => void;
};

export type ClientEvents = {
  [Name in keyof ClientPayloads]: (
    payload: ClientPayloads[Name],
    acknowledge?: (acknowledgement: ApiSchemas['Acknowledgement']) => void,
  ) => void;
};
