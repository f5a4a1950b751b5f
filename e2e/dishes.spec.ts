import { getButton } from './support/controls';
import { createDish } from './support/factories';
import { expect, test } from './support/fixtures';
import { openDishes } from './support/listings';

async function fetchDishes(vendor) {
  return (await vendor.api.get('/dishes')).items;
}

async function fillNewDish(page) {
  await openDishes(page);
  await getButton(page, 'Add a dish').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(' Grön Kafé bowl ');
  await page.getByRole('textbox', { name: 'Menu price' }).fill('9,50');
  await page.getByRole('radio', { name: 'Salad' }).click();
  await page.getByRole('checkbox', { name: 'Vegan' }).click();
  await page.getByRole('checkbox', { name: 'None of these allergens' }).click();
}

async function takePhoto(page) {
  await getButton(page, /^(Add a|Change) photo$/).click();
  await getButton(page, 'Take a photo').click();
  await getButton(page, 'Capture').click();
}

test('a dish is added with a photo from the camera', async ({
  vendor,
  signedInPage: page,
}) => {
  await fillNewDish(page);
  await page.getByRole('textbox', { name: 'CO₂e' }).fill('0,45 kg');
  await takePhoto(page);

  await getButton(page, 'Save dish').click();

  await expect(page.getByText('£9.50 · Salad · Vegan')).toBeVisible();
  expect(await fetchDishes(vendor)).toMatchObject([
    {
      name: 'Grön Kafé bowl',
      allergens: [],
      co2PerPortionKg: 0.45,
      photoUrl: expect.stringMatching(/\.jpg$/),
    },
  ]);
});

test('a refused photo keeps the form, and saving again adds no second dish', async ({
  vendor,
  signedInPage: page,
}) => {
  await fillNewDish(page);
  await getButton(page, 'Add a photo').click();
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  await (
    await chooser
  ).setFiles({
    name: 'menu.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('Soup'),
  });

  await getButton(page, 'Save dish').click();
  await expect(page.getByText("That file isn't a photo")).toBeInViewport();
  await takePhoto(page);
  await getButton(page, 'Save dish').click();

  await expect(page.getByText('Dish saved')).toBeVisible();
  expect(await fetchDishes(vendor)).toMatchObject([
    { menuPricePence: 950, photoUrl: expect.any(String) },
  ]);
});

test('an allergen that contradicts a dietary tag is explained', async ({
  signedInPage: page,
}) => {
  await fillNewDish(page);
  await page.getByRole('checkbox', { name: 'Milk' }).click();

  await getButton(page, 'Save dish').click();

  await expect(
    page.getByText("A vegan dish can't contain milk."),
  ).toBeInViewport();
});

test("an edit keeps another phone's allergen change", async ({
  vendor,
  phone,
}) => {
  const dish = await createDish(vendor);
  const page = await phone.open(vendor);
  await openDishes(page);
  await getButton(page, /^Katsu curry/).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Katsu don');
  await vendor.api.patch(`/dishes/${dish.id}`, { allergens: ['peanuts'] });

  await getButton(page, 'Save dish').click();

  await expect(getButton(page, /^Katsu don/)).toContainText('Contains peanuts');
});

test('a deleted dish leaves the menu', async ({ vendor, phone }) => {
  await createDish(vendor);
  const page = await phone.open(vendor);
  await openDishes(page);
  await getButton(page, /^Katsu curry/).click();

  await getButton(page, 'Delete dish').click();
  await getButton(page, 'Yes, delete it').click();

  await expect(page.getByText('Add your first dish')).toBeVisible();
  expect(await fetchDishes(vendor)).toEqual([]);
});
