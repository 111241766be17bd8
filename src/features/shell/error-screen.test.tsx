import { createFakeServices } from '@test/fakes/fake-services';
import { buildPatient } from '@test/support/builders';
import { enterText, renderApp, tap } from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

function FailingPreview() {
  throw new Error('HtmlPreview failed to render');
}

it('lets the user back in after a rendering error, with unsaved values intact', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const services = { ...createFakeServices(), HtmlPreview: FailingPreview };
  await renderApp({ patient: buildPatient(), services });
  services.patientStore.isFailingWrites = true;
  await tap('Calculator');
  await enterText('RAP', '9');

  await tap('Report');
  await tap('Back to the app');
  await tap('Calculator');

  expect(screen.getByLabelText('RAP')).toHaveDisplayValue('9');
});
