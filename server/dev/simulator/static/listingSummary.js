import { formatPence, setFields } from './simulator.js';

/** Fills the markup of listing_summary.html inside `element`. */
export function renderListingSummary(element, listing) {
  const { dish, vendor, allergens } = listing;
  const image = element.querySelector('.dish-image');
  image.src = dish.photoUrl ?? `/static/art/${dish.category}.webp`;
  if (dish.photoUrl) {
    delete image.dataset.art;
  } else {
    image.dataset.art = dish.category;
  }
  setFields(element, {
    dishName: dish.name,
    price: formatPence(listing.pricePence),
    vendor: `${vendor.businessName}, ${vendor.address}`,
    allergens: allergens.length
      ? `Contains ${allergens.join(', ').replaceAll('_', ' ')}`
      : 'None of the 14 major allergens',
  });
}
