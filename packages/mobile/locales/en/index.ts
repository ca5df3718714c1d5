import type { ErrorCode } from '@hanekumi/shared';
import { common } from './common';
import { groupErrorTexts } from './groups';

const errors = {
  ...groupErrorTexts,
} satisfies Record<ErrorCode, string>;

export const en = {
  common,
  errors,
};
