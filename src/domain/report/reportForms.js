import { object } from 'yup';
import {
  MAX_ADDRESS_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PHONE_LENGTH,
} from '../../constants/limits';
import { createTextSchema } from '../../utils/createTextSchema';
import { mapValues } from '../../utils/mapValues';
import { createNumberSchema } from '../units/numberSchema';
import { MAX_VALID_DAY_COUNT } from './quoteDetails';

export const LOGO_IMAGE_OPTIONS = { maxSidePx: 480, format: 'png' };
const MAX_QUOTE_NUMBER_LENGTH = 20;
const MAX_ADDRESS_LINE_COUNT = 5;

export const quoteFormSchema = object({
  number: createTextSchema(MAX_QUOTE_NUMBER_LENGTH).required(
    'Enter a quote number',
  ),
  validDayCount: createNumberSchema({
    min: 1,
    max: MAX_VALID_DAY_COUNT,
    isInteger: true,
  }),
});

const BUSINESS_TEXT_SCHEMAS = {
  name: createTextSchema(MAX_NAME_LENGTH),
  phone: createTextSchema(MAX_PHONE_LENGTH),
  email: createTextSchema(MAX_NAME_LENGTH).email(
    'Enter an address like name@example.com',
  ),
  address: createTextSchema(MAX_ADDRESS_LENGTH).test(
    'lineCount',
    `Use ${MAX_ADDRESS_LINE_COUNT} lines or fewer`,
    (text = '') => text.split('\n').length <= MAX_ADDRESS_LINE_COUNT,
  ),
  terms: createTextSchema(MAX_NOTE_LENGTH),
};

export const businessFormSchema = object(BUSINESS_TEXT_SCHEMAS);

const mapTextFields = getValue =>
  mapValues(BUSINESS_TEXT_SCHEMAS, (_, field) => getValue(field));

export function toBusinessFormValues({ business, paperSize }) {
  const texts = mapTextFields(field => business[field] ?? '');
  return { ...texts, logoPath: business.logoPath, paperSize };
}

/** Returns the text fields of `settings.business`, null where empty. */
export function toBusiness(values) {
  return mapTextFields(field => values[field].trim() || null);
}
