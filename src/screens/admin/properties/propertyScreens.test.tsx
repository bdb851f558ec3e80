import { fireEvent, screen } from '@testing-library/react-native';

import { buildPropertyImportReport } from '@test/builders/importReports';
import { buildProperty, buildSurvey } from '@test/builders/surveys';
import { ErrorReply, NETWORK_ERROR, type StubResponses } from '@test/fakes/stubApi';
import { chooseFile } from '@test/screens/chooseFile';
import { pressButton } from '@test/screens/pressButton';
import { renderAdminScreen } from '@test/screens/renderAdminScreen';

import { propertyRoutes } from './routes';

const property = buildProperty();
const propertyPath = `/properties/${property.id}`;
const deletionPreview = {
  propertyCount: 1,
  openSurveyCount: 1,
  openSurveys: [
    {
      ...buildSurvey({ type: 'damp_mould' }),
      address: property.address,
      surveyorName: 'Sam Surveyor',
    },
  ],
};

function renderList(params: object) {
  return renderAdminScreen({
    routes: propertyRoutes,
    params,
    responses: {
      'GET /properties': { items: [property], totalCount: 528 },
      'POST /properties/bulk-delete/preview': { ...deletionPreview, propertyCount: 528 },
      'POST /properties/bulk-delete': { deletedCount: 528 },
    },
  });
}

function renderDetail(responses: StubResponses) {
  return renderAdminScreen({
    routes: propertyRoutes,
    name: 'PropertyDetail',
    params: { propertyId: property.id },
    responses: {
      [`GET ${propertyPath}`]: { ...property, conditions: [], surveys: [] },
      ...responses,
    },
  });
}

describe('the list', () => {
  it('removes a linked filter with its chip', async () => {
    const { api } = await renderList({ severeDamp: 'true' });

    await pressButton('Remove filter: Severe damp');

    expect(api.getRequests('GET /properties').at(-1)?.query.severeDamp).toBe('false');
  });

  it('adds a condition filter to the current filters', async () => {
    const { navigation } = await renderList({ propertyType: 'flat' });

    await pressButton('More filters');
    fireEvent.press(screen.getByRole('checkbox', { name: 'Severe damp' }));
    await pressButton('Apply filters');

    expect(navigation.getCurrentRoute()?.params).toEqual({
      propertyType: 'flat',
      severeDamp: 'true',
    });
  });

  it('sends the current filter when deleting all matches', async () => {
    const { api } = await renderList({ propertyType: 'flat' });

    await pressButton('Select all 528');
    await pressButton('Delete selected');
    await pressButton('Delete 528 properties');

    await screen.findByText('528 properties deleted');
    expect(api.getRequests('POST /properties/bulk-delete')[0]?.body).toMatchObject({
      filter: { propertyType: 'flat' },
    });
  });
});

describe('the detail page', () => {
  it('leads to the list when the property does not exist', async () => {
    const error = { code: 'not_found', message: 'This property could not be found.' };
    const { navigation } = await renderDetail({
      [`GET ${propertyPath}`]: new ErrorReply(404, error),
      'GET /properties': { items: [], totalCount: 0 },
    });

    await pressButton('Go to the list');

    expect(navigation.getCurrentRoute()?.name).toBe('PropertyList');
  });

  it('saves only the edited field', async () => {
    const { api } = await renderDetail({ [`PATCH ${propertyPath}`]: property });

    await pressButton('Edit property');
    fireEvent.changeText(screen.getByLabelText('Bedrooms'), '0');
    await pressButton('Save property');

    await screen.findByText('Property saved');
    expect(api.getRequests(`PATCH ${propertyPath}`)[0]?.body).toEqual({ bedrooms: 0 });
  });

  it('keeps a duplicate reference in its field, with the message', async () => {
    const message = '9 Kiln Lane already has this reference.';
    const error = { code: 'duplicate_reference', message, fieldErrors: { reference: message } };
    await renderDetail({ [`PATCH ${propertyPath}`]: new ErrorReply(409, error) });

    await pressButton('Edit property');
    fireEvent.changeText(screen.getByLabelText('Reference'), 'P-1');
    await pressButton('Save property');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Reference')).toHaveDisplayValue('P-1');
  });

  it('names the open surveys before deleting', async () => {
    await renderDetail({ 'POST /properties/bulk-delete/preview': deletionPreview });

    await pressButton('Delete');

    expect(await screen.findByText('1 open survey will be cancelled.')).toBeOnTheScreen();
    expect(screen.getByText('Damp and mould')).toBeOnTheScreen();
  });
});

describe('the import', () => {
  it('keeps the preview when the import fails', async () => {
    const { api, dependencies } = await renderAdminScreen({
      routes: propertyRoutes,
      name: 'PropertyImport',
      responses: { 'POST /properties/import': buildPropertyImportReport() },
    });
    await chooseFile(dependencies);
    await screen.findByText('Header found on line 1');

    api.responses['POST /properties/import'] = NETWORK_ERROR;
    await pressButton('Import 1 property');

    expect(await screen.findByText("Can't reach the server")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import 1 property' })).toBeEnabled();
  });
});
