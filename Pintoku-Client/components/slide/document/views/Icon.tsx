import {
  mdiArrowRight,
  mdiCheckBold,
  mdiCheckCircle,
  mdiChevronDown,
  mdiChevronUp,
  mdiCloseCircle,
  mdiFlagOutline,
  mdiImageOutline,
  mdiInformation,
  mdiLightbulbOn,
  mdiPencil,
  mdiRefresh,
  mdiShoePrint,
  mdiStar,
  mdiStop,
  mdiVolumeHigh,
  mdiVolumeOff,
} from '@mdi/js';
import type {DocumentIcon} from '../../content';

const ICON_PATHS: Record<DocumentIcon, string> = {
  answer: mdiStar,
  check: mdiCheckBold,
  collapse: mdiChevronUp,
  correct: mdiCheckCircle,
  edit: mdiPencil,
  expand: mdiChevronDown,
  hint: mdiLightbulbOn,
  incorrect: mdiCloseCircle,
  next: mdiArrowRight,
  notice: mdiInformation,
  photo: mdiImageOutline,
  quiet: mdiVolumeOff,
  report: mdiFlagOutline,
  retry: mdiRefresh,
  solution: mdiShoePrint,
  speaker: mdiVolumeHigh,
  stop: mdiStop,
};

const Icon = ({name}: {name: DocumentIcon}) => (
  <svg className="icon" viewBox="0 0 24 24" aria-hidden>
    <path d={ICON_PATHS[name]} />
  </svg>
);

export default Icon;
