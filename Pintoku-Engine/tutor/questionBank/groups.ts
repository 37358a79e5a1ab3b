import {E1_GROUPS} from './E1';
import {E2_GROUPS} from './E2';
import {E3_GROUPS} from './E3';
import {E4_GROUPS} from './E4';
import {E5_GROUPS} from './E5';
import {E6_GROUPS} from './E6';
import {J1_GROUPS} from './J1';
import {J2_GROUPS} from './J2';
import {J3_GROUPS} from './J3';

export const QUESTION_GROUPS = [
  E1_GROUPS,
  E2_GROUPS,
  E3_GROUPS,
  E4_GROUPS,
  E5_GROUPS,
  E6_GROUPS,
  J1_GROUPS,
  J2_GROUPS,
  J3_GROUPS,
].flat();
