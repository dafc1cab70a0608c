export type PlusServices = object;
