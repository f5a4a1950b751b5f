import { createPendingChange, createVendor } from '@testing/factories';
import { getProfileValues, hygieneKeys } from './profileForm';

it.each([
  ' 1234567 ',
  '123 4567',
  'https://ratings.food.gov.uk/business/1234567/kirkgate-kitchen-leeds',
  'ratings.food.gov.uk/business/en-GB/1234567',
])('reads the register ID from "%s"', text => {
  expect(hygieneKeys.hygieneRegisterId.validate(text)).toEqual({
    value: '1234567',
  });
});

it.each(['', 'LS-88', '123456789'])('refuses the register ID "%s"', text => {
  expect(hygieneKeys.hygieneRegisterId.validate(text).error.message).toMatch(
    /^Use the number/,
  );
});

it('accepts a rating of 0', () => {
  expect(hygieneKeys.hygieneRating.validate(0)).toEqual({ value: 0 });
});

it('prefills a pending change over the approved details', () => {
  const vendor = createVendor({ pendingChange: createPendingChange() });

  expect(getProfileValues(vendor).address).toBe('3 Call Lane');
});
