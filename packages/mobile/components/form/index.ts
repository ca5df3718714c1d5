export { DraftNotice } from './DraftNotice';
export { FormDateField, FormTextField, FormTimeField } from './FormFields';
export { FormNumberField } from './FormNumberField';
