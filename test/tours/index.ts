import { DOCUMENT_TOURS } from './documentTours';
import { FIELD_TOURS } from './fieldTours';
import { FLEET_TOURS } from './fleetTours';
import { FORM_TOURS } from './formTours';

/** Together, these visit every screen and its states. */
export const TOURS = Object.entries({
  ...FLEET_TOURS,
  ...FORM_TOURS,
  ...FIELD_TOURS,
  ...DOCUMENT_TOURS,
});
