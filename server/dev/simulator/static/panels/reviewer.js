import {
  callApi,
  cloneTemplate,
  handleAction,
  pollList,
  readForm,
} from '../simulator.js';

function describeDetails({ address, city, postcode }) {
  return `${address}, ${city} ${postcode}`;
}

export default async function initPanel(root) {
  const cities = (await callApi('GET', '/cities')).items;

  function renderPhoto(photo) {
    const link = cloneTemplate(root, 'photo');
    link.href = photo.url;
    link.firstElementChild.src = photo.url;
    return link;
  }

  function bindDecision(form, review, decision, resultText) {
    form.onsubmit = handleAction(root, async () => {
      const path = `/platform/verifications/${review.vendorId}/${decision}`;
      const { submittedAt } = review;
      await callApi('POST', path, { ...readForm(form), submittedAt });
      await refreshList();
      return `${resultText} ${review.businessName}.`;
    });
  }

  function renderReview(review) {
    const approved = review.approvedDetails;
    const item = cloneTemplate(root, 'review', {
      businessName: `${review.businessName} · ${review.cuisine}`,
      address: describeDetails(review),
      contact: `${review.email} · ${review.phone}`,
      hygiene: `Rating ${review.hygieneRating} · ID ${review.hygieneRegisterId}`,
      approved: approved
        ? `A change. Trading at ${describeDetails(approved)}, rating ${
            approved.hygieneRating
          }.`
        : 'A first application.',
    });
    item.querySelector('[data-edge]').hidden = !review.isEdgeDistrict;
    item.querySelector('.thumbnails').append(...review.photos.map(renderPhoto));

    const approvalForm = item.querySelector('[data-approve]');
    const { lat, lng } =
      approved?.city === review.city
        ? approved
        : cities.find(city => city.name === review.city);
    approvalForm.lat.value = lat;
    approvalForm.lng.value = lng;
    bindDecision(approvalForm, review, 'approve', 'Approved');
    const rejectionForm = item.querySelector('[data-reject]');
    bindDecision(rejectionForm, review, 'reject', 'Rejected');
    return item;
  }

  const refreshList = pollList(root, {
    path: '/platform/verifications',
    getKey: review => review.vendorId + review.submittedAt,
    renderItem: renderReview,
  });
}
