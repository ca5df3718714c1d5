import { common } from './common';

const errors = {};

export const en = {
  common,
  errors,
};
