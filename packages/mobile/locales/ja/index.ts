import { common } from './common';

const errors = {};

export const ja = {
  common,
  errors,
};
