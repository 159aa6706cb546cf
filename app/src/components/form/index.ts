export {FormAmountField} from './FormAmountField';
export {countFieldSchema, FormCountField} from './FormCountField';
export {FormSelect} from './FormSelect';
export {FormSheet} from './FormSheet';
export {FormSwitchRow} from './FormSwitchRow';
export {FormTextField} from './FormTextField';
export {useApiForm} from './useApiForm';
export {type FormFieldProps, useFormField} from './useFormField';
export {useLeaveConfirmation} from './useLeaveConfirmation';
