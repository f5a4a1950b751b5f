export { DiscardChangesSheet } from './DiscardChangesSheet';
export { type Form, useForm } from './useForm';
export { useLeaveGuard } from './useLeaveGuard';
export { useScrollToError } from './useScrollToError';
export { emailSchema, priceSchema } from './validation';
