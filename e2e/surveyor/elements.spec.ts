import { openNextElement, pressTile } from '../support/controls';
import { expect, test } from '../support/fixtures';

test('Next element shows the name and the grades of the element that it opens', async ({
  organisation,
  surveyorPage: page,
}) => {
  const { id } = await organisation.createSurvey();
  await page.goto(`/my-surveys/${id}/elements`);

  for (const name of ['Roof structure', 'Chimney', 'Fascias', 'Gutters', 'Wall structure']) {
    await pressTile(page, '1 Good');
    await openNextElement(page);

    await expect(page.getByRole('button', { name, expanded: true })).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('radio', { name: '1 Good' })).toBeInViewport({ ratio: 1 });
  }
});
