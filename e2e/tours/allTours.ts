import { JOURNEY_TOUR } from './journeyTour';
import { PURCHASE_TOURS } from './purchaseTours';
import { STUDY_TOURS } from './studyTours';
import { TEST_TOURS } from './testTours';

export const ALL_TOURS = [
  ...PURCHASE_TOURS,
  ...TEST_TOURS,
  ...STUDY_TOURS,
  JOURNEY_TOUR,
];
