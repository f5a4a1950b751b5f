import { createClock, createDish, createListing } from '@testing/factories';
import { HOUR_MS } from '@utils/time';
import { createDraft, createYesterdayDrafts } from './listingDraft';

const clock = createClock();
const yesterdayListing = createListing({
  pricePence: 300,
  windowStart: '2027-01-09T21:00:20Z',
  windowEnd: '2027-01-09T22:00:00Z',
});

describe('createDraft', () => {
  it('gives a dish that was never listed one portion for one hour', () => {
    expect(createDraft(createDish())).toMatchObject({
      quantity: 1,
      startMs: null,
      durationMs: HOUR_MS,
    });
  });

  it('prefills half price whatever the last price was', () => {
    expect(createDraft(createDish({ lastPricePence: 300 })).pricePence).toBe(
      450,
    );
  });
});

describe('createYesterdayDrafts', () => {
  it('keeps the price and moves the window to today', () => {
    expect(
      createYesterdayDrafts([yesterdayListing], [], [createDish()], clock),
    ).toMatchObject([
      {
        pricePence: 300,
        startMs: Date.parse('2027-01-10T21:00Z'),
        durationMs: HOUR_MS,
      },
    ]);
  });

  it('replaces a price that the new menu price puts out of range', () => {
    const dishes = [createDish({ menuPricePence: 2000 })];

    expect(
      createYesterdayDrafts([yesterdayListing], [], dishes, clock),
    ).toMatchObject([{ pricePence: 1000 }]);
  });

  it('omits a dish that is off the menu', () => {
    expect(createYesterdayDrafts([yesterdayListing], [], [], clock)).toEqual(
      [],
    );
  });

  it('omits a dish that has been listed today', () => {
    expect(
      createYesterdayDrafts(
        [yesterdayListing],
        [createListing()],
        [createDish()],
        clock,
      ),
    ).toEqual([]);
  });
});
