import { faBriefcaseMedical } from '@fortawesome/free-solid-svg-icons/faBriefcaseMedical';
import { faBullseye } from '@fortawesome/free-solid-svg-icons/faBullseye';
import { faDollarSign } from '@fortawesome/free-solid-svg-icons/faDollarSign';
import { faDroplet } from '@fortawesome/free-solid-svg-icons/faDroplet';
import { faHorse } from '@fortawesome/free-solid-svg-icons/faHorse';
import { faMusic } from '@fortawesome/free-solid-svg-icons/faMusic';
import { faQuestion } from '@fortawesome/free-solid-svg-icons/faQuestion';
import { faRestroom } from '@fortawesome/free-solid-svg-icons/faRestroom';
import { faSackDollar } from '@fortawesome/free-solid-svg-icons/faSackDollar';
import { faStore } from '@fortawesome/free-solid-svg-icons/faStore';
import { faTicket } from '@fortawesome/free-solid-svg-icons/faTicket';
import type { FeatureKind } from '../domain';
import type { IconStyle } from './category.constants';

export const FEATURE_STYLES: Record<FeatureKind | 'game', IconStyle> = {
  booth: { icon: faStore, tint: 'orange' },
  restroom: { icon: faRestroom, tint: 'blue' },
  firstAid: { icon: faBriefcaseMedical, tint: 'red' },
  stage: { icon: faMusic, tint: 'green' },
  ride: { icon: faHorse, tint: 'indigo' },
  game: { icon: faBullseye, tint: 'indigo' },
  tickets: { icon: faTicket, tint: 'gray' },
  atm: { icon: faDollarSign, tint: 'gray' },
  water: { icon: faDroplet, tint: 'gray' },
  lostAndFound: { icon: faQuestion, tint: 'gray' },
  halfPot: { icon: faSackDollar, tint: 'orange' },
};
