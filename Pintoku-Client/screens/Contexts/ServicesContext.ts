import type {Services} from '../../services/Services';
import {createRequiredContext} from '../../utils/createRequiredContext';

export const [ServicesContext, useServices] =
  createRequiredContext<Services>('ServicesContext');
