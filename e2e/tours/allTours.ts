import { JOURNEY_TOUR } from './journeyTour';
import { PURCHASE_TOURS } from './purchaseTours';
import { STORED_DATA_TOURS } from './storedDataTours';
import { STUDY_TOURS } from './studyTours';
import { TEST_TOURS } from './testTours';

export const ALL_TOURS = [
  ...PURCHASE_TOURS,
  ...TEST_TOURS,
  ...STUDY_TOURS,
  JOURNEY_TOUR,
  ...STORED_DATA_TOURS,
];
