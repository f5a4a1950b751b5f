import { renderListingSummary } from '../listingSummary.js';
import {
  callApi,
  cloneTemplate,
  connectSocket,
  formatTime,
  handleAction,
  panelEvents,
} from '../simulator.js';
import { startCheckout } from './checkout.js';

const RADIUS_KM = 5;
const KM_PER_DEGREE = 111.195;

/** A flat approximation, which is accurate to a few metres at this range. */
function calculateDistanceKm(origin, { lat, lng }) {
  const lngScale = Math.cos((((origin.lat + lat) / 2) * Math.PI) / 180);
  return (
    KM_PER_DEGREE * Math.hypot(lat - origin.lat, (lng - origin.lng) * lngScale)
  );
}

export default function initPanel(root) {
  const socket = connectSocket('/marketplace');
  const select = root.querySelector('select');
  const list = root.querySelector('.list');
  const dialog = root.querySelector('dialog');
  let origin;
  let updatedId;
  let listingsById = new Map();

  function createItem({ listing, distanceKm }) {
    const item = cloneTemplate(root, 'listing', {
      availability: `${listing.availableCount} left · until ${formatTime(
        listing.windowEnd,
      )} · ${distanceKm.toFixed(1)} km`,
    });
    renderListingSummary(item, listing);
    item.toggleAttribute('data-updated', listing.id === updatedId);
    item.querySelector('button').onclick = () => {
      startCheckout(dialog, listing);
      dialog.showModal();
    };
    return item;
  }

  function storeListings(listings) {
    for (const listing of listings) {
      if (listing.version >= (listingsById.get(listing.id)?.version ?? 0)) {
        listingsById.set(listing.id, listing);
      }
    }
    const items = [...listingsById.values()]
      .map(listing => ({
        listing,
        distanceKm: calculateDistanceKm(origin, listing.vendor),
      }))
      .filter(
        ({ listing, distanceKm }) =>
          listing.status === 'live' && distanceKm <= RADIUS_KM,
      )
      .sort((first, second) => first.distanceKm - second.distanceKm)
      .map(createItem);
    list.replaceChildren(...items);
  }

  // Subscribing before the query means that no change falls between the two.
  const loadListings = handleAction(root, async () => {
    const [lat, lng] = select.value.split(',').map(Number);
    origin = { lat, lng };
    listingsById = new Map();
    list.ariaBusy = true;
    await socket.emitWithAck('subscribe', origin);
    const query = new URLSearchParams({ ...origin, limit: 100 });
    storeListings(
      (await callApi('GET', `/marketplace/listings?${query}`)).items,
    );
    list.ariaBusy = false;
  });

  socket.on('listing:update', listing => {
    updatedId = listing.id;
    storeListings([listing]);
    const item = list.querySelector('[data-updated]');
    if (item) {
      list.scrollTo({
        top: item.offsetTop - list.offsetTop,
        behavior: 'smooth',
      });
    }
  });
  socket.on('connect', loadListings);
  select.onchange = loadListings;
  panelEvents.addEventListener('clock:changed', loadListings);
}
