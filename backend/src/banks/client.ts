export type Banks = object;
