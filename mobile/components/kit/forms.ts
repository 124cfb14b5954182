// Apart from the index, so that the first screens load without the form library.
export { FormField, FormSelect, FormSwitch } from './FormFields';
export { FormSheet } from './FormSheet';
